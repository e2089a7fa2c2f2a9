import type { Page } from '@rackmates/core/models/pages';
import type { ExerciseSession, TopSetPoint } from '@rackmates/core/models/profiles';
import type { PersonalRecord } from '@rackmates/core/models/records';
import type { Workout } from '@rackmates/core/models/workouts';
import {
  buildExerciseSession,
  buildMetricGraph,
  TREND_SAMPLING,
  type MetricGraph,
  type TrendFilter,
} from '@rackmates/core/rules/history';
import {
  isLowerBetter,
  type Metric,
  type SessionMetrics,
} from '@rackmates/core/statistics/metrics';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { parseRecord } from '../indexing/recordIndex';
import { END_OF_TIME, type HistoryTables } from '../schema';
import { buildValueList } from '../statements';
import { buildPageClause, listWorkouts, readWorkoutPage } from './workoutPages';

export async function listExerciseSessions(
  context: HistoryContext,
  exerciseId: string,
  cursor?: string,
): Promise<Page<ExerciseSession>> {
  const { items, prs, nextCursor } = await readWorkoutPage(
    context,
    sql`SELECT workout_id, started_at FROM performances
      WHERE exercise_id = ${exerciseId} AND ${buildPageClause(cursor)}`,
  );
  return {
    items: items.map((workout) => buildExerciseSession(workout, exerciseId, prs)),
    nextCursor,
  };
}

interface RecentWorkoutFilter {
  exerciseId: string;
  splitDayId?: string;
  workoutCount: number;
}

/** Returns the latest workouts with a done set of the exercise, oldest first. */
export async function listRecentWorkouts(
  context: HistoryContext,
  { exerciseId, splitDayId, workoutCount }: RecentWorkoutFilter,
): Promise<Workout[]> {
  const rows = await context.database
    .selectFrom('performances')
    .select('workoutId')
    .where((builder) => builder.and({ exerciseId, splitDayId }))
    .orderBy('startedAt', 'desc')
    .orderBy('workoutId', 'desc')
    .limit(workoutCount)
    .execute();
  return listWorkouts(context, rows.map(({ workoutId }) => workoutId).reverse());
}

/** Returns the first workout with the heaviest set of each rep count, fewest reps first. */
export async function listRepMaxes(
  { database }: HistoryContext,
  exerciseId: string,
  endTime: number = END_OF_TIME,
): Promise<HistoryTables['repMaxes'][]> {
  const { rows } = await sql<HistoryTables['repMaxes']>`
    WITH RECURSIVE rep_counts (rep_count) AS (
      SELECT 0
      UNION ALL
      SELECT (SELECT min(reps) FROM rep_maxes WHERE exercise_id = ${exerciseId} AND reps > rep_count)
      FROM rep_counts WHERE rep_count IS NOT NULL
    )
    SELECT rep_maxes.* FROM rep_counts CROSS JOIN rep_maxes
    WHERE exercise_id = ${exerciseId} AND reps = rep_count AND workout_id = (
      SELECT workout_id FROM rep_maxes WHERE exercise_id = ${exerciseId} AND reps = rep_count
        AND started_at < ${endTime}
      ORDER BY weight_kg DESC, started_at LIMIT 1
    )
    ORDER BY rep_count
  `.execute(database);
  return rows;
}

type MetricFilter = Pick<TrendFilter, 'exerciseIds' | 'since'> & { type: Metric };

/** Reads the points that `TREND_SAMPLING` describes. A workout can occur twice. */
async function sampleTrend(
  { database }: HistoryContext,
  { exerciseIds, type, since }: MetricFilter,
  column: keyof SessionMetrics,
): Promise<{ points: TopSetPoint[]; records: PersonalRecord[] }> {
  const { latestCount, bucketCount, samplesPerBucket } = TREND_SAMPLING;
  const value = sql.ref(column);
  const bestFirst = isLowerBetter(type) ? sql`ASC` : sql`DESC`;
  const inRange = sql`performances WHERE exercise_id = exercise.value AND started_at >= ${since}`;
  const withValue = sql`performances WHERE exercise_id = span.id AND ${value} IS NOT NULL`;
  const { rows: points } = await sql<TopSetPoint>`
    WITH RECURSIVE bounds AS MATERIALIZED (
      SELECT exercise.value AS id, (SELECT min(started_at) FROM ${inRange}) AS first_at,
        (SELECT max(started_at) FROM ${inRange}) AS last_at
      FROM json_each(${JSON.stringify(exerciseIds)}) exercise
    ), span AS (
      SELECT id, first_at, ((last_at - first_at) / 1000 / ${sql.lit(bucketCount)} + 1) * 1000 AS width
      FROM bounds
    ), buckets (bucket) AS (
      SELECT 1 UNION ALL SELECT bucket + 1 FROM buckets WHERE bucket < ${bucketCount}
    )
    SELECT workout_id, started_at, weight, weight_reps, ${value} AS value
    FROM span CROSS JOIN performances
    WHERE performances.rowid IN (
      SELECT rowid FROM ${withValue} AND started_at >= first_at
      ORDER BY started_at DESC LIMIT ${latestCount}
    )
    UNION ALL
    SELECT workout_id, started_at, weight, weight_reps, ${value}
    FROM span CROSS JOIN buckets CROSS JOIN performances
    WHERE performances.rowid = (
      SELECT row_id FROM (
        SELECT rowid AS row_id, started_at, ${value} FROM ${withValue}
          AND started_at >= first_at + width * (bucket - 1) AND started_at < first_at + width * bucket
        ORDER BY started_at DESC LIMIT ${samplesPerBucket}
      ) ORDER BY ${value} ${bestFirst}, started_at DESC LIMIT 1
    )
  `.execute(database);
  const recordRows = await database
    .selectFrom('records')
    .select('record')
    .where('validUntil', '=', END_OF_TIME)
    .where('exerciseId', 'in', buildValueList(exerciseIds))
    .execute();
  return { points, records: recordRows.map(parseRecord) };
}

export async function getMetricGraph(
  context: HistoryContext,
  filter: MetricFilter,
): Promise<MetricGraph> {
  const column = filter.type === 'e1rm' ? 'plottedMax' : filter.type;
  const { points, records } = await sampleTrend(context, filter, column);
  return buildMetricGraph(points, records, filter);
}
