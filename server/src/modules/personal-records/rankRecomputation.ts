import { isDeepStrictEqual } from 'node:util';
import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import { computeRanks } from '@rackmates/core/rules/ranks';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { LockedUser } from '../changes';
import type { MessagesService, PostDraft } from '../messages/service';
import { computeAnnouncements, type RankCause, type RankChange } from './rankAnnouncements';
import * as repository from './rankRepository';
import { listRecords } from './recordRepository';

type RankAnnouncement = repository.RankAnnouncement;

interface RankDependencies extends Pick<Infrastructure, 'clock'> {
  messages: MessagesService;
}

const RANKED_EXERCISE_IDS = Object.values(EXERCISE_IDS_BY_MAIN_LIFT).flat();

function buildDraft({ refId, lift, tier, userId }: RankAnnouncement): PostDraft {
  return { refId, refKey: lift, senderId: userId, post: { kind: 'rank', lift, tier } };
}

function hasPost(
  announcements: readonly RankAnnouncement[],
  { refId, lift }: RankAnnouncement,
): boolean {
  return announcements.some((other) => other.refId === refId && other.lift === lift);
}

async function syncRankPosts(
  messages: MessagesService,
  transaction: Transaction,
  crewIds: readonly string[],
  change: RankChange,
): Promise<void> {
  const previous = await repository.listAnnouncements(transaction.database, change.user.id);
  const current = computeAnnouncements(previous, change);
  const removed = previous.filter((announcement) => !hasPost(current, announcement));
  const written = current.filter((announcement) => !previous.includes(announcement));
  if (removed.length === 0 && written.length === 0) return;

  await repository.replaceAnnouncements(transaction.database, change.user.id, current);
  await messages.deletePosts(
    transaction,
    removed.map(({ refId, lift }) => ({ kind: 'rank', refId, refKey: lift })),
  );
  const revised = written.filter((announcement) => hasPost(previous, announcement));
  const added = written.filter((announcement) => !hasPost(previous, announcement));
  await messages.updatePosts(transaction, revised.map(buildDraft));
  await messages.upsertPosts(transaction, crewIds, added.map(buildDraft));
}

/** Makes the stored ranks and the rank posts follow the user's records and bodyweight. */
export async function recomputeRanks(
  { clock, messages }: RankDependencies,
  transaction: Transaction,
  { user, crewIds }: LockedUser,
  cause: RankCause,
): Promise<void> {
  const { database } = transaction;
  const now = clock.now();
  const previousRanks = await repository.listRanks(database, user.id);
  const records = await listRecords(database, user.id, { exerciseIds: RANKED_EXERCISE_IDS });
  const ranks = computeRanks(records, user.bodyweightKg);
  if (!isDeepStrictEqual(ranks, previousRanks)) {
    await repository.replaceRanks(database, user.id, ranks, new Date(now));
  }
  await syncRankPosts(messages, transaction, crewIds, { user, cause, previousRanks, ranks, now });
}
