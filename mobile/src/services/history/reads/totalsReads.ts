import { listPeriodStarts, type Period } from '@rackmates/core/rules/totals';
import { addWeeks } from '@rackmates/core/rules/weeks';
import {
  computeMuscleSets,
  USUAL_WEEK_COUNT,
  type MuscleSets,
} from '@rackmates/core/statistics/muscleSets';
import { computePersonalStreak, type GoalChange } from '@rackmates/core/statistics/personalGoal';
import type { LifetimeTotals } from '@rackmates/core/statistics/workoutComparison';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { ALL_EXERCISES, type HistoryTables } from '../schema';
import type { DateRange } from './workoutReads';

const INITIAL_STREAK_WEEK_COUNT = 52;
const STREAK_WINDOW_FACTOR = 6;

type PeriodTotals = HistoryTables['totals'];

/** Selects the periods that start within the range and have a workout. */
interface TotalsFilter extends DateRange {
  period: Period;
}

function selectTotals({ database }: HistoryContext, { period, fromDate, toDate }: TotalsFilter) {
  return database
    .selectFrom('totals')
    .selectAll()
    .where('period', '=', period)
    .where((builder) => builder.between('startDate', fromDate, toDate))
    .orderBy('startDate');
}

/** Returns a row per period, for whole workouts or for one exercise. */
export function listTotals(
  context: HistoryContext,
  filter: TotalsFilter & { exerciseId?: string },
): Promise<PeriodTotals[]> {
  return selectTotals(context, filter)
    .where('exerciseId', '=', filter.exerciseId ?? ALL_EXERCISES)
    .execute();
}

/** Returns a row per period and exercise. */
export function listExerciseTotals(
  context: HistoryContext,
  filter: TotalsFilter & { period: Exclude<Period, 'day'> },
): Promise<PeriodTotals[]> {
  return selectTotals(context, filter).where('exerciseId', '<>', ALL_EXERCISES).execute();
}

/** Returns the working sets per muscle in the week of `weekStart` and in those that define the usual. */
export async function listMuscleSets(
  context: HistoryContext,
  weekStart: string,
): Promise<MuscleSets[]> {
  const weekStarts = listPeriodStarts('week', weekStart, USUAL_WEEK_COUNT + 1);
  const [fromDate = weekStart] = weekStarts;
  const rows = await listExerciseTotals(context, { period: 'week', fromDate, toDate: weekStart });
  return computeMuscleSets(rows, weekStarts, context.getExercise);
}

/** Returns, by week start, the number of workouts that count toward the personal goal. */
async function getGoalWorkoutCounts(
  { database }: HistoryContext,
  fromDate: string,
): Promise<Record<string, number>> {
  const { json } = await database
    .selectFrom('totals')
    .select(sql<string>`json_group_object(start_date, goal_workout_count)`.as('json'))
    .where((builder) => builder.and({ exerciseId: ALL_EXERCISES, period: 'week' }))
    .where('startDate', '>=', fromDate)
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as Record<string, number>;
}

/** Reads further back only while the streak fills the weeks that were read. */
export async function getPersonalStreak(
  context: HistoryContext,
  changes: readonly GoalChange[],
  weekStart: string,
  awayWeekStarts: readonly string[] = [],
): Promise<number> {
  for (let weekCount = INITIAL_STREAK_WEEK_COUNT; ; weekCount *= STREAK_WINDOW_FACTOR) {
    const workoutCounts = await getGoalWorkoutCounts(context, addWeeks(weekStart, -weekCount));
    const streakWeeks = computePersonalStreak(workoutCounts, changes, weekStart, awayWeekStarts);
    if (streakWeeks + awayWeekStarts.length < weekCount) return streakWeeks;
  }
}

/** Returns `null` for a workout that is not stored. */
export async function getLifetimeTotals(
  { database }: HistoryContext,
  workoutId: string,
): Promise<LifetimeTotals | null> {
  const years = sql`totals WHERE exercise_id = ${ALL_EXERCISES} AND period = 'year'`;
  const laterWorkouts = sql`workouts WHERE started_at > workout.started_at`;
  const { rows } = await sql<LifetimeTotals>`
    SELECT volume_kg AS workout_volume_kg,
      (SELECT total(workout_count) FROM ${years}) - (SELECT count(*) FROM ${laterWorkouts}) AS workout_count,
      (SELECT total(volume_kg) FROM ${years}) - (SELECT total(volume_kg) FROM ${laterWorkouts}) AS volume_kg
    FROM workouts workout WHERE workout_id = ${workoutId}
  `.execute(database);
  return rows[0] ?? null;
}

export async function listWorkoutYears(context: HistoryContext): Promise<string[]> {
  const rows = await listTotals(context, {
    period: 'year',
    fromDate: '0001-01-01',
    toDate: '9999-01-01',
  });
  return rows.map(({ startDate }) => startDate.slice(0, 4));
}
