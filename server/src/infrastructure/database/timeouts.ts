import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './database';

const LOCK_NOT_AVAILABLE = '55P03';
const QUERY_CANCELED = '57014';
/** pg-pool gives this error no code. */
const POOL_TIMEOUT_MESSAGE = 'timeout exceeded when trying to connect';

/** Whether a statement ran too long, or waited too long for a lock or a connection. */
export function isDatabaseTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError
    ? error.code === LOCK_NOT_AVAILABLE || error.code === QUERY_CANCELED
    : error instanceof Error && error.message === POOL_TIMEOUT_MESSAGE;
}

/** Lasts until `transaction` ends. For a cascade that must succeed and that no other user waits for. */
export async function disableStatementTimeout(transaction: Database): Promise<void> {
  await sql`SET LOCAL statement_timeout = 0`.execute(transaction);
}

export function runWithoutTimeouts<Result>(
  database: Database,
  work: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    await sql`SET lock_timeout = 0; SET statement_timeout = 0`.execute(connection);
    try {
      return await work(connection);
    } finally {
      await sql`RESET lock_timeout; RESET statement_timeout`.execute(connection);
    }
  });
}
