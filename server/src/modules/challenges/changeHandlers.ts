import type { ChallengeCloseReason, ChallengeState } from '@rackmates/core/models/challenges';
import {
  advanceChallenge,
  closeChallenge,
  isChallengeRevisable,
} from '@rackmates/core/rules/challengeLifecycle';
import { isParticipant } from '@rackmates/core/rules/challengeScores';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { HistoryChange, LockedUser, MembershipChange, WorkoutChange } from '../changes';
import type { MembershipsService } from '../memberships/service';
import type { ChallengeWriter } from './challengeWriter';
import * as entryRepository from './entryRepository';
import * as repository from './repository';

/** Updates challenges in the transaction of another module's change. */
export interface ChallengeChangeHandlers {
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<void>;
  applyHistoryChange: (transaction: Transaction, change: HistoryChange) => Promise<void>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  /** The blocker must be locked. */
  applyUserBlock: (transaction: Transaction, blockerId: string, blockedId: string) => Promise<void>;
}

interface ChangeHandlerDependencies extends Pick<Infrastructure, 'clock'> {
  memberships: MembershipsService;
}

interface EntryUpdate {
  challenges: readonly ChallengeState[];
  userId: string;
  now: number;
  writeEntries: typeof entryRepository.scoreEntries;
}

export function createChangeHandlers(
  { clock, memberships }: ChangeHandlerDependencies,
  { advanceCrews, saveChallenge }: ChallengeWriter,
): ChallengeChangeHandlers {
  async function updateEntries(
    transaction: Transaction,
    { challenges, userId, now, writeEntries }: EntryUpdate,
  ): Promise<void> {
    if (challenges.length === 0) return;
    const previousById = new Map(challenges.map((challenge) => [challenge.id, challenge]));
    const challengeIds = [...previousById.keys()];
    await writeEntries(transaction.database, { challengeIds, userIds: [userId] });
    for (const challenge of await repository.listChallenges(transaction.database, challengeIds)) {
      await saveChallenge(
        transaction,
        previousById.get(challenge.id) ?? null,
        advanceChallenge(challenge, now),
      );
    }
  }

  async function closeChallenges(
    transaction: Transaction,
    challenges: readonly ChallengeState[],
    closeReason: ChallengeCloseReason,
    now: number,
  ): Promise<void> {
    for (const challenge of challenges) {
      await saveChallenge(transaction, challenge, closeChallenge(challenge, closeReason, now));
    }
  }

  async function rescoreParticipant(
    transaction: Transaction,
    { user, crewIds }: LockedUser,
  ): Promise<void> {
    const now = clock.now();
    const challenges = (await advanceCrews(transaction, crewIds, now)).filter(
      (challenge) => isParticipant(challenge, user.id) && isChallengeRevisable(challenge, now),
    );
    const writeEntries = entryRepository.scoreEntries;
    await updateEntries(transaction, { challenges, userId: user.id, now, writeEntries });
  }

  async function addParticipant(
    transaction: Transaction,
    { crewId, userId }: MembershipChange,
  ): Promise<void> {
    const now = clock.now();
    const challenges = (await advanceCrews(transaction, [crewId], now)).filter(
      ({ scope, status, hasStarted }) => scope === 'crew' && status === 'active' && !hasStarted,
    );
    const writeEntries = entryRepository.insertScoredEntries;
    await updateEntries(transaction, { challenges, userId, now, writeEntries });
  }

  async function removeParticipant(
    transaction: Transaction,
    { crewId, userId }: MembershipChange,
  ): Promise<void> {
    const now = clock.now();
    const openChallenges = (await advanceCrews(transaction, [crewId], now)).filter(
      (challenge) => challenge.closedAt === null && isParticipant(challenge, userId),
    );
    const oneVersusOneChallenges = openChallenges.filter(({ scope }) => scope === '1v1');
    await closeChallenges(transaction, oneVersusOneChallenges, 'participant_left', now);
    const challenges = openChallenges.filter(({ scope }) => scope === 'crew');
    const writeEntries = entryRepository.deleteEntries;
    await updateEntries(transaction, { challenges, userId, now, writeEntries });
  }

  return {
    applyWorkoutChange: rescoreParticipant,
    applyHistoryChange: rescoreParticipant,

    applyMembershipChange: (transaction, change) =>
      change.type === 'joined'
        ? addParticipant(transaction, change)
        : removeParticipant(transaction, change),

    async applyUserBlock(transaction, blockerId, blockedId) {
      const crewIds = await memberships.lockUserCrews(transaction, blockerId);
      const now = clock.now();
      const invitations = (await advanceCrews(transaction, crewIds, now)).filter(
        (challenge) =>
          challenge.status === 'pending' &&
          isParticipant(challenge, blockerId) &&
          isParticipant(challenge, blockedId),
      );
      await closeChallenges(transaction, invitations, 'declined', now);
    },
  };
}
