import { hasFreeSlot, isEnteredByNewMembers } from '@rackmates/core/rules/challengeActions';
import {
  advanceChallenge,
  closeChallenge,
  getFinalResultTime,
  isCrewGoalUndone,
  reopenChallenge,
} from '@rackmates/core/rules/challengeLifecycle';
import { isParticipant } from '@rackmates/core/rules/challengeScores';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { LockedUser, MembershipChange, PreparedChange } from '../changes';
import type { MembershipsService } from '../memberships/service';
import type { ChallengeWriter } from './challengeWriter';
import { deleteFormerMemberEntries } from './entryRepository';
import { scoreEntries } from './entryScoring';
import {
  getChallenge,
  listCurrentChallenges,
  listOpenChallenges,
  type StoredChallenge,
} from './repository';

/** Updates challenges in the transaction of another module's change. */
export interface ChallengeChangeHandlers {
  prepareHistoryChange: (
    transaction: Transaction,
    lockedUser: LockedUser,
  ) => Promise<PreparedChange>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  applyTimeZoneChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  /** The blocker must be locked. */
  applyUserBlock: (transaction: Transaction, blockerId: string, blockedId: string) => Promise<void>;
}

interface ChangeHandlerDependencies extends Pick<Infrastructure, 'clock'> {
  memberships: MembershipsService;
}

/** Returns the challenges in which the user takes part, unless their result is final. */
function selectEnteredChallenges(
  challenges: readonly StoredChallenge[],
  userId: string,
  now: number,
): StoredChallenge[] {
  return challenges.filter(
    (challenge) => isParticipant(challenge, userId) && now < getFinalResultTime(challenge),
  );
}

export function createChangeHandlers(
  { clock, memberships }: ChangeHandlerDependencies,
  { advanceChallenges, advanceCrews, saveChallenge, saveParticipants }: ChallengeWriter,
): ChallengeChangeHandlers {
  async function listEnteredChallenges(
    transaction: Transaction,
    crewIds: readonly string[],
    userId: string,
    now: number,
  ): Promise<StoredChallenge[]> {
    return selectEnteredChallenges(await advanceCrews(transaction, crewIds, now), userId, now);
  }

  /** Reopens the crew goal, or ends it as not reached when its slot has been taken. */
  async function revokeCrewGoal(
    transaction: Transaction,
    previous: StoredChallenge,
    rescored: StoredChallenge,
    now: number,
  ): Promise<void> {
    const reopened = reopenChallenge({ ...rescored, reopenCount: rescored.reopenCount + 1 });
    if (hasFreeSlot(await listOpenChallenges(transaction.database, [previous.crewId]))) {
      await deleteFormerMemberEntries(transaction.database, previous);
      await saveParticipants(transaction, previous, now, reopened);
    } else {
      await saveChallenge(transaction, previous, closeChallenge(reopened, 'window_ended', now));
    }
  }

  async function rescoreParticipant(
    transaction: Transaction,
    storedChallenges: readonly StoredChallenge[],
    userId: string,
    now: number,
  ): Promise<void> {
    const challenges = await advanceChallenges(transaction, storedChallenges, now);
    const undoneGoals: [previous: StoredChallenge, rescored: StoredChallenge][] = [];
    for (const previous of selectEnteredChallenges(challenges, userId, now)) {
      await scoreEntries(transaction.database, previous, [userId]);
      const rescored = await getChallenge(transaction.database, previous.id);
      if (isCrewGoalUndone(rescored)) undoneGoals.push([previous, rescored]);
      else await saveChallenge(transaction, previous, advanceChallenge(rescored, now));
    }
    // Last, since the same change can free a slot by reaching another crew goal.
    for (const [previous, rescored] of undoneGoals) {
      await revokeCrewGoal(transaction, previous, rescored, now);
    }
  }

  async function addParticipant(
    transaction: Transaction,
    { crewId, userId }: MembershipChange,
  ): Promise<void> {
    const now = clock.now();
    const challenges = await advanceCrews(transaction, [crewId], now);
    for (const challenge of challenges.filter(isEnteredByNewMembers)) {
      await scoreEntries(transaction.database, challenge, [userId]);
      await saveParticipants(transaction, challenge, now);
    }
  }

  async function removeParticipant(
    transaction: Transaction,
    { crewId, userId }: MembershipChange,
  ): Promise<void> {
    const now = clock.now();
    const challenges = await listEnteredChallenges(transaction, [crewId], userId, now);
    for (const challenge of challenges.filter(({ closedAt }) => closedAt === null)) {
      if (challenge.scope === '1v1') {
        await saveChallenge(
          transaction,
          challenge,
          closeChallenge(challenge, 'participant_left', now),
        );
      } else {
        await deleteFormerMemberEntries(transaction.database, challenge);
        await saveParticipants(transaction, challenge, now);
      }
    }
  }

  return {
    async prepareHistoryChange(transaction, { user, crewIds }) {
      const now = clock.now();
      const challenges = await listCurrentChallenges(transaction.database, crewIds, now);
      return () => rescoreParticipant(transaction, challenges, user.id, now);
    },

    applyMembershipChange: (transaction, change) =>
      change.type === 'joined'
        ? addParticipant(transaction, change)
        : removeParticipant(transaction, change),

    async applyTimeZoneChange(transaction, { user, crewIds }) {
      const now = clock.now();
      for (const challenge of await listEnteredChallenges(transaction, crewIds, user.id, now)) {
        await saveParticipants(transaction, challenge, now);
      }
    },

    async applyUserBlock(transaction, blockerId, blockedId) {
      const crewIds = await memberships.lockUserCrews(transaction, blockerId);
      const now = clock.now();
      for (const challenge of await listEnteredChallenges(transaction, crewIds, blockerId, now)) {
        if (challenge.status !== 'pending' || !isParticipant(challenge, blockedId)) continue;
        await saveChallenge(transaction, challenge, closeChallenge(challenge, 'declined', now));
      }
    },
  };
}
