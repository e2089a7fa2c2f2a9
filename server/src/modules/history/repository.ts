import type { Page } from '@rackmates/core/models/pages';
import type {
  ActivityEntry,
  HistoryEntry,
  PartnerMonth,
  TopSetPoint,
} from '@rackmates/core/models/profiles';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { addDays } from '@rackmates/core/rules/calendar';
import {
  TREND_SAMPLING,
  type HistoryWorkout,
  type TrendFilter,
} from '@rackmates/core/rules/history';
import {
  estimateOneRepMax,
  MAX_EPLEY_REPS,
  type RecordType,
} from '@rackmates/core/rules/recordValues';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildTextArray } from '../../infrastructure/database/expressions';
import type { Workouts } from '../../infrastructure/database/schema';
import { buildCursorCondition, getWorkoutCursor, readBoundedPage } from '../pages';
import { PERFORMANCE_COLUMN_BY_RECORD_TYPE } from '../performanceColumns';

const PAGE_SIZE = 20;
const MAX_PARTNER_MONTHS = 2000;

const WORKOUT_COLUMNS = [
  'workouts.id',
  'workouts.name',
  'workouts.startedAt',
  'workouts.endedAt',
  'workouts.timeZone',
  'workouts.blocks',
  'workouts.byteCount',
] as const;

function parseHistoryWorkout(
  row: Pick<Selectable<Workouts>, keyof HistoryWorkout>,
): HistoryWorkout {
  return {
    ...row,
    startedAt: row.startedAt.getTime(),
    endedAt: row.endedAt?.getTime() ?? null,
    blocks: row.blocks as WorkoutBlock[],
  };
}

/** The bounds on `started_at` cover every time zone and let the history index serve the range. */
function buildDateCondition(fromDate: string, toDate: string): RawBuilder<boolean> {
  return sql`workouts.local_date BETWEEN ${fromDate} AND ${toDate} AND workouts.started_at
    BETWEEN ${new Date(addDays(fromDate, -1))} AND ${new Date(addDays(toDate, 2))}`;
}

interface HistoryFilter {
  cursor?: string;
  date?: string;
  isPostedOnly: boolean;
}

export async function listHistoryWorkouts(
  database: Database,
  userId: string,
  { cursor, date, isPostedOnly }: HistoryFilter,
): Promise<Page<HistoryWorkout & Pick<HistoryEntry, 'card'>>> {
  let query = database
    .selectFrom('workouts')
    .leftJoin('cards', (join) =>
      join.onRef('cards.id', '=', 'workouts.id').on('cards.status', '=', 'posted'),
    )
    .select([...WORKOUT_COLUMNS, 'cards.caption', 'cards.selfieMediaId'])
    .where('workouts.userId', '=', userId)
    .where('workouts.status', '=', 'finished')
    .where(buildCursorCondition('workouts.startedAt', 'workouts.id', cursor))
    .orderBy('workouts.startedAt', 'desc')
    .orderBy('workouts.id', 'desc');
  if (date) query = query.where(buildDateCondition(date, date));
  if (isPostedOnly) {
    query = query.where('workouts.importId', 'is', null).where('cards.id', 'is not', null);
  }
  const page = await readBoundedPage(database, query, PAGE_SIZE, getWorkoutCursor);
  const items = page.items.map(({ caption, selfieMediaId, ...row }) => ({
    ...parseHistoryWorkout(row),
    card: caption === null ? null : { caption, selfieMediaId },
  }));
  return { ...page, items };
}

export async function listExerciseWorkouts(
  database: Database,
  userId: string,
  exerciseId: string,
  cursor: string | undefined,
): Promise<Page<HistoryWorkout>> {
  const query = database
    .selectFrom('exercisePerformances as performance')
    .innerJoin('workouts', 'workouts.id', 'performance.workoutId')
    .select(WORKOUT_COLUMNS)
    .where('performance.userId', '=', userId)
    .where('performance.exerciseId', '=', exerciseId)
    .where(buildCursorCondition('performance.startedAt', 'performance.workoutId', cursor))
    .orderBy('performance.startedAt', 'desc')
    .orderBy('performance.workoutId', 'desc');
  const page = await readBoundedPage(database, query, PAGE_SIZE, getWorkoutCursor);
  return { ...page, items: page.items.map(parseHistoryWorkout) };
}

