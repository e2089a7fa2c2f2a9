import { sql } from 'kysely';
import type { Database } from '../infrastructure/database/database';

/** Bodyweights and body measurements share one revision per user. Writers hold the user's lock. */
export async function getMeasurementRevision(database: Database, userId: string): Promise<number> {
  const { rows } = await sql<{ revision: number | null }>`
    SELECT greatest(
      (SELECT max(revision) FROM bodyweight_entries WHERE user_id = ${userId}),
      (SELECT max(revision) FROM body_measurements WHERE user_id = ${userId})
    ) AS revision`.execute(database);
  return rows[0]?.revision ?? 0;
}
