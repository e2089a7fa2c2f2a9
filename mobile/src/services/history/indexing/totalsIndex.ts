import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { Workout } from '@rackmates/core/models/workouts';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import {
  addTotals,
  computeTotals,
  EMPTY_TOTALS,
  getPeriodStart,
  PERIODS,
} from '@rackmates/core/rules/totals';
import { groupDoneSetsByExercise } from '@rackmates/core/rules/workoutStats';
import { sql } from 'kysely';
import { ALL_EXERCISES, type HistoryDatabase, type HistoryTables } from '../schema';
import { replaceRows } from '../statements';

type TotalsRow = HistoryTables['totals'];

function listContributions(workout: Workout, getExercise: ExerciseLookup): TotalsRow[] {
  const date = getLocalDate(workout.startedAt, workout.timeZone);
  const workoutTotals = { exerciseId: ALL_EXERCISES, ...computeTotals(workout, getExercise) };
  const exerciseTotals = [...groupDoneSetsByExercise(workout).keys()].map((exerciseId) => {
    const blocks = workout.blocks.filter((block) => block.exerciseId === exerciseId);
    return { exerciseId, ...computeTotals({ ...workout, blocks }, getExercise) };
  });
  return PERIODS.flatMap((period) => {
    const startDate = getPeriodStart(period, date);
    const entries = period === 'day' ? [workoutTotals] : [workoutTotals, ...exerciseTotals];
    return entries.map((totals) => ({ period, startDate, ...totals }));
  });
}

export async function updateTotals(
  database: HistoryDatabase,
  removedWorkouts: readonly Workout[],
  addedWorkouts: readonly Workout[],
  getExercise: ExerciseLookup,
): Promise<void> {
  const rowsByKey = new Map<string, TotalsRow>();
  function addRows(rows: readonly TotalsRow[], sign: 1 | -1): void {
    for (const row of rows) {
      const key = JSON.stringify([row.period, row.startDate, row.exerciseId]);
      rowsByKey.set(key, { ...row, ...addTotals(rowsByKey.get(key) ?? EMPTY_TOTALS, row, sign) });
    }
  }

  for (const workout of removedWorkouts) addRows(listContributions(workout, getExercise), -1);
  for (const workout of addedWorkouts) addRows(listContributions(workout, getExercise), 1);
  const storedRows = await database
    .deleteFrom('totals')
    .where(
      sql<boolean>`(period, start_date, exercise_id) IN (
        SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${`[${[...rowsByKey.keys()].join()}]`}))`,
    )
    .returningAll()
    .execute();
  addRows(storedRows, 1);
  await replaceRows(
    database,
    'totals',
    [...rowsByKey.values()].filter(({ workoutCount }) => workoutCount > 0),
  );
}
