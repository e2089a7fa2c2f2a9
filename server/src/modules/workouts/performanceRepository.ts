import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { PerformanceRow } from './rows';

/** Binds one JSON parameter, because an import's thousands of bound values are slow to compile. */
export async function insertPerformances(
  database: Database,
  rows: readonly PerformanceRow[],
): Promise<void> {
  await sql`
    INSERT INTO exercise_performances (workout_id, exercise_id, user_id, started_at, split_day_id,
      best_e1rm_kg, best_weight_kg, best_weight_reps, best_reps, performed_blocks, block_plans)
    SELECT "workoutId", "exerciseId", "userId", "startedAt", "splitDayId", "bestE1rmKg",
      "bestWeightKg", "bestWeightReps", "bestReps", "performedBlocks"::jsonb, "blockPlans"::jsonb
    FROM json_to_recordset(${JSON.stringify(rows)}) AS performance("workoutId" uuid,
      "exerciseId" text, "userId" uuid, "startedAt" timestamptz, "splitDayId" uuid,
      "bestE1rmKg" float8, "bestWeightKg" float8, "bestWeightReps" integer, "bestReps" integer,
      "performedBlocks" text, "blockPlans" text)
  `.execute(database);
}
