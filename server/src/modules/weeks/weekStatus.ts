import type { WeekStatus } from '@rackmates/core/models/weeks';
import { getWeekCloseTime } from '@rackmates/core/rules/weeks';
import type { Transaction } from '../../infrastructure/database/transaction';
import { upsertCrewGoals, type CrewGoal } from './goalRepository';

export function listTimeZones({ members }: CrewGoal): string[] {
  return members.map(({ timeZone }) => timeZone);
}

export function getCloseTime(goal: CrewGoal): number {
  return getWeekCloseTime(goal.openWeekStart, listTimeZones(goal));
}

/** Omits the members' time zones, which crew-mates do not receive. */
export function convertToWeekStatus(goal: CrewGoal): WeekStatus {
  return {
    ...goal,
    closesAt: getCloseTime(goal),
    members: goal.members.map(({ userId, firstRequiredWeekStart, progress, awayWeekStarts }) => ({
      userId,
      firstRequiredWeekStart,
      progress,
      awayWeekStarts,
    })),
  };
}

/** Stores the goals of locked crews with their close time and next revision, and sends them to the members. */
export function publishCrewGoals(transaction: Transaction, goals: readonly CrewGoal[]): void {
  // A crew without members is deleted later in the same transaction.
  const statuses = goals
    .filter(({ members }) => members.length > 0)
    .map((goal) => convertToWeekStatus({ ...goal, revision: goal.revision + 1 }));
  if (statuses.length === 0) return;
  transaction.deferWrite(upsertCrewGoals(transaction.database, statuses));
  for (const status of statuses) {
    const memberIds = status.members.map(({ userId }) => userId);
    transaction.emitEvent(memberIds, 'week:update', status);
  }
}
