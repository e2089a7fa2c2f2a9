import { MAIN_LIFT_EXERCISE_IDS } from '@rackmates/core/catalog/mainLifts';
import type { Rank } from '@rackmates/core/models/records';
import type { LiftRecord, RankStep } from '@rackmates/core/rules/rankProgression';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import { standingUntil } from './recordRepository';

const rankedExerciseIds = sql.join(MAIN_LIFT_EXERCISE_IDS.map((id) => sql.lit(id)));

/** Returns the ranks in the order of `MAIN_LIFTS`, which the `main_lift` enum repeats. */
export const listRanks: (database: Database, userId: string) => Promise<Rank[]> = precompileQuery(
  (database, userId) =>
    database
      .selectFrom('ranks')
      .select(['lift', 'tier', 'e1rmKg'])
      .where('userId', '=', userId)
      .orderBy('lift'),
);

export async function replaceRanks(
  database: Database,
  userId: string,
  ranks: readonly Rank[],
  updatedAt: Date,
): Promise<void> {
  await sql`
    WITH saved AS (
      INSERT INTO ranks (user_id, lift, tier, e1rm_kg, updated_at)
      SELECT ${userId}, lift, tier, "e1rmKg", ${updatedAt}
      FROM json_to_recordset(${JSON.stringify(ranks)}) AS rank(lift main_lift, tier integer, "e1rmKg" float8)
      ON CONFLICT (user_id, lift) DO UPDATE SET
        (tier, e1rm_kg, updated_at) = (excluded.tier, excluded.e1rm_kg, excluded.updated_at)
      RETURNING lift
    )
    DELETE FROM ranks WHERE user_id = ${userId} AND lift <> ALL(ARRAY(SELECT lift FROM saved))
  `.execute(database);
}

/** Returns the e1rm records of the ranked exercises that stand or were beaten from `since` on, oldest first. */
export async function listLiftRecords(
  database: Database,
  userId: string,
  since = 0,
): Promise<LiftRecord[]> {
  // The limit keeps the join a lookup by primary key, whatever the size of the table.
  const { rows } = await sql<LiftRecord>`
    SELECT workout_id, exercise_id, value AS e1rm_kg, round(date_part('epoch', ended_at) * 1000) AS ended_at
    FROM personal_records AS record,
      LATERAL (SELECT ended_at FROM workouts WHERE id = record.workout_id LIMIT 1) AS workout
    WHERE user_id = ${userId} AND exercise_id IN (${rankedExerciseIds}) AND type = 'e1rm'
      AND ${standingUntil} >= ${new Date(since)} AND ended_at IS NOT NULL
    ORDER BY achieved_at, workout_id
  `.execute(database);
  return rows;
}

export async function listRankSteps(
  database: Database,
  userId: string,
  since: number,
): Promise<RankStep[]> {
  const rows = await database
    .selectFrom('rankAnnouncements')
    .select(['refId', 'lift', 'tier', 'standard', 'isFromWorkout', 'reachedAt'])
    .where('userId', '=', userId)
    .where('reachedAt', '>=', new Date(since))
    .orderBy('reachedAt')
    .orderBy('lift')
    .execute();
  return rows.map((row) => ({ ...row, reachedAt: row.reachedAt.getTime() }));
}

/** Replaces the steps that were reached at or after `since`. */
export async function replaceRankSteps(
  database: Database,
  userId: string,
  since: number,
  steps: readonly RankStep[],
): Promise<void> {
  await database
    .deleteFrom('rankAnnouncements')
    .where('userId', '=', userId)
    .where('reachedAt', '>=', new Date(since))
    .execute();
  if (steps.length === 0) return;
  await database
    .insertInto('rankAnnouncements')
    .values(steps.map((step) => ({ ...step, userId, reachedAt: new Date(step.reachedAt) })))
    .execute();
}
