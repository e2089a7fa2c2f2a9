import { MAIN_LIFT_EXERCISE_IDS } from '@rackmates/core/catalog/mainLifts';
import {
  computeLiftProgress,
  SPARKLINE_BUCKET_COUNT,
  STALL_WINDOW_MS,
  STRENGTH_METRICS,
  STRENGTH_WINDOW_MS,
  type LiftProgress,
  type LiftSession,
  type StrengthPeriod,
} from '@rackmates/core/statistics/strength';
import { sql, type RawBuilder } from 'kysely';
import type { HistoryContext } from '../historyWriter';

const SAMPLES_PER_BUCKET = 3;
const FREQUENT_EXERCISE_COUNT = 3;
const RECENT_WORKOUT_COUNT = 20;

/** Reads the windows that `computeLiftProgress` compares, and a sample of the sessions between them. */
async function readLiftProgress(
  { database, getExercise }: HistoryContext,
  exerciseIds: readonly string[],
  period: StrengthPeriod,
): Promise<LiftProgress[]> {
  const { since, now } = period;
  const inPeriod = sql`performances WHERE exercise_id = exercise.value AND started_at >= ${since}`;
  const selectWindow = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    SELECT performances.rowid FROM span CROSS JOIN performances
    WHERE exercise_id = span.id AND started_at ${condition}`;
  const { rows } = await sql<LiftSession & { exerciseId: string }>`
    WITH RECURSIVE span AS MATERIALIZED (
      SELECT exercise.value AS id, (SELECT min(started_at) FROM ${inPeriod}) AS first_at,
        (SELECT max(started_at) FROM ${inPeriod}) AS last_at
      FROM json_each(${JSON.stringify(exerciseIds)}) exercise
    ), buckets (bucket) AS (
      SELECT 1 UNION ALL SELECT bucket + 1 FROM buckets WHERE bucket < ${SPARKLINE_BUCKET_COUNT}
    )
    SELECT exercise_id, started_at, weight_reps,
      ${sql.join(STRENGTH_METRICS.map((metric) => sql.ref(metric)))}
    FROM performances WHERE rowid IN (
      ${selectWindow(sql`BETWEEN ${since - STRENGTH_WINDOW_MS} AND first_at + ${STRENGTH_WINDOW_MS}`)}
      UNION ALL
      ${selectWindow(sql`>= min(last_at - ${STRENGTH_WINDOW_MS}, ${now - 2 * STALL_WINDOW_MS})`)}
      UNION ALL
      SELECT sample.rowid FROM span CROSS JOIN buckets CROSS JOIN performances sample
      WHERE sample.rowid IN (
        SELECT rowid FROM performances WHERE exercise_id = span.id
          AND started_at <= first_at + (last_at - first_at) * bucket / ${SPARKLINE_BUCKET_COUNT}
        ORDER BY started_at DESC LIMIT ${SAMPLES_PER_BUCKET})
    ) ORDER BY started_at, workout_id
  `.execute(database);
  return exerciseIds.flatMap((id) => {
    const sessions = rows.filter(({ exerciseId }) => exerciseId === id);
    return computeLiftProgress(getExercise(id), sessions, period) ?? [];
  });
}

async function listFrequentExerciseIds({ database }: HistoryContext): Promise<string[]> {
  const { rows } = await sql<{ exerciseId: string }>`
    SELECT exercise_id
    FROM (SELECT workout_id FROM workouts ORDER BY started_at DESC LIMIT ${RECENT_WORKOUT_COUNT})
    CROSS JOIN performances USING (workout_id)
    GROUP BY exercise_id ORDER BY count(weight) DESC, count(*) DESC, max(weight) DESC, exercise_id
    LIMIT ${FREQUENT_EXERCISE_COUNT}
  `.execute(database);
  return rows.map(({ exerciseId }) => exerciseId);
}

/** Lists the main and pinned lifts of the period. Without a main lift, the most frequent ones stand in. */
export async function listLiftProgress(
  context: HistoryContext,
  pinnedIds: readonly string[],
  period: StrengthPeriod,
): Promise<LiftProgress[]> {
  const readWithPinned = (exerciseIds: readonly string[]): Promise<LiftProgress[]> =>
    readLiftProgress(context, [...new Set([...exerciseIds, ...pinnedIds])], period);
  const lifts = await readWithPinned(MAIN_LIFT_EXERCISE_IDS);
  return lifts.some(({ exerciseId }) => MAIN_LIFT_EXERCISE_IDS.includes(exerciseId))
    ? lifts
    : readWithPinned(await listFrequentExerciseIds(context));
}
