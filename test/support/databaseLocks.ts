import type { Pool } from 'pg';
import { onTestFinished } from 'vitest';

/** Returns the number of statements in the pool's database that are waiting for a lock. */
export async function countBlockedQueries(pool: Pool): Promise<number> {
  const { rows } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}

/** Locks a row in a transaction of its own, until the returned function is called or the test ends. */
export async function lockRow(pool: Pool, table: string, id: string): Promise<() => Promise<void>> {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query(`SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
  let rollback: Promise<void> | undefined;
  const releaseLock = (): Promise<void> =>
    (rollback ??= client.query('ROLLBACK').then(() => client.release()));
  onTestFinished(releaseLock);
  return releaseLock;
}
