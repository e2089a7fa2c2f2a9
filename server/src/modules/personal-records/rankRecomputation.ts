import { isDeepStrictEqual } from 'node:util';
import {
  canAlterSteps,
  computeRankProgression,
  planStandardChange,
  type RankStep,
} from '@rackmates/core/rules/rankProgression';
import { computeRanks } from '@rackmates/core/rules/ranks';
import { awaitProperties } from '../../infrastructure/database/pipeline';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { LockedUser } from '../changes';
import type { UsersService } from '../users/service';
import {
  syncPosts,
  type PostSyncContext,
  type PostSyncDependencies,
  type SupportedPost,
  type SupportedPostChange,
} from './postSync';
import * as repository from './rankRepository';
import {
  deleteStandardChange,
  insertStandardChange,
  listStandardChanges,
} from './standardRepository';

export interface RankDependencies extends PostSyncDependencies {
  users: Pick<UsersService, 'listBodyweightEntries'>;
}

function buildRankPosts(senderId: string, steps: readonly RankStep[]): SupportedPost[] {
  return steps.map(({ refId, lift, tier, standard, isFromWorkout, reachedAt }) => ({
    draft: {
      refId,
      refKey: lift,
      senderId,
      post: { kind: 'rank', lift, tier, ...(standard !== 'default' && { standard }) },
    },
    isFromWorkout,
    achievedAt: reachedAt,
  }));
}

interface RankChange extends LockedUser {
  since: number;
  /** Set if the only change is that this workout gained records, which rarely needs the whole log. */
  addedWorkoutId?: string;
}

/** Stores the ranks and their steps from `since` on. Returns `null` when no step changed. */
export async function storeRanks(
  { clock, users }: RankDependencies,
  { database, deferWrite }: Transaction,
  { user, since, addedWorkoutId }: RankChange,
): Promise<SupportedPostChange | null> {
  const { previousRanks, ...logEntries } = await awaitProperties({
    records: repository.listLiftRecords(database, user.id, addedWorkoutId ? since : 0),
    bodyweightEntries: users.listBodyweightEntries(database, user.id),
    standardChanges: listStandardChanges(database, user),
    previousRanks: repository.listRanks(database, user.id),
  });
  const log = { ...logEntries, signedUpAt: user.createdAt };
  const ranks = computeRanks(
    log.records.map(({ exerciseId, e1rmKg }) => ({ exerciseId, type: 'e1rm', value: e1rmKg })),
    user.bodyweightKg,
    user.rankStandard,
  );
  if (!isDeepStrictEqual(ranks, previousRanks)) {
    deferWrite(repository.replaceRanks(database, user.id, ranks, new Date(clock.now())));
  }

  if (addedWorkoutId && !canAlterSteps(log, addedWorkoutId)) return null;
  const [records, previousSteps] = await Promise.all([
    addedWorkoutId ? repository.listLiftRecords(database, user.id) : log.records,
    repository.listRankSteps(database, user.id, since),
  ]);
  const steps = computeRankProgression({ ...log, records }).filter(
    ({ reachedAt }) => reachedAt >= since,
  );
  if (isDeepStrictEqual(steps, previousSteps)) return null;
  await repository.replaceRankSteps(database, user.id, since, steps);
  return {
    previous: buildRankPosts(user.id, previousSteps),
    current: buildRankPosts(user.id, steps),
  };
}

/** Makes the ranks and their posts follow a change to the records or bodyweights from `since` on. */
export async function recomputeRanks(
  dependencies: RankDependencies,
  transaction: Transaction,
  change: PostSyncContext & { since: number },
): Promise<void> {
  const posts = await storeRanks(dependencies, transaction, change);
  if (posts) await syncPosts(dependencies, transaction, change, posts);
}

/** Logs the new `rankStandard` of `lockedUser`, and makes the ranks follow it. No post changes. */
export async function applyStandardChange(
  dependencies: RankDependencies,
  transaction: Transaction,
  lockedUser: LockedUser,
): Promise<void> {
  const { clock, users } = dependencies;
  const { database } = transaction;
  const { user } = lockedUser;
  const log = {
    records: await repository.listLiftRecords(database, user.id),
    bodyweightEntries: await users.listBodyweightEntries(database, user.id),
    standardChanges: await listStandardChanges(database, user),
    signedUpAt: user.createdAt,
  };
  const { change, replacedChange } = planStandardChange(
    log,
    user.rankStandard ?? 'default',
    user.rankStandardChosenAt ?? clock.now(),
  );
  if (replacedChange) await deleteStandardChange(database, user.id, replacedChange);
  await insertStandardChange(database, user.id, change);
  await recomputeRanks(dependencies, transaction, {
    ...lockedUser,
    isImport: false,
    since: change.changedAt,
  });
}
