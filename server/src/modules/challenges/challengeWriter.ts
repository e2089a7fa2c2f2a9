import { isDeepStrictEqual } from 'node:util';
import { advanceChallenge, rescheduleChallenge } from '@rackmates/core/rules/challengeLifecycle';
import { listParticipantIds } from '@rackmates/core/rules/challengeScores';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService, PostDraft } from '../messages/service';
import { buildChallengePosts } from './challengePosts';
import { listTimeZones } from './entryRepository';
import * as repository from './repository';
import type { StoredChallenge } from './repository';

export interface ChallengeWriterDependencies {
  memberships: MembershipsService;
  messages: MessagesService;
}

/** Every function needs the crews to be locked. */
export interface ChallengeWriter {
  /** Stores the step from `previous` to `current`, posts what changed and notifies the crew. */
  saveChallenge: (
    transaction: Transaction,
    previous: StoredChallenge | null,
    current: StoredChallenge,
  ) => Promise<StoredChallenge>;
  /**
   * As `saveChallenge`, after a change to the stored participants or their time zones. `current`
   * gets the stored entries, the window that fits them, and the transitions that follow.
   */
  saveParticipants: (
    transaction: Transaction,
    previous: StoredChallenge,
    now: number,
    current?: StoredChallenge,
  ) => Promise<StoredChallenge>;
  /** Deletes the challenge with its posts. */
  deleteChallenge: (transaction: Transaction, challenge: StoredChallenge) => Promise<void>;
  /** As `advanceCrews`, for the result of `listCurrentChallenges`. */
  advanceChallenges: (
    transaction: Transaction,
    storedChallenges: readonly StoredChallenge[],
    now: number,
  ) => Promise<StoredChallenge[]>;
  /**
   * Applies the due transitions and returns the crews' current challenges. Every change starts
   * with this, so that it acts on the same state whether or not the job has run.
   */
  advanceCrews: (
    transaction: Transaction,
    crewIds: readonly string[],
    now: number,
  ) => Promise<StoredChallenge[]>;
}

function hasPostKey(posts: readonly PostDraft[], { refKey }: PostDraft): boolean {
  return posts.some((post) => post.refKey === refKey);
}

export function createChallengeWriter({
  memberships,
  messages,
}: ChallengeWriterDependencies): ChallengeWriter {
  async function publishChange(
    transaction: Transaction,
    { id, crewId, opponent }: StoredChallenge,
    previousPosts: readonly PostDraft[],
    posts: readonly PostDraft[],
  ): Promise<void> {
    const removedKeys = previousPosts
      .filter((post) => !hasPostKey(posts, post))
      .map(({ refId, refKey, post }) => ({ refId, refKey, kind: post.kind }));
    // An upsert would recreate a post that the deletion of its sender's account has emptied.
    const revisedPosts = posts.filter(
      (post) =>
        hasPostKey(previousPosts, post) &&
        !previousPosts.some((previousPost) => isDeepStrictEqual(previousPost, post)),
    );
    const newPosts = posts.filter((post) => !hasPostKey(previousPosts, post));
    await messages.deletePosts(transaction, removedKeys);
    await messages.updatePosts(transaction, revisedPosts);
    await messages.upsertPosts(transaction, [crewId], newPosts);
    transaction.emitEvent(
      await memberships.listMemberIds(transaction.database, crewId),
      'challenge:update',
      { challengeId: id, opponentId: opponent?.id ?? null },
    );
  }

  const saveChallenge: ChallengeWriter['saveChallenge'] = async (
    transaction,
    previous,
    current,
  ) => {
    if (isDeepStrictEqual(previous, current)) return current;
    if (!isDeepStrictEqual({ ...previous, entries: current.entries }, current)) {
      await repository.updateLifecycle(transaction.database, current);
    }
    const previousPosts = previous ? buildChallengePosts(previous) : [];
    await publishChange(transaction, current, previousPosts, buildChallengePosts(current));
    return current;
  };

  const advanceChallenges: ChallengeWriter['advanceChallenges'] = async (
    transaction,
    storedChallenges,
    now,
  ) => {
    const challenges: StoredChallenge[] = [];
    for (const stored of storedChallenges) {
      challenges.push(await saveChallenge(transaction, stored, advanceChallenge(stored, now)));
    }
    return challenges;
  };

  return {
    saveChallenge,
    advanceChallenges,

    async saveParticipants(transaction, previous, now, current = previous) {
      const stored = await repository.getChallenge(transaction.database, current.id);
      const timeZones = await listTimeZones(transaction.database, listParticipantIds(stored));
      const rescheduled = rescheduleChallenge(
        { ...current, entries: stored.entries },
        timeZones,
        now,
      );
      return saveChallenge(transaction, previous, advanceChallenge(rescheduled, now));
    },

    async deleteChallenge(transaction, challenge) {
      await repository.deleteChallenge(transaction.database, challenge.id);
      await publishChange(transaction, challenge, buildChallengePosts(challenge), []);
    },

    async advanceCrews(transaction, crewIds, now) {
      const stored = await repository.listCurrentChallenges(transaction.database, crewIds, now);
      return advanceChallenges(transaction, stored, now);
    },
  };
}