export async function listActivity(
  database: Database,
  userId: string,
  { fromDate, toDate }: { fromDate: string; toDate: string },
): Promise<ActivityEntry[]> {
  const rows = await database
    .selectFrom('workouts')
    .select(['id as workoutId', 'startedAt', 'localDate as date', 'volumeKg'])
    .where('userId', '=', userId)
    .where('status', '=', 'finished')
    .where(buildDateCondition(fromDate, toDate))
    .execute();
  return rows.map((row) => ({ ...row, startedAt: row.startedAt.getTime() }));
}

/** The `plottedMax` of `SessionMetrics`. */
const PLOTTED_MAX = sql`CASE WHEN best_weight_reps > ${sql.lit(MAX_EPLEY_REPS)}
  THEN best_weight_kg * ${sql.lit(estimateOneRepMax(1, MAX_EPLEY_REPS))} ELSE best_e1rm_kg END`;

/** Reads the points that `TREND_SAMPLING` describes. A workout can occur twice. */
export async function sampleTrendPoints(
  database: Database,
  userId: string,
  { exerciseIds, since }: TrendFilter,
  metric: RecordType | 'plottedMax',
): Promise<TopSetPoint[]> {
  const { latestCount, bucketCount, samplesPerBucket } = TREND_SAMPLING;
  const value =
    metric === 'plottedMax' ? PLOTTED_MAX : sql.ref(PERFORMANCE_COLUMN_BY_RECORD_TYPE[metric]);
  const selectPoints = sql`
    SELECT workout_id, started_at, best_weight_kg AS weight, best_weight_reps AS weight_reps,
      ${value} AS value
    FROM exercise_performances
    WHERE user_id = ${userId} AND exercise_id = span.id AND ${value} IS NOT NULL`;
  const selectPeriodTimes = sql`
    SELECT started_at FROM exercise_performances
    WHERE user_id = ${userId} AND exercise_id = exercise.id AND started_at >= ${new Date(since)}`;
  const { rows } = await sql<Omit<TopSetPoint, 'startedAt'> & { startedAt: Date }>`
    WITH span AS MATERIALIZED (
      SELECT exercise.id, first_at, make_interval(
        secs => floor(extract(epoch FROM last_at - first_at) / ${sql.lit(bucketCount)}) + 1) AS width
      FROM unnest(${buildTextArray(exerciseIds)}) AS exercise(id),
        LATERAL (${selectPeriodTimes} ORDER BY started_at LIMIT 1) AS first(first_at),
        LATERAL (${selectPeriodTimes} ORDER BY started_at DESC LIMIT 1) AS last(last_at)
    )
    SELECT latest.* FROM span, LATERAL (
      ${selectPoints} AND started_at >= first_at ORDER BY started_at DESC LIMIT ${sql.lit(latestCount)}
    ) AS latest
    UNION ALL
    SELECT best.* FROM span, generate_series(1, ${sql.lit(bucketCount)}) AS bucket, LATERAL (
      SELECT * FROM (
        ${selectPoints}
          AND started_at >= first_at + width * (bucket - 1) AND started_at < first_at + width * bucket
        ORDER BY started_at DESC LIMIT ${sql.lit(samplesPerBucket)}
      ) AS sample ORDER BY value DESC, started_at DESC LIMIT 1
    ) AS best
  `.execute(database);
  return rows.map((row) => ({ ...row, startedAt: row.startedAt.getTime() }));
}

/** A partner's workout counts while it is still active, so that the first to finish sees it too. */
export async function listPartnerMonths(
  database: Database,
  userId: string,
  crewMateIds: readonly string[],
): Promise<PartnerMonth[]> {
  const userIds = sql`${[userId, ...crewMateIds]}::uuid[]`;
  const { rows } = await sql<PartnerMonth>`
    WITH joined AS (
      SELECT joined_workout_id AS group_id, id, user_id, status, local_date FROM workouts
      WHERE user_id = ANY(${userIds}) AND joined_workout_id IS NOT NULL
    ), members AS (
      SELECT * FROM joined
      UNION ALL
      SELECT id, id, user_id, status, local_date FROM workouts
      WHERE id = ANY(ARRAY(SELECT DISTINCT group_id FROM joined))
    ), partners AS (
      SELECT DISTINCT group_id, user_id FROM members
      WHERE user_id = ANY(${userIds}) AND user_id <> ${userId} AND status <> 'discarded'
    )
    SELECT to_char(own.local_date, 'YYYY-MM') || '-01' AS start_date, partners.user_id,
      count(DISTINCT own.id)::integer AS workout_count
    FROM members own JOIN partners USING (group_id)
    WHERE own.user_id = ${userId} AND own.status = 'finished'
    GROUP BY 1, 2 ORDER BY 1 DESC, 2 LIMIT ${MAX_PARTNER_MONTHS}
  `.execute(database);
  return rows;
}
