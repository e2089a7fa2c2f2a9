import { advanceStreak, getWeekOutcome, LATE_SYNC_WINDOW_MS } from '@rackmates/core/rules/streaks';
import { addWeeks, advanceGoalSchedule, hasJoinedByWeekEnd } from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { DropsService } from '../drops/service';
import type { MessagesService } from '../messages/service';
import {
  listWeeksFrom,
  listWeeksOfCrews,
  updateProgress,
  updateStreak,
  type StoredWeek,
} from './closedWeekRepository';
import { countWeekWorkouts, type CrewGoal } from './goalRepository';
import { createStreakPostDraft } from './streakPosts';

export interface MemberWeekDependencies extends Pick<Infrastructure, 'clock'> {
  drops: DropsService;
  messages: MessagesService;
}

interface MemberWeek {
  userId: string;
  weekStart: string;
}

interface MemberCount extends MemberWeek {
  workoutCount: number;
}

/** The week before a crew's first never closes, but a member further west can join during it. */
function isAcceptingWorkouts(
  goal: CrewGoal,
  closedWeek: StoredWeek | undefined,
  weekStart: string,
  now: number,
): boolean {
  return closedWeek
    ? now <= closedWeek.closedAt.getTime() + LATE_SYNC_WINDOW_MS
    : weekStart >= addWeeks(goal.openWeekStart, -1);
}

function hasEarnedDrop(
  goal: CrewGoal,
  closedWeek: StoredWeek | undefined,
  { userId, weekStart, workoutCount }: MemberCount,
): boolean {
  const { weeklyGoal } = closedWeek ?? advanceGoalSchedule(goal, weekStart);
  const wasMember =
    goal.members.some(
      (member) => member.userId === userId && hasJoinedByWeekEnd(member, weekStart),
    ) ||
    // A member who has left and rejoined since has a later join date, but still has their row.
    (closedWeek?.progress ?? []).some((entry) => entry.userId === userId);
  return wasMember && workoutCount >= weeklyGoal;
}

/** Raises the member's stored count, and never lowers it. Returns whether the week became met. */
async function reviseClosedWeek(
  database: Database,
  week: StoredWeek,
  { userId, workoutCount }: MemberCount,
): Promise<boolean> {
  const storedEntry = week.progress.find((entry) => entry.userId === userId);
  if (!storedEntry || workoutCount <= storedEntry.workoutCount) return false;
  const revisedEntry = { userId, workoutCount, isMet: workoutCount >= week.weeklyGoal };
  await updateProgress(database, week, revisedEntry);
  const progress = week.progress.map((entry) => (entry === storedEntry ? revisedEntry : entry));
  return !storedEntry.isMet && getWeekOutcome(progress) === 'met';
}

/** Derives the streak of `revisedWeek` and every later week again, and returns the current one. */
async function recomputeStreak(database: Database, revisedWeek: StoredWeek): Promise<number> {
  const previousWeek = {
    crewId: revisedWeek.crewId,
    weekStart: addWeeks(revisedWeek.weekStart, -1),
  };
  let streakWeeks = 0;
  for (const week of await listWeeksFrom(database, previousWeek)) {
    streakWeeks =
      week.weekStart === previousWeek.weekStart
        ? week.streakWeeks
        : advanceStreak(streakWeeks, getWeekOutcome(week.progress));
    if (streakWeeks !== week.streakWeeks) await updateStreak(database, week, streakWeeks);
  }
  return streakWeeks;
}

async function restoreStreak(
  { messages }: MemberWeekDependencies,
  transaction: Transaction,
  goal: CrewGoal,
  revisedWeek: StoredWeek,
): Promise<CrewGoal> {
  const streakWeeks = await recomputeStreak(transaction.database, revisedWeek);
  const draft = createStreakPostDraft(goal.crewId, {
    weekStart: revisedWeek.weekStart,
    outcome: 'restored',
    previousStreakWeeks: goal.streakWeeks,
    streakWeeks,
  });
  await messages.upsertCrewPosts(transaction, [draft]);
  return { ...goal, streakWeeks };
}

/**
 * Credits a locked user's workouts of one week to their locked crews: grants the drops earned and
 * revises a recently closed week. Returns `goals` with any restored streak.
 */
export async function evaluateMemberWeek(
  dependencies: MemberWeekDependencies,
  transaction: Transaction,
  goals: readonly CrewGoal[],
  { userId, weekStart }: MemberWeek,
): Promise<CrewGoal[]> {
  const { database } = transaction;
  const workoutCount = await countWeekWorkouts(database, userId, weekStart);
  const count = { userId, weekStart, workoutCount };
  const crewIds = goals.map(({ crewId }) => crewId);
  const closedWeeks = goals.some(({ openWeekStart }) => weekStart < openWeekStart)
    ? await listWeeksOfCrews(database, crewIds, weekStart)
    : [];

  const evaluatedGoals = [...goals];
  const dropCrewIds: string[] = [];
  for (const [index, goal] of goals.entries()) {
    const closedWeek = closedWeeks.find(({ crewId }) => crewId === goal.crewId);
    if (!isAcceptingWorkouts(goal, closedWeek, weekStart, dependencies.clock.now())) continue;
    if (hasEarnedDrop(goal, closedWeek, count)) dropCrewIds.push(goal.crewId);
    if (closedWeek && (await reviseClosedWeek(database, closedWeek, count))) {
      evaluatedGoals[index] = await restoreStreak(dependencies, transaction, goal, closedWeek);
    }
  }
  await dependencies.drops.grantDrops(transaction, userId, weekStart, dropCrewIds);
  return evaluatedGoals;
}
