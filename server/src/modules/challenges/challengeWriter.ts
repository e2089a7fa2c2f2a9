import { isDeepStrictEqual } from 'node:util';
import type { ChallengeState } from '@rackmates/core/models/challenges';
import { advanceChallenge } from '@rackmates/core/rules/challengeLifecycle';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService, PostDraft } from '../messages/service';
import { buildChallengePosts } from './challengePosts';
import * as repository from './repository';

export interface ChallengeWriterDependencies {
  memberships: MembershipsService;
  messages: MessagesService;
}

/** Both functions need the crews to be locked. */
export interface ChallengeWriter {
  /** Stores the step from `previous` to `current`, posts what changed and notifies the crew. */
  saveChallenge: (
    transaction: Transaction,
    previous: ChallengeState | null,
    current: ChallengeState,
  ) => Promise<void>;
  /**
   * Applies the due transitions and returns the crews' current challenges. Every change starts
   * with this, so that it acts on the same state whether or not the job has run.
   */
  advanceCrews: (
    transaction: Transaction,
    crewIds: readonly string[],
    now: number,
  ) => Promise<ChallengeState[]>;
}

export function createChallengeWriter({
  memberships,
  messages,
}: ChallengeWriterDependencies): ChallengeWriter {
  const saveChallenge: ChallengeWriter['saveChallenge'] = async (
    transaction,
    previous,
    current,
  ) => {
    if (isDeepStrictEqual(previous, current)) return;
    if (previous?.status !== current.status || previous.hasStarted !== current.hasStarted) {
      await repository.updateLifecycle(transaction.database, current);
    }
    const previousPosts = previous ? buildChallengePosts(previous) : [];
    const changedPosts = buildChallengePosts(current).filter(
      (post) => !previousPosts.some((previousPost) => isDeepStrictEqual(previousPost, post)),
    );
    // An upsert would recreate a post that the deletion of its sender's account has emptied.
    const isRevision = ({ refKey }: PostDraft): boolean =>
      previousPosts.some((post) => post.refKey === refKey);
    const newPosts = changedPosts.filter((post) => !isRevision(post));
    await messages.updatePosts(transaction, changedPosts.filter(isRevision));
    await messages.upsertPosts(transaction, [current.crewId], newPosts);
    transaction.emitEvent(
      await memberships.listMemberIds(transaction.database, current.crewId),
      'challenge:update',
      { challengeId: current.id, opponentId: current.opponent?.id ?? null },
    );
  };

  return {
    saveChallenge,

    async advanceCrews(transaction, crewIds, now) {
      if (crewIds.length === 0) return [];
      const challenges: ChallengeState[] = [];
      for (const stored of await repository.listCurrentChallenges(
        transaction.database,
        crewIds,
        now,
      )) {
        const advanced = advanceChallenge(stored, now);
        await saveChallenge(transaction, stored, advanced);
        challenges.push(advanced);
      }
      return challenges;
    },
  };
}
