import type { WeekMember, WeekProgress } from '@rackmates/core/models/weeks';
import { partitionRequiredMembers } from '@rackmates/core/rules/awayWeeks';
import { LIVE_TIMEOUT_MS } from '@rackmates/core/rules/liveWorkouts';
import { advanceStreak, getWeekOutcome } from '@rackmates/core/rules/streaks';
import {
  addWeeks,
  advanceGoalSchedule,
  getWorkoutCount,
  isFirstWeek,
} from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService } from '../messages/service';
import { insertWeeks, type StoredWeek } from './closedWeekRepository';
import {
  listCrewGoals,
  listCrewIdsWithLiveWorkout,
  listDueCrews,
  type CrewGoal,
  type DueCrew,
} from './goalRepository';
import { createClosePostDrafts } from './streakPosts';
import { getCloseTime, publishCrewGoals } from './weekStatus';

/** Crews per transaction. A larger batch holds each crew's lock for longer. */
const BATCH_SIZE = 50;

export interface WeekCloseDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'logger' | 'runTransaction'
> {
  memberships: MembershipsService;
  messages: MessagesService;
}

function evaluateOpenWeek(goal: CrewGoal, now: number): StoredWeek {
  const { crewId, openWeekStart: weekStart } = goal;
  const { weeklyGoal } = advanceGoalSchedule(goal, weekStart);
  const { requiredMembers, excusedMembers } = partitionRequiredMembers(goal, weekStart);
  const getProgress = (member: WeekMember): WeekProgress => {
    const workoutCount = getWorkoutCount(member, weekStart);
    return { userId: member.userId, workoutCount, isMet: workoutCount >= weeklyGoal };
  };
  const results = {
    isFirstWeek: isFirstWeek(goal.members, weekStart),
    progress: requiredMembers.map(getProgress),
    awayProgress: excusedMembers.map(getProgress),
  };
  const streakWeeks = advanceStreak(goal.streakWeeks, getWeekOutcome(results));
  return { ...results, crewId, weekStart, weeklyGoal, streakWeeks, closedAt: new Date(now) };
}

function getEndedStreak(
  { streakWeeks, endedStreak }: CrewGoal,
  week: StoredWeek,
): CrewGoal['endedStreak'] {
  if (week.streakWeeks > 0) return null;
  return streakWeeks > 0 ? { streakWeeks, missedWeekStart: week.weekStart } : endedStreak;
}

function openNextWeek(goal: CrewGoal, week: StoredWeek): CrewGoal {
  const { weekStart, weeklyGoal, streakWeeks } = week;
  const openWeekStart = addWeeks(weekStart, 1);
  return {
    ...goal,
    ...advanceGoalSchedule(goal, openWeekStart),
    openWeekStart,
    previousWeeklyGoal: weeklyGoal,
    streakWeeks,
    bestStreakWeeks: Math.max(goal.bestStreakWeeks, streakWeeks),
    endedStreak: getEndedStreak(goal, week),
  };
}

/** Checks again under the lock: another server may have closed the week, or a member changed zone. */
async function listClosableGoals(
  database: Database,
  crewIds: readonly string[],
  now: number,
): Promise<CrewGoal[]> {
  const goals = await listCrewGoals(database, crewIds, now);
  const liveSince = new Date(now - LIVE_TIMEOUT_MS);
  const liveCrewIds = await listCrewIdsWithLiveWorkout(database, crewIds, liveSince);
  return goals.filter((goal) => getCloseTime(goal) <= now && !liveCrewIds.includes(goal.crewId));
}

/** Closes one week of each crew that is due, and returns the crews whose next week has ended too. */
function closeOpenWeeks(
  { clock, memberships, messages, runTransaction }: WeekCloseDependencies,
  crewIds: readonly string[],
): Promise<string[]> {
  return runTransaction(async (transaction) => {
    await memberships.lockCrews(transaction, crewIds);
    const now = clock.now();
    const goals = await listClosableGoals(transaction.database, crewIds, now);
    if (goals.length === 0) return [];

    const results = goals.map((goal) => ({ goal, week: evaluateOpenWeek(goal, now) }));
    const closedWeeks = results.map(({ week }) => week);
    const nextGoals = results.map(({ goal, week }) => openNextWeek(goal, week));
    const posts = await createClosePostDrafts(transaction.database, results);
    await insertWeeks(transaction.database, closedWeeks);
    publishCrewGoals(transaction, nextGoals);
    await messages.upsertCrewPosts(transaction, posts);
    return nextGoals.filter((goal) => getCloseTime(goal) <= now).map(({ crewId }) => crewId);
  });
}

/** Closes every due week in order. A failed batch is retried crew by crew, to isolate the failure. */
async function closeBatch(
  dependencies: WeekCloseDependencies,
  crewIds: readonly string[],
): Promise<void> {
  let dueCrewIds = crewIds;
  try {
    while (dueCrewIds.length > 0) dueCrewIds = await closeOpenWeeks(dependencies, dueCrewIds);
  } catch (error) {
    if (dueCrewIds.length === 1) {
      dependencies.logger.error({ err: error, crewId: dueCrewIds[0] }, 'week close failed');
    } else {
      for (const crewId of dueCrewIds) await closeBatch(dependencies, [crewId]);
    }
  }
}

/** A crew that waits for a live workout, or fails, stays behind the cursor until the next run. */
export async function closeDueWeeks(dependencies: WeekCloseDependencies): Promise<void> {
  const now = new Date(dependencies.clock.now());
  const listNextBatch = (cursor?: DueCrew): Promise<DueCrew[]> =>
    listDueCrews(dependencies.database, { now, cursor, limit: BATCH_SIZE });

  let batch = await listNextBatch();
  while (batch.length > 0) {
    const crewIds = batch.map(({ crewId }) => crewId);
    await closeBatch(dependencies, crewIds);
    batch = await listNextBatch(batch.at(-1));
  }
}
