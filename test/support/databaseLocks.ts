import type { Pool } from 'pg';

/** Returns the number of statements in the pool's database that are waiting for a lock. */
export async function countBlockedQueries(pool: Pool): Promise<number> {
  const { rows } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}
