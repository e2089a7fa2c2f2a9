import type { PersonalRecord } from '@rackmates/core/models/records';
import type { ExercisePerformance } from '@rackmates/core/models/training';
import {
  MAX_PERFORMANCES,
  MAX_SCANNED_PERFORMANCES,
  MIN_RECENT_WORKOUTS,
  PERFORMANCES_PER_KEY,
} from '@rackmates/core/models/limits';
import type { HistoryDepth } from '@rackmates/core/rules/progression/itemSessions';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { parseRecord } from '../indexing/recordIndex';
import { ALL_EXERCISES, END_OF_TIME } from '../schema';

type PerformanceRow = Omit<ExercisePerformance, 'blocks' | 'plans'> & {
  blocks: string;
  plans: string | null;
};

/** Returns the latest performances of each exercise, and of each exercise on each day of `depths`. */
export async function listLatestPerformances(
  { database }: HistoryContext,
  depths: readonly HistoryDepth[],
): Promise<ExercisePerformance[]> {
  const latestFirst = sql`ORDER BY started_at DESC, workout_id DESC`;
  // SQLite's LIMIT cannot refer to a column, so each distinct depth has its own term.
  const dayTerms = [...new Set(depths.map(({ performanceCount }) => performanceCount))].map(
    (rowCount) => sql`UNION ALL
      SELECT latest.rowid FROM day_keys CROSS JOIN performances latest
      WHERE row_count = ${rowCount} AND latest.rowid IN (
        SELECT rowid FROM performances WHERE split_day_id = day_id AND exercise_id = id
        ${latestFirst} LIMIT ${rowCount})`,
  );
  const { rows } = await sql<PerformanceRow>`
    WITH RECURSIVE day_keys (day_id, row_count, id) AS (
      SELECT value ->> 'splitDayId', value ->> 'performanceCount', ''
      FROM json_each(${JSON.stringify(depths)})
      UNION ALL
      SELECT day_id, row_count, (
        SELECT min(exercise_id) FROM performances WHERE split_day_id = day_id AND exercise_id > id
      ) FROM day_keys WHERE id IS NOT NULL
    ), item_sessions (row_id, row_count, recency) AS (
      SELECT latest.rowid, day.value ->> 'performanceCount', row_number() OVER (
        PARTITION BY split_day_id, exercise_id, coalesce(plans -> block.key ->> 'itemId', block.key)
        ${latestFirst})
      FROM json_each(${JSON.stringify(depths)}) day
        CROSS JOIN json_each(day.value, '$.repeatedExerciseIds') exercise
        CROSS JOIN performances latest CROSS JOIN json_each(blocks) block
      WHERE block.value <> '[]' AND latest.rowid IN (
        SELECT rowid FROM performances
        WHERE split_day_id = day.value ->> 'splitDayId' AND exercise_id = exercise.value
        ${latestFirst} LIMIT ${MAX_SCANNED_PERFORMANCES})
    )
    SELECT exercise_id, workout_id, split_day_id, started_at, blocks, plans FROM performances
    WHERE rowid IN (
      SELECT latest.rowid FROM exercises CROSS JOIN performances latest WHERE latest.rowid IN (
        SELECT rowid FROM performances WHERE exercise_id = id
        ${latestFirst} LIMIT ${PERFORMANCES_PER_KEY})
      ${sql.join(dayTerms, sql` `)}
      UNION ALL SELECT row_id FROM item_sessions WHERE recency <= row_count
    )
    ${latestFirst}, exercise_id LIMIT ${MAX_PERFORMANCES}
  `.execute(database);
  return rows.map(({ plans, ...row }) => ({
    ...row,
    blocks: JSON.parse(row.blocks) as ExercisePerformance['blocks'],
    ...(plans && { plans: JSON.parse(plans) as ExercisePerformance['plans'] }),
  }));
}

/** Returns the current records, and those that stood before the recent workouts. */
export async function listRecentRecords({ database }: HistoryContext): Promise<PersonalRecord[]> {
  const recentSince = database
    .selectFrom('workouts')
    .select('startedAt')
    .orderBy('startedAt', 'desc')
    .limit(1)
    .offset(MIN_RECENT_WORKOUTS - 1);
  const since = sql<number>`coalesce(${recentSince}, 0)`;
  const rows = await database
    .selectFrom('records')
    .select('record')
    .where('validUntil', '>=', since)
    .where((builder) => builder('validUntil', '=', END_OF_TIME).or('startedAt', '<=', since))
    .execute();
  return rows.map(parseRecord);
}

export async function countWorkouts({ database }: HistoryContext): Promise<number> {
  const { count } = await database
    .selectFrom('totals')
    .select(sql<number>`total(workout_count)`.as('count'))
    .where((builder) => builder.and({ exerciseId: ALL_EXERCISES, period: 'year' }))
    .executeTakeFirstOrThrow();
  return count;
}
