import { Kysely, type PostgresPool } from 'kysely';
import pg from 'pg';
import { DATABASE_TIMEOUTS, type DatabaseTimeouts } from '../config';
import type { Logger } from '../logger';
import { createCamelCaseResultPlugin, SnakeCaseDialect } from './dialect';
import {
  createPreparingConnector,
  isOutdatedStatement,
  type ReserveConnection,
  type RunStatement,
} from './preparedStatements';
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
    pipeline: true,
    types,
  });
  // Without both listeners, a terminated connection exits the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

interface StatementClient {
  query: RunStatement;
  release: (shouldDestroy?: boolean) => void;
}

const PLUGINS = [createCamelCaseResultPlugin()];
const connectorsByDatabase = new WeakMap<Database, ReserveConnection>();

function createKysely(connect: () => Promise<StatementClient>, end: () => Promise<void>): Database {
  // The other overload of `query` takes a cursor, with which this dialect is not configured.
  const pool = { connect, end, options: {} } as unknown as PostgresPool;
  return new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool }), plugins: PLUGINS });
}

export function createDatabase(pool: pg.Pool): Database {
  const connect = createPreparingConnector(pool);
  const database = createKysely(
    async () => {
      const { runStatement, release } = await connect();
      return {
        async query(text, values) {
          try {
            return await runStatement(text, values);
          } catch (error) {
            if (!isOutdatedStatement(error)) throw error;
            return runStatement(text, values);
          }
        },
        release,
      };
    },
    () => pool.end(),
  );
  connectorsByDatabase.set(database, connect);
  return database;
}

export function reserveConnection(database: Database): ReturnType<ReserveConnection> {
  const connect = connectorsByDatabase.get(database);
  if (!connect) throw new Error('database must be a pool, received an open connection');
  return connect();
}

/** Returns a `Database` that passes each statement to `runStatement`, without waiting for earlier ones. */
export async function createConnectionDatabase(runStatement: RunStatement): Promise<Database> {
  const client: StatementClient = { query: runStatement, release: () => undefined };
  const database = createKysely(
    () => Promise.resolve(client),
    () => Promise.resolve(),
  );
  // Kysely initializes on first use, during which a later statement could overtake the first.
  await database.connection().execute(() => Promise.resolve());
  return database;
}
