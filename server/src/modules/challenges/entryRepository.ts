import { EXERCISE_IDS_BY_MAIN_LIFT } from '@rackmates/core/catalog/mainLifts';
import { BASELINE_PERIOD_MS } from '@rackmates/core/rules/challengeScores';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

/** Selects the entry of each of these users in each of these challenges. */
interface EntrySelection {
  challengeIds: readonly string[];
  userIds: readonly string[];
}

/** The variants that count toward a lift's rank also count toward its gain. */
const VARIANT_IDS_BY_EXERCISE_ID = JSON.stringify(
  Object.fromEntries(Object.values(EXERCISE_IDS_BY_MAIN_LIFT).map((ids) => [ids[0], ids])),
);

const COUNTED_WORKOUTS = sql`
  SELECT 0 AS baseline, count(*) AS current
  FROM workouts workout
  WHERE workout.user_id = entry.user_id AND workout.status = 'finished' AND workout.is_counted
    AND workout.started_at >= challenge.starts_at AND workout.started_at < challenge.ends_at`;

/** Imported workouts feed the baseline, but no value inside the window. A workout has one row per variant. */
const LIFT_VALUES = sql`
  SELECT
    coalesce(
      max(e1rm_kg) FILTER (WHERE started_at < challenge.starts_at),
      (array_agg(e1rm_kg ORDER BY started_at, workout_id, e1rm_kg DESC) FILTER (WHERE is_scoring))[1],
      0
    ) AS baseline,
    coalesce(max(e1rm_kg) FILTER (WHERE is_scoring), 0) AS current
  FROM (
    SELECT performance.workout_id, performance.started_at, performance.best_e1rm_kg AS e1rm_kg,
      performance.started_at >= challenge.starts_at
        AND (SELECT import_id IS NULL FROM workouts WHERE id = performance.workout_id) AS is_scoring
    FROM exercise_performances performance
    WHERE performance.user_id = entry.user_id AND performance.best_e1rm_kg IS NOT NULL
      AND performance.exercise_id = ANY(ARRAY(
        SELECT jsonb_array_elements_text(${VARIANT_IDS_BY_EXERCISE_ID}::jsonb -> challenge.exercise_id)
      ))
      AND performance.started_at >= challenge.starts_at - ${BASELINE_PERIOD_MS} * interval '1 millisecond'
      AND performance.started_at < challenge.ends_at
  ) performances`;

/** Recomputes the entries from their users' workouts. */
export async function scoreEntries(
  database: Database,
  { challengeIds, userIds }: EntrySelection,
): Promise<void> {
  await sql`
    UPDATE challenge_entries entry
    SET (baseline, current) = (
      SELECT * FROM (${COUNTED_WORKOUTS}) counts WHERE challenge.type <> 'lift_gain'
      UNION ALL
      SELECT * FROM (${LIFT_VALUES}) lifts WHERE challenge.type = 'lift_gain'
    )
    FROM challenges challenge
    WHERE challenge.id = entry.challenge_id
      AND entry.challenge_id = ANY(${challengeIds}) AND entry.user_id = ANY(${userIds})
  `.execute(database);
}

export async function insertScoredEntries(
  database: Database,
  selection: EntrySelection,
): Promise<void> {
  const { challengeIds, userIds } = selection;
  await database
    .insertInto('challengeEntries')
    .values(
      challengeIds.flatMap((challengeId) => userIds.map((userId) => ({ challengeId, userId }))),
    )
    .execute();
  await scoreEntries(database, selection);
}

export async function deleteEntries(
  database: Database,
  { challengeIds, userIds }: EntrySelection,
): Promise<void> {
  await database
    .deleteFrom('challengeEntries')
    .where('challengeId', 'in', challengeIds)
    .where('userId', 'in', userIds)
    .execute();
}

export async function listParticipationCrewIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('challengeEntries')
    .innerJoin('challenges', 'challenges.id', 'challengeEntries.challengeId')
    .select('challenges.crewId')
    .distinct()
    .where('challengeEntries.userId', '=', userId)
    .execute();
  return rows.map(({ crewId }) => crewId);
}

/** Removes the user's id from every challenge and entry, and returns the challenges they took part in. */
export async function anonymizeUser(database: Database, userId: string): Promise<string[]> {
  await database
    .updateTable('challenges')
    .set({ creatorId: null })
    .where('creatorId', '=', userId)
    .execute();
  await database
    .updateTable('challenges')
    .set({ opponentId: null })
    .where('opponentId', '=', userId)
    .execute();
  const rows = await database
    .updateTable('challengeEntries')
    .set({ userId: null })
    .where('userId', '=', userId)
    .returning('challengeId')
    .execute();
  return rows.map(({ challengeId }) => challengeId);
}
