import { userInfo } from 'node:os';
import { createDatabase, createPool } from '@rackmates/server/infrastructure/database/database';
import { migrateDatabase } from '@rackmates/server/infrastructure/database/migrate';
import { createLogger } from '@rackmates/server/infrastructure/logger';
import pg from 'pg';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const DEFAULT_DEV_DATABASE_NAME = 'rackmates_dev';
const CONNECTION_TIMEOUT_MS = 30_000;
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function exitWithDatabaseHint(problem: string): never {
  console.error(`${problem}; set DATABASE_URL to a server and a role that may create databases.`);
  process.exit(1);
}

function getConfiguredUrl(): URL {
  const text =
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text))
    exitWithDatabaseHint('Expected a URL of the form postgres://user:password@host:port');
  return new URL(text);
}

export function getDevDatabaseName(): string {
  const name = decodeURIComponent(getConfiguredUrl().pathname.slice(1));
  return name === '' || name === MAINTENANCE_DATABASE_NAME ? DEFAULT_DEV_DATABASE_NAME : name;
}

/** Returns the address of the database `name` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = getConfiguredUrl();
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    exitWithDatabaseHint(`Cannot connect to PostgreSQL at ${getConfiguredUrl().host} (${reason})`);
  });
  try {
    return await client.query(text, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE)
      exitWithDatabaseHint(`PostgreSQL refused a statement (${error.message})`);
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount) return;
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

/** Creates the database when it is missing, migrates it, and returns its address. */
export async function prepareDatabase(name: string): Promise<string> {
  await createDatabaseIfMissing(name);
  const pool = createPool(getDatabaseUrl(name), 1, createLogger('silent'));
  await migrateDatabase(createDatabase(pool)).finally(() => pool.end());
  return getDatabaseUrl(name);
}
