import type { ExercisePerformance } from '@rackmates/core/models/training';
import {
  MAX_PERFORMANCES,
  MAX_SCANNED_PERFORMANCES,
  MIN_RECENT_WORKOUTS,
  PERFORMANCES_PER_KEY,
} from '@rackmates/core/models/limits';
import type { Workout, WorkoutStatus } from '@rackmates/core/models/workouts';
import type { HistoryDepth } from '@rackmates/core/rules/progression/itemSessions';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { readBoundedRows } from '../pages';
import { convertRowToWorkout } from './rows';

// These bound the device's working set.
const MAX_ACTIVE_WORKOUTS = 10;
const MAX_RECENT_WORKOUTS = 60;
const MAX_WORKOUT_BYTES = 2_000_000;
const MAX_PERFORMANCE_BYTES = 1_500_000;

/**
 * Returns the active workouts, the latest ones, those since `recentSince`, and `includedIds`.
 * Past `MAX_WORKOUT_BYTES`, finished and older workouts are left out first.
 */
export async function listSnapshotWorkouts(
  database: Database,
  userId: string,
  recentSince: number,
  includedIds: readonly string[],
): Promise<Workout[]> {
  const selectLatestIds = (status: WorkoutStatus, rowCount: number, since = 0) =>
    database
      .selectFrom('workouts')
      .select('id')
      .where('userId', '=', userId)
      .where('status', '=', status)
      .where('startedAt', '>=', new Date(since))
      .orderBy('startedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rowCount);
  const query = database
    .selectFrom('workouts')
    .selectAll()
    .where(
      sql<boolean>`id = ANY(
        ARRAY${selectLatestIds('active', MAX_ACTIVE_WORKOUTS)}
        || ARRAY${selectLatestIds('finished', MIN_RECENT_WORKOUTS)}
        || ARRAY${selectLatestIds('finished', MAX_RECENT_WORKOUTS, recentSince)}
        || ${includedIds}::uuid[]
      )`,
    )
    .orderBy('status')
    .orderBy('startedAt', 'desc');
  const { rows } = await readBoundedRows(database, query, {
    maxCount: MAX_ACTIVE_WORKOUTS + MAX_RECENT_WORKOUTS + includedIds.length,
    maxBytes: MAX_WORKOUT_BYTES,
  });
  return rows.map(convertRowToWorkout).sort((left, right) => right.startedAt - left.startedAt);
}

/**
 * Returns the latest performances of each exercise, and of each exercise on each day of `depths`.
 * The recursive terms skip from one exercise to the next in an index, so history length is irrelevant.
 */
export async function listLatestPerformances(
  database: Database,
  userId: string,
  depths: readonly HistoryDepth[],
): Promise<ExercisePerformance[]> {
  const isOwn = sql`performance.user_id = ${userId}`;
  const isOwnOnDay = sql`${isOwn} AND performance.split_day_id = key.split_day_id`;
  const selectNextExerciseId = (condition: typeof isOwn) => sql`(
    SELECT min(performance.exercise_id) FROM exercise_performances performance
    WHERE ${condition} AND performance.exercise_id > key.exercise_id
  )`;
  const selectLatest = (condition: typeof isOwn, rowCount: typeof isOwn | number) => sql`(
    SELECT performance.*, row_number() OVER (ORDER BY started_at DESC, workout_id DESC) AS recency
    FROM exercise_performances performance
    WHERE ${condition} AND performance.exercise_id = key.exercise_id
    ORDER BY started_at DESC, workout_id DESC LIMIT ${rowCount}
  )`;
  const repeatedKeys = depths.flatMap((depth) =>
    depth.repeatedExerciseIds.map((exerciseId) => ({ ...depth, exerciseId })),
  );
  const { rows } = await sql<Omit<ExercisePerformance, 'startedAt'> & { startedAt: Date }>`
    WITH RECURSIVE exercise_keys (exercise_id) AS (
      SELECT ''::text
      UNION ALL
      SELECT ${selectNextExerciseId(isOwn)} FROM exercise_keys key WHERE exercise_id IS NOT NULL
    ), day_keys (split_day_id, row_count, exercise_id) AS (
      SELECT unnest(${depths.map(({ splitDayId }) => splitDayId)}::uuid[]),
        unnest(${depths.map(({ performanceCount }) => performanceCount)}::integer[]), ''::text
      UNION ALL
      SELECT split_day_id, row_count, ${selectNextExerciseId(isOwnOnDay)}
      FROM day_keys key WHERE exercise_id IS NOT NULL
    ), item_sessions AS (
      SELECT workout_id, key.exercise_id, row_count, row_number() OVER (
        PARTITION BY key.split_day_id, key.exercise_id,
          coalesce(block_plans -> block_index ->> 'itemId', block_index::text)
        ORDER BY recency
      ) AS recency
      FROM unnest(
          ${repeatedKeys.map(({ splitDayId }) => splitDayId)}::uuid[],
          ${repeatedKeys.map(({ performanceCount }) => performanceCount)}::integer[],
          ${repeatedKeys.map(({ exerciseId }) => exerciseId)}::text[]
        ) key (split_day_id, row_count, exercise_id),
        LATERAL ${selectLatest(isOwnOnDay, MAX_SCANNED_PERFORMANCES)} latest,
        LATERAL unnest(ARRAY(
          SELECT ordinality::integer - 1 FROM jsonb_array_elements(performed_blocks) WITH ORDINALITY
          WHERE value <> '[]'
        )) block_index
    ), candidates AS (
      SELECT latest.*, 2 * recency AS priority
      FROM exercise_keys key, LATERAL ${selectLatest(isOwn, PERFORMANCES_PER_KEY)} latest
      UNION ALL
      SELECT latest.*, 2 * recency + 1
      FROM day_keys key, LATERAL ${selectLatest(isOwnOnDay, sql`key.row_count`)} latest
      UNION ALL
      SELECT performance.*, recency, 2 * recency + 1
      FROM item_sessions session JOIN exercise_performances performance
        ON performance.workout_id = session.workout_id AND performance.exercise_id = session.exercise_id
      WHERE recency <= row_count
    )
    SELECT exercise_id, workout_id, split_day_id, started_at, performed_blocks AS blocks,
      block_plans AS plans
    FROM (
      SELECT *, sum(byte_count + coalesce(octet_length(block_plans::text), 0)) OVER (
        ORDER BY priority, started_at DESC, workout_id DESC, exercise_id
      ) AS total_byte_count
      FROM (
        SELECT DISTINCT ON (workout_id, exercise_id) * FROM candidates
        ORDER BY workout_id, exercise_id, priority
      ) distinct_candidates
    ) performances
    WHERE total_byte_count <= ${MAX_PERFORMANCE_BYTES}
    ORDER BY priority, started_at DESC, workout_id DESC, exercise_id
    LIMIT ${MAX_PERFORMANCES}
  `.execute(database);
  return rows.map(({ plans, ...row }) => ({
    ...row,
    startedAt: row.startedAt.getTime(),
    ...(plans && { plans }),
  }));
}
