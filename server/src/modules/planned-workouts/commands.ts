import { ApiError } from '@rackmates/core/models/errors';
import {
  MAX_PLANNED_WORKOUTS_PER_THREAD,
  MAX_PLANNED_WORKOUTS_PER_USER,
  MAX_UPCOMING_OCCURRENCES,
} from '@rackmates/core/models/limits';
import type { NewAnswer, Proposal } from '@rackmates/core/models/plannedWorkoutRoutes';
import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import {
  createAnnouncement,
  type PlannedWorkoutChange,
} from '@rackmates/core/rules/plannedWorkouts/announcements';
import { mergeAnswer, resolveAnswer } from '@rackmates/core/rules/plannedWorkouts/attendance';
import {
  applyProposal,
  assertValidSchedule,
  canManagePlannedWorkout,
  createPlannedWorkout,
  listUpcomingDates,
  pruneDates,
} from '@rackmates/core/rules/plannedWorkouts/changes';
import { sanitizePlannedDay } from '@rackmates/core/rules/plannedWorkouts/plannedDays';
import { assertClientTimestamp } from '@rackmates/core/rules/timestamps';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService } from '../messages/service';
import type { UsersService } from '../users/service';
import {
  deletePlannedWorkouts,
  writePlannedWorkout,
  type LockedPlannedWorkout,
} from './plannedWorkoutWriter';
import * as repository from './repository';

export interface Commands {
  /** Creates or edits. A request that changes nothing posts and emits nothing. */
  savePlannedWorkout: (userId: string, id: string, proposal: Proposal) => Promise<PlannedWorkout>;
  cancelPlannedWorkout: (userId: string, id: string) => Promise<void>;
  setDateCancelled: (
    userId: string,
    id: string,
    date: string,
    isCancelled: boolean,
  ) => Promise<PlannedWorkout>;
  saveAnswer: (userId: string, id: string, answer: NewAnswer) => Promise<PlannedWorkout>;
}

export interface CommandDependencies extends Pick<Infrastructure, 'clock' | 'runTransaction'> {
  memberships: MembershipsService;
  messages: MessagesService;
  users: UsersService;
}

