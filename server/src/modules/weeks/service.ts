import type { Page } from '@rackmates/core/models/pages';
import type { User } from '@rackmates/core/models/users';
import type {
  ClosedWeek,
  WeekMember,
  WeeksBootstrap,
  WeekStatus,
} from '@rackmates/core/models/weeks';
import { getWeekStart } from '@rackmates/core/rules/calendar';
import { getWeekOutcome } from '@rackmates/core/rules/streaks';
import {
  getCountedWeekStart,
  getEffectiveWeekStart,
  getWeekCloseTime,
  scheduleGoalChange,
} from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { LockedUser, MembershipChange, PreparedChange, WorkoutChange } from '../changes';
import { buildPage } from '../pages';
import { advanceReachedWeek } from './awayWeekRepository';
import { createAwayWeekOperations, type AwayWeekOperations } from './awayWeeks';
import { listWeeksBefore } from './closedWeekRepository';
import {
  getCrewGoal,
  getOwnerTimeZone,
  listCrewGoals,
  upsertCrewGoals,
  type CrewGoal,
} from './goalRepository';
import {
  countMemberWeek,
  grantWeekDrops,
  reviseClosedWeeks,
  type MemberWeekDependencies,
} from './memberWeek';
import { createNudgeOperations, type NudgeDependencies, type NudgeOperations } from './nudges';
import { closeDueWeeks, type WeekCloseDependencies } from './weekClose';
import { convertToWeekStatus, listTimeZones, publishCrewGoals } from './weekStatus';

const PAGE_SIZE = 20;

export interface WeeksService extends AwayWeekOperations, NudgeOperations {
  /** Call after the owner's membership is inserted, and before `applyMembershipChange`. */
  createCrewGoal: (transaction: Transaction, crewId: string, weeklyGoal: number) => Promise<void>;
  /** Replaces the goal that a locked crew was created with, at once while nobody else depends on it. */
  correctCrewGoal: (transaction: Transaction, crewId: string, weeklyGoal: number) => Promise<void>;
  prepareWorkoutChange: (
    transaction: Transaction,
    change: WorkoutChange,
  ) => Promise<PreparedChange>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  applyTimeZoneChange: (
    transaction: Transaction,
    lockedUser: LockedUser,
    previousTimeZone: string,
  ) => Promise<void>;
  updateWeeklyGoal: (userId: string, crewId: string, weeklyGoal: number) => Promise<WeekStatus>;
  closeDueWeeks: () => Promise<void>;
  getWeekStatus: (userId: string, crewId: string) => Promise<WeekStatus>;
  /** `cursor` is the `weekStart` of the last week of the previous page. */
  listClosedWeeks: (userId: string, crewId: string, cursor?: string) => Promise<Page<ClosedWeek>>;
  getBootstrap: (database: Database, user: User) => Promise<WeeksBootstrap>;
}

type WeeksDependencies = MemberWeekDependencies & NudgeDependencies & WeekCloseDependencies;

