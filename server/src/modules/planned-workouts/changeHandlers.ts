import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { MembershipChange } from '../changes';
import type { MessagesService } from '../messages/service';
import {
  deletePlannedWorkouts,
  writePlannedWorkout,
  type LockedPlannedWorkout,
} from './plannedWorkoutWriter';
import * as repository from './repository';

/** No command changes an expired planned workout, so after this delay its deletion needs no thread lock. */
const DELETION_DELAY_MS = HOUR_MS;

export interface ChangeHandlers {
  /** A member who leaves takes their proposals and answers along, also from direct threads that become read-only. */
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  /** Cancels what the two planned directly, and withdraws the blocker's answers to the other's proposals. */
  applyUserBlock: (transaction: Transaction, blockerId: string, blockedId: string) => Promise<void>;
  deleteEndedWorkouts: () => Promise<void>;
}

export interface ChangeHandlerDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'runTransaction'
> {
  messages: MessagesService;
}

async function withdrawAnswers(
  transaction: Transaction,
  locked: LockedPlannedWorkout,
  userId: string,
): Promise<void> {
  const { plannedWorkout } = locked;
  const answers = plannedWorkout.answers.filter((answer) => answer.userId !== userId);
  if (answers.length < plannedWorkout.answers.length) {
    await writePlannedWorkout(transaction, locked, { ...plannedWorkout, answers });
  }
}

export function createChangeHandlers(dependencies: ChangeHandlerDependencies): ChangeHandlers {
  const { clock, messages, runTransaction } = dependencies;

  async function clearThreads(
    transaction: Transaction,
    threadIds: readonly string[],
  ): Promise<void> {
    if (threadIds.length === 0) return;
    const { database } = transaction;
    for (const { id, memberIds } of await messages.lockThreads(database, threadIds)) {
      await deletePlannedWorkouts(
        transaction,
        memberIds,
        await repository.listThreadWorkouts(database, id),
      );
    }
  }

  async function lockMemberIds({ database }: Transaction, threadId: string): Promise<string[]> {
    const [thread] = await messages.lockThreads(database, [threadId]);
    return thread?.memberIds ?? [];
  }

  return {
    async applyMembershipChange(transaction, { type, crewId, userId }) {
      const { database, emitEvent } = transaction;
      const memberIds = await lockMemberIds(transaction, crewId);
      for (const plannedWorkout of await repository.listThreadWorkouts(database, crewId)) {
        if (type === 'joined') {
          emitEvent([userId], 'planned-workout:update', plannedWorkout);
          continue;
        }
        emitEvent([userId], 'planned-workout:delete', { plannedWorkoutId: plannedWorkout.id });
        await (plannedWorkout.proposerId === userId
          ? deletePlannedWorkouts(transaction, memberIds, [plannedWorkout])
          : withdrawAnswers(transaction, { plannedWorkout, memberIds }, userId));
      }
      if (type === 'left') {
        await clearThreads(transaction, await repository.listReadOnlyThreadIds(database, userId));
      }
    },

    async applyUserBlock(transaction, blockerId, blockedId) {
      const { database } = transaction;
      await clearThreads(transaction, [getDirectThreadId(blockerId, blockedId)]);
      for (const { id, threadId } of await repository.listAnsweredWorkouts(
        database,
        blockerId,
        blockedId,
      )) {
        const memberIds = await lockMemberIds(transaction, threadId);
        const plannedWorkout = await repository.findPlannedWorkout(database, id);
        if (plannedWorkout)
          await withdrawAnswers(transaction, { plannedWorkout, memberIds }, blockerId);
      }
    },

    async deleteEndedWorkouts() {
      const { database } = dependencies;
      await repository.deleteExpiredWorkouts(database, clock.now() - DELETION_DELAY_MS);
      // When two users leave their two shared crews at once, each transaction still sees the other crew.
      for (const threadId of await repository.listReadOnlyThreadIds(database)) {
        await runTransaction((transaction) => clearThreads(transaction, [threadId]));
      }
    },
  };
}
