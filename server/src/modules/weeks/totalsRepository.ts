import type { WeekRecap } from '@rackmates/core/models/weeks';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

export type WeekTotals = Pick<WeekRecap, 'workoutCount' | 'volumeKg' | 'recordCount'>;
type CrewTotals = WeekTotals & { crewId: string };

/**
 * Sums the open week's counted workouts of the members who joined before its end. A record is one
 * exercise of one workout that beat an earlier best.
 */
export async function listOpenWeekTotals(
  database: Database,
  crewIds: readonly string[],
): Promise<CrewTotals[]> {
  const { rows } = await sql<CrewTotals>`
    SELECT crew_id, sum(workout_count)::integer AS workout_count,
      coalesce(sum(volume_kg), 0)::float8 AS volume_kg,
      coalesce(sum(record_count), 0)::integer AS record_count
    FROM crew_goals JOIN memberships USING (crew_id), LATERAL (
      SELECT count(*) AS workout_count, sum(volume_kg) AS volume_kg, sum((
        SELECT count(DISTINCT exercise_id) FROM personal_records
        WHERE workout_id = workouts.id AND previous_value IS NOT NULL
      )) AS record_count
      FROM workouts
      WHERE workouts.user_id = memberships.user_id AND is_counted AND week_start = open_week_start
    ) member_totals
    WHERE crew_id = ANY(${crewIds}) AND first_required_week_start <= open_week_start + 7
    GROUP BY crew_id
  `.execute(database);
  return rows;
}