export function createWeeksService(dependencies: WeeksDependencies): WeeksService {
  const { clock, memberships, runTransaction, users } = dependencies;

  /** A crew that gains its second member gives the first a drop of its own, outside the solo limit. */
  async function grantFirstMemberDrops(
    transaction: Transaction,
    { userId, progress }: WeekMember,
    joinWeekStart: string,
  ): Promise<void> {
    const sharedWeeks = progress.filter(({ weekStart }) => weekStart >= joinWeekStart);
    if (sharedWeeks.length === 0) return;
    // This follows the crew's lock, so it can deadlock with the user's own request, which is retried.
    await users.lockUser(transaction, userId);
    const crewIds = await memberships.listCrewIds(transaction.database, userId);
    const goals = await listCrewGoals(transaction.database, crewIds, clock.now());
    for (const { weekStart } of sharedWeeks) {
      const count = await countMemberWeek(transaction.database, { userId, weekStart });
      await grantWeekDrops(dependencies, transaction, goals, count);
    }
  }

  /** Credits the current week of `userId`, if they are a member, and publishes the goal. */
  async function creditCurrentWeek(
    transaction: Transaction,
    goal: CrewGoal,
    userId: string,
  ): Promise<void> {
    const member = goal.members.find((candidate) => candidate.userId === userId);
    if (!member) return publishCrewGoals(transaction, [goal]);
    const weekStart = getWeekStart(clock.now(), member.timeZone);
    const count = await countMemberWeek(transaction.database, { userId, weekStart });
    const week = await grantWeekDrops(dependencies, transaction, [goal], count);
    const goals = await reviseClosedWeeks(dependencies, transaction, [goal], week);
    const [firstMember, ...laterMembers] = goal.members.filter((other) => other !== member);
    if (firstMember && laterMembers.length === 0) {
      await grantFirstMemberDrops(transaction, firstMember, weekStart);
    }
    publishCrewGoals(transaction, goals);
  }

  function scheduleGoal(transaction: Transaction, goal: CrewGoal, weeklyGoal: number): void {
    const effectiveWeekStart = getEffectiveWeekStart(clock.now(), listTimeZones(goal));
    const schedule = scheduleGoalChange(goal, { effectiveWeekStart, weeklyGoal });
    publishCrewGoals(transaction, [{ ...goal, ...schedule }]);
  }

  return {
    ...createAwayWeekOperations(dependencies),
    ...createNudgeOperations(dependencies),

    async createCrewGoal({ database }, crewId, weeklyGoal) {
      const timeZone = await getOwnerTimeZone(database, crewId);
      const openWeekStart = getWeekStart(clock.now(), timeZone);
      const closesAt = getWeekCloseTime(openWeekStart, [timeZone]);
      await upsertCrewGoals(database, [
        {
          crewId,
          weeklyGoal,
          goalChanges: [],
          streakWeeks: 0,
          openWeekStart,
          closesAt,
          revision: 1,
        },
      ]);
    },

    async correctCrewGoal(transaction, crewId, weeklyGoal) {
      const goal = await getCrewGoal(transaction.database, crewId, clock.now());
      const [owner, ...otherMembers] = goal.members;
      const isNewCrew = owner && otherMembers.length === 0 && goal.previousWeeklyGoal === null;
      if (!isNewCrew) return scheduleGoal(transaction, goal, weeklyGoal);
      await creditCurrentWeek(transaction, { ...goal, weeklyGoal, goalChanges: [] }, owner.userId);
    },

    async prepareWorkoutChange(transaction, { user, crewIds, previous, current }) {
      const weekStart = current && getCountedWeekStart(current);
      const previousWeekStart = previous && getCountedWeekStart(previous);
      if (crewIds.length === 0 || weekStart === previousWeekStart) return () => Promise.resolve();
      const [goals, count] = await Promise.all([
        listCrewGoals(transaction.database, crewIds, clock.now()),
        weekStart ? countMemberWeek(transaction.database, { userId: user.id, weekStart }) : null,
      ]);
      const week = count && (await grantWeekDrops(dependencies, transaction, goals, count));
      return async () =>
        publishCrewGoals(
          transaction,
          week ? await reviseClosedWeeks(dependencies, transaction, goals, week) : goals,
        );
    },

    async applyMembershipChange(transaction, { crewId, userId }) {
      const goal = await getCrewGoal(transaction.database, crewId, clock.now());
      await creditCurrentWeek(transaction, goal, userId);
    },

    async applyTimeZoneChange(transaction, { user, crewIds }, previousTimeZone) {
      const weekStart = getWeekStart(clock.now(), previousTimeZone);
      await advanceReachedWeek(transaction.database, { userId: user.id, weekStart });
      const goals = await listCrewGoals(transaction.database, crewIds, clock.now());
      publishCrewGoals(transaction, goals);
    },

    updateWeeklyGoal: (userId, crewId, weeklyGoal) =>
      runTransaction(async (transaction) => {
        await Promise.all([
          users.lockUser(transaction, userId),
          memberships.lockCrews(transaction, [crewId]),
          memberships.assertCrewOwner(transaction.database, crewId, userId),
        ]);
        const goal = await getCrewGoal(transaction.database, crewId, clock.now());
        scheduleGoal(transaction, goal, weeklyGoal);
        if (weeklyGoal !== (goal.goalChanges.at(-1) ?? goal).weeklyGoal) {
          const notice = { type: 'goalChanged', weeklyGoal } as const;
          await dependencies.messages.postNotice(transaction, { crewId, userId }, notice);
        }
        return convertToWeekStatus(await getCrewGoal(transaction.database, crewId, clock.now()));
      }),

    closeDueWeeks: () => closeDueWeeks(dependencies),

    async getWeekStatus(userId, crewId) {
      await memberships.assertCrewMember(dependencies.database, crewId, userId);
      return convertToWeekStatus(await getCrewGoal(dependencies.database, crewId, clock.now()));
    },

    async listClosedWeeks(userId, crewId, cursor) {
      await memberships.assertCrewMember(dependencies.database, crewId, userId);
      const storedWeeks = await listWeeksBefore(dependencies.database, {
        crewId,
        before: cursor,
        limit: PAGE_SIZE + 1,
      });
      const weeks = storedWeeks.map((week) => ({
        ...week,
        outcome: getWeekOutcome(week),
        awayUserIds: week.awayProgress.map((entry) => entry.userId),
        closedAt: week.closedAt.getTime(),
      }));
      return buildPage(weeks, PAGE_SIZE, ({ weekStart }) => weekStart);
    },

    async getBootstrap(database, user) {
      const crewIds = await memberships.listCrewIds(database, user.id);
      const goals = await listCrewGoals(database, crewIds, clock.now());
      return { statuses: goals.map(convertToWeekStatus) };
    },
  };
}
