import type { PersonalRecord } from '@rackmates/core/models/records';
import {
  MIN_RECENT_WORKOUTS,
  PERFORMANCES_PER_KEY,
  MAX_PERFORMANCES,
  type ExercisePerformance,
} from '@rackmates/core/models/training';
import { sql } from 'kysely';
import type { HistoryContext } from '../historyWriter';
import { parseRecord } from '../indexing/recordIndex';
import { ALL_EXERCISES, END_OF_TIME } from '../schema';

/** Returns the latest performances of each exercise, and of each exercise on each of `splitDayIds`. */
export async function listLatestPerformances(
  { database }: HistoryContext,
  splitDayIds: readonly string[],
): Promise<ExercisePerformance[]> {
  const latestFirst = sql`ORDER BY started_at DESC, workout_id DESC`;
  const { rows } = await sql<Omit<ExercisePerformance, 'blocks'> & { blocks: string }>`
    WITH RECURSIVE day_keys (day_id, id) AS (
      SELECT value, '' FROM json_each(${JSON.stringify(splitDayIds)})
      UNION ALL
      SELECT day_id, (
        SELECT min(exercise_id) FROM performances WHERE split_day_id = day_id AND exercise_id > id
      ) FROM day_keys WHERE id IS NOT NULL
    )
    SELECT exercise_id, workout_id, split_day_id, started_at, blocks FROM performances
    WHERE rowid IN (
      SELECT latest.rowid FROM exercises CROSS JOIN performances latest WHERE latest.rowid IN (
        SELECT rowid FROM performances WHERE exercise_id = id
        ${latestFirst} LIMIT ${PERFORMANCES_PER_KEY})
      UNION ALL
      SELECT latest.rowid FROM day_keys CROSS JOIN performances latest WHERE latest.rowid IN (
        SELECT rowid FROM performances WHERE split_day_id = day_id AND exercise_id = id
        ${latestFirst} LIMIT ${PERFORMANCES_PER_KEY})
    )
    ${latestFirst}, exercise_id LIMIT ${MAX_PERFORMANCES}
  `.execute(database);
  return rows.map((row) => ({
    ...row,
    blocks: JSON.parse(row.blocks) as ExercisePerformance['blocks'],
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