export function createCommands(dependencies: CommandDependencies): Commands {
  const { clock, memberships, messages, runTransaction, users } = dependencies;

  /** Rejects with `not_found` unless the user is in its thread and it has an upcoming occurrence. */
  async function lockAsMember(
    transaction: Transaction,
    userId: string,
    id: string,
  ): Promise<LockedPlannedWorkout> {
    const threadId = await repository.findThreadId(transaction.database, id, userId);
    if (!threadId) throw createNotFoundError('plannedWorkoutId', id);
    const { memberIds } = await messages.lockWritableThread(transaction, userId, threadId);
    const plannedWorkout = await repository.findPlannedWorkout(transaction.database, id);
    if (!plannedWorkout || listUpcomingDates(plannedWorkout, clock.now()).length === 0) {
      throw createNotFoundError('plannedWorkoutId', id);
    }
    return { plannedWorkout, memberIds };
  }

  async function lockAsManager(
    transaction: Transaction,
    userId: string,
    id: string,
  ): Promise<LockedPlannedWorkout> {
    const locked = await lockAsMember(transaction, userId, id);
    const role = await memberships.findRole(
      transaction.database,
      locked.plannedWorkout.threadId,
      userId,
    );
    if (!canManagePlannedWorkout(locked.plannedWorkout, userId, role)) {
      throw new ApiError(
        'forbidden',
        `The user must be the proposer of plannedWorkoutId ${id} or the crew's owner`,
      );
    }
    return locked;
  }

  function assertUpcomingDate(plannedWorkout: PlannedWorkout, date: string): void {
    if (listUpcomingDates(plannedWorkout, clock.now()).includes(date)) return;
    throw new ApiError(
      'not_found',
      `date ${date} is none of the next ${MAX_UPCOMING_OCCURRENCES} occurrences`,
    );
  }

  async function assertBelowLimit(
    { database }: Transaction,
    filter: { threadId: string } | { userId: string },
    maxCount: number,
  ): Promise<void> {
    if ((await repository.countCurrentWorkouts(database, filter, clock.now())) < maxCount) return;
    throw new ApiError(
      'limit_exceeded',
      `At most ${maxCount} planned workouts may have ${JSON.stringify(filter)}`,
    );
  }

  async function announceChange(
    transaction: Transaction,
    senderId: string,
    plannedWorkout: PlannedWorkout,
    change: PlannedWorkoutChange,
    date?: string,
  ): Promise<void> {
    // The proposal's message outlives it, so that a repeated request cannot revive a cancelled one.
    const id = change === 'proposed' ? plannedWorkout.id : randomUUID();
    const content = createAnnouncement(plannedWorkout, change, clock.now(), date);
    const { threadId } = plannedWorkout;
    const { isNew } = await messages.postAttachment(transaction, {
      id,
      threadId,
      senderId,
      ...content,
    });
    if (!isNew) throw createNotFoundError('plannedWorkoutId', id);
  }

  async function proposeWorkout(
    transaction: Transaction,
    userId: string,
    id: string,
    proposal: Proposal,
  ): Promise<PlannedWorkout> {
    const { threadId } = proposal;
    // The crew locks order this transaction with a block or a departure that ends a direct thread.
    await memberships.lockUserCrews(transaction, userId);
    const thread = await messages.lockWritableThread(transaction, userId, threadId);
    assertValidSchedule(proposal.schedule, clock.now());
    await Promise.all([
      assertBelowLimit(transaction, { threadId }, MAX_PLANNED_WORKOUTS_PER_THREAD),
      assertBelowLimit(transaction, { userId }, MAX_PLANNED_WORKOUTS_PER_USER),
    ]);
    const created = createPlannedWorkout({ id, proposerId: userId }, proposal, clock.now());
    const plannedWorkout = await writePlannedWorkout(transaction, thread, created);
    await announceChange(transaction, userId, plannedWorkout, 'proposed');
    return plannedWorkout;
  }

  async function editWorkout(
    transaction: Transaction,
    userId: string,
    id: string,
    proposal: Proposal,
  ): Promise<PlannedWorkout> {
    const locked = await lockAsManager(transaction, userId, id);
    const stored = locked.plannedWorkout;
    if (proposal.threadId !== stored.threadId) {
      throw new ApiError(
        'conflict',
        `threadId must stay ${stored.threadId}, received ${proposal.threadId}`,
      );
    }
    if (isDeepStrictEqual({ ...stored, ...proposal }, stored)) return stored;
    if (!isDeepStrictEqual(proposal.schedule, stored.schedule))
      assertValidSchedule(proposal.schedule, clock.now());
    const edited = applyProposal(stored, proposal, userId, clock.now());
    const plannedWorkout = await writePlannedWorkout(transaction, locked, edited);
    await announceChange(transaction, userId, plannedWorkout, 'edited');
    return plannedWorkout;
  }

  return {
    savePlannedWorkout: (userId, id, { day, ...fields }) =>
      runTransaction(async (transaction) => {
        const proposal = { ...fields, day: day && sanitizePlannedDay(day) };
        const [, stored] = await Promise.all([
          users.lockUser(transaction, userId),
          repository.findPlannedWorkout(transaction.database, id),
        ]);
        return (stored ? editWorkout : proposeWorkout)(transaction, userId, id, proposal);
      }),

    cancelPlannedWorkout: (userId, id) =>
      runTransaction(async (transaction) => {
        const { plannedWorkout, memberIds } = await lockAsManager(transaction, userId, id);
        await deletePlannedWorkouts(transaction, memberIds, [plannedWorkout]);
        await announceChange(transaction, userId, plannedWorkout, 'cancelled');
      }),

    setDateCancelled: (userId, id, date, isCancelled) =>
      runTransaction(async (transaction) => {
        const locked = await lockAsManager(transaction, userId, id);
        const stored = locked.plannedWorkout;
        if (!stored.schedule.isWeekly)
          throw new ApiError('conflict', `plannedWorkoutId ${id} is not weekly`);
        assertUpcomingDate(stored, date);
        if (stored.cancelledDates.includes(date) === isCancelled) return stored;
        const cancelledDates = isCancelled
          ? [...stored.cancelledDates, date]
          : stored.cancelledDates.filter((other) => other !== date);
        const changed = pruneDates({ ...stored, cancelledDates }, clock.now());
        const plannedWorkout = await writePlannedWorkout(transaction, locked, changed);
        const change = isCancelled ? 'dateCancelled' : 'dateRestored';
        await announceChange(transaction, userId, plannedWorkout, change, date);
        return plannedWorkout;
      }),

    saveAnswer: (userId, id, newAnswer) =>
      runTransaction(async (transaction) => {
        const locked = await lockAsMember(transaction, userId, id);
        const stored = locked.plannedWorkout;
        const answer = resolveAnswer(stored.schedule, newAnswer, userId);
        assertClientTimestamp('answeredAt', answer.answeredAt, clock.now());
        if (answer.date !== null) assertUpcomingDate(stored, answer.date);
        const answers = mergeAnswer(stored.answers, answer);
        if (answers === stored.answers) return stored;
        return writePlannedWorkout(
          transaction,
          locked,
          pruneDates({ ...stored, answers }, clock.now()),
        );
      }),
  };
}
