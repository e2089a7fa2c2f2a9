import type { Page } from '@rackmates/core/models/pages';
import type { User } from '@rackmates/core/models/users';
import type { ClosedWeek, WeeksBootstrap, WeekStatus } from '@rackmates/core/models/weeks';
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
import type { LockedUser, MembershipChange, WorkoutChange } from '../changes';
import { createNotFoundError } from '../errors';
import { buildPage } from '../pages';
import type { UsersService } from '../users/service';
import { listWeeksBefore } from './closedWeekRepository';
import { getOwnerTimeZone, listCrewGoals, upsertCrewGoals, type CrewGoal } from './goalRepository';
import { evaluateMemberWeek, type MemberWeekDependencies } from './memberWeek';
import { closeDueWeeks, type WeekCloseDependencies } from './weekClose';
import { convertToWeekStatus, listTimeZones, publishCrewGoals } from './weekStatus';

const PAGE_SIZE = 20;

export interface WeeksService {
  /** Call after the owner's membership is inserted, and before `applyMembershipChange`. */
  createCrewGoal: (transaction: Transaction, crewId: string, weeklyGoal: number) => Promise<void>;
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<void>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  applyTimeZoneChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  updateWeeklyGoal: (userId: string, crewId: string, weeklyGoal: number) => Promise<WeekStatus>;
  closeDueWeeks: () => Promise<void>;
  getWeekStatus: (userId: string, crewId: string) => Promise<WeekStatus>;
  /** `cursor` is the `weekStart` of the last week of the previous page. */
  listClosedWeeks: (userId: string, crewId: string, cursor?: string) => Promise<Page<ClosedWeek>>;
  getBootstrap: (database: Database, user: User) => Promise<WeeksBootstrap>;
}

interface WeeksDependencies extends MemberWeekDependencies, WeekCloseDependencies {
  users: UsersService;
}

export function createWeeksService(dependencies: WeeksDependencies): WeeksService {
  const { clock, memberships, runTransaction, users } = dependencies;

  async function getCrewGoal(database: Database, crewId: string): Promise<CrewGoal> {
    const [goal] = await listCrewGoals(database, [crewId], clock.now());
    if (!goal) throw createNotFoundError('crewId', crewId);
    return goal;
  }

  return {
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

    async applyWorkoutChange(transaction, { user, crewIds, previous, current }) {
      const weekStart = current && getCountedWeekStart(current);
      const previousWeekStart = previous && getCountedWeekStart(previous);
      if (crewIds.length === 0 || weekStart === previousWeekStart) return;
      let goals = await listCrewGoals(transaction.database, crewIds, clock.now());
      if (weekStart) {
        const memberWeek = { userId: user.id, weekStart };
        goals = await evaluateMemberWeek(dependencies, transaction, goals, memberWeek);
      }
      await publishCrewGoals(transaction, goals);
    },

    async applyMembershipChange(transaction, { crewId, userId }) {
      let goals = await listCrewGoals(transaction.database, [crewId], clock.now());
      const joinedMember = goals[0]?.members.find((member) => member.userId === userId);
      if (joinedMember) {
        const weekStart = getWeekStart(clock.now(), joinedMember.timeZone);
        goals = await evaluateMemberWeek(dependencies, transaction, goals, { userId, weekStart });
      }
      await publishCrewGoals(transaction, goals);
    },

    async applyTimeZoneChange(transaction, { crewIds }) {
      const goals = await listCrewGoals(transaction.database, crewIds, clock.now());
      await publishCrewGoals(transaction, goals);
    },

    updateWeeklyGoal: (userId, crewId, weeklyGoal) =>
      runTransaction(async (transaction) => {
        await users.lockUser(transaction, userId);
        await memberships.lockCrews(transaction, [crewId]);
        await memberships.assertCrewOwner(transaction.database, crewId, userId);
        const goal = await getCrewGoal(transaction.database, crewId);
        const effectiveWeekStart = getEffectiveWeekStart(clock.now(), listTimeZones(goal));
        const schedule = scheduleGoalChange(goal, { effectiveWeekStart, weeklyGoal });
        await publishCrewGoals(transaction, [{ ...goal, ...schedule }]);
        return convertToWeekStatus(await getCrewGoal(transaction.database, crewId));
      }),

    closeDueWeeks: () => closeDueWeeks(dependencies),

    async getWeekStatus(userId, crewId) {
      await memberships.assertCrewMember(dependencies.database, crewId, userId);
      return convertToWeekStatus(await getCrewGoal(dependencies.database, crewId));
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
        outcome: getWeekOutcome(week.progress),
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
