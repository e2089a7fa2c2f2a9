import type { PerformedSet } from '@rackmates/core/models/training';
import { TREND_SAMPLING } from '@rackmates/core/rules/history';
import { STRENGTH_WINDOW_MS } from '@rackmates/core/statistics/strength';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildTextArray } from '../../infrastructure/database/expressions';

/** More than 100 sets of one exercise in one workout. A larger session is left out. */
const MAX_SESSION_BYTE_COUNT = 32_000;

interface SampledSession {
  exerciseId: string;
  startedAt: Date;
  /** Read only for `includesGraph`. */
  isImported: boolean;
  e1rm: number | null;
  weight: number | null;
  reps: number | null;
  weightReps: number;
  /** Read only for `includesSets`. */
  performedBlocks: PerformedSet[][] | null;
}

export interface SessionFilter {
  exerciseIds: readonly string[];
  since: number;
  /** Adds the period's latest sessions, and the first of each bucket of `TREND_SAMPLING`. */
  includesGraph: boolean;
  /** For an exercise whose metrics are not the stored record values. */
  includesSets: boolean;
}

/** Skips through the index from one exercise to the next, so it reads one entry per exercise. */
export async function listLoggedExerciseIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    WITH RECURSIVE logged (id) AS (
      SELECT ''::text
      UNION ALL
      SELECT (
        SELECT exercise_id FROM exercise_performances
        WHERE user_id = ${userId} AND exercise_id > logged.id ORDER BY exercise_id LIMIT 1
      ) FROM logged WHERE id IS NOT NULL
    )
    SELECT id FROM logged WHERE id <> ''
  `.execute(database);
  return rows.map(({ id }) => id);
}

/**
 * Reads the sessions that `measureLift` needs, oldest first: those of the windows before the period,
 * at its start and at its end. Each range has a row limit, so the history's length does not matter.
 */
export async function sampleSessions(
  database: Database,
  userId: string,
  { exerciseIds, since, includesGraph, includesSets }: SessionFilter,
): Promise<SampledSession[]> {
  const { latestCount, bucketCount } = TREND_SAMPLING;
  const periodStart = sql`${new Date(since)}::timestamptz`;
  const window = sql`make_interval(secs => ${sql.lit(STRENGTH_WINDOW_MS / 1000)})`;
  const sessions = sql`exercise_performances WHERE user_id = ${userId} AND exercise_id = span.id`;
  const selectRange = (
    from: RawBuilder<unknown>,
    to: RawBuilder<unknown>,
    order: 'ASC' | 'DESC',
    limit = latestCount,
  ) => sql`LATERAL (
    SELECT started_at, workout_id, exercise_id, byte_count, performed_blocks,
      best_e1rm_kg, best_weight_kg, best_reps, best_weight_reps
    FROM ${sessions}
      AND started_at BETWEEN ${from} AND ${to}
    ORDER BY started_at ${sql.raw(order)} LIMIT ${sql.lit(limit)}
  ) AS session`;
  const selectPeriodTimes = sql`SELECT started_at FROM ${sessions} AND started_at >= ${periodStart}`;
  const lastAt = sql`last_at`;
  const latestFrom = includesGraph ? sql`first_at` : sql`last_at - ${window}`;
  const bucketStart = sql`first_at + (last_at - first_at) * bucket / ${sql.lit(bucketCount)}`;
  const isImported = includesGraph
    ? sql`(SELECT import_id IS NOT NULL FROM workouts WHERE id = workout_id)`
    : sql`false`;
  const { rows } = await sql<SampledSession>`
    WITH span AS MATERIALIZED (
      SELECT span.id, first_at, last_at FROM unnest(${buildTextArray(exerciseIds)}) AS span(id),
        LATERAL (${selectPeriodTimes} ORDER BY started_at LIMIT 1) AS first(first_at),
        LATERAL (${selectPeriodTimes} ORDER BY started_at DESC LIMIT 1) AS last(last_at)
    )
    SELECT DISTINCT ON (started_at, workout_id, exercise_id) exercise_id, started_at,
      best_e1rm_kg AS e1rm, best_weight_kg AS weight, best_reps AS reps, best_weight_reps AS weight_reps,
      ${includesSets ? sql`performed_blocks` : sql`NULL`} AS performed_blocks, ${isImported} AS is_imported
    FROM (
      SELECT session.* FROM span, ${selectRange(sql`${periodStart} - ${window}`, periodStart, 'DESC')}
      UNION ALL
      SELECT session.* FROM span, ${selectRange(sql`first_at`, sql`first_at + ${window}`, 'ASC')}
      UNION ALL
      SELECT session.* FROM span, ${selectRange(latestFrom, lastAt, 'DESC')}
      UNION ALL
      SELECT session.* FROM span, generate_series(1, ${sql.lit(includesGraph ? bucketCount : 0)}) AS bucket,
        ${selectRange(bucketStart, lastAt, 'ASC', 1)}
    ) AS sample
    WHERE byte_count <= ${MAX_SESSION_BYTE_COUNT}
    ORDER BY started_at, workout_id, exercise_id
  `.execute(database);
  return rows;
}
