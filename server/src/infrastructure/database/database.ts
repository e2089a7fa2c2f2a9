import { Kysely } from 'kysely';
import pg from 'pg';
import { DATABASE_TIMEOUTS, type DatabaseTimeouts } from '../config';
import type { Logger } from '../logger';
import { createCamelCaseResultPlugin, SnakeCaseDialect } from './dialect';
import { createPreparingPool } from './preparedStatements';
import type { DB } from './schema';

/** A pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees the locks of a node that hangs or loses its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPool(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
  { lockTimeoutMs, statementTimeoutMs }: DatabaseTimeouts = DATABASE_TIMEOUTS,
): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default a date becomes process-local midnight, and bigint and numeric become strings.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: lockTimeoutMs,
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });
  // Without both listeners, a terminated connection exits the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool: createPreparingPool(pool) }),
    plugins: [createCamelCaseResultPlugin()],
  });
}
