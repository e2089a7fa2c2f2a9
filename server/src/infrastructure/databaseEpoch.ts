import { ApiError } from '@rackmates/core/models/errors';
import { sql } from 'kysely';
import type { Database } from './database/database';
import type { AuthenticateToken } from './http/session';
import type { Infrastructure } from './infrastructure';

/** Returns an id that changes whenever the database may have lost committed writes, as in a restore. */
export async function readDatabaseEpoch(database: Database): Promise<string> {
  const key = sql`SELECT id, oid FROM database_instance, pg_database WHERE datname = current_database()`;
  const row = await database
    .selectFrom('databaseEpochs')
    .select('epoch')
    .where(sql<boolean>`(instance_id, database_oid) = (${key})`)
    .executeTakeFirst();
  if (row) return row.epoch;
  await sql`INSERT INTO database_epochs ${key} ON CONFLICT DO NOTHING`.execute(database);
  return readDatabaseEpoch(database);
}

/** The result also rejects, with `database_restored`, when the client names another epoch. */
export function addEpochCheck(
  authenticateToken: AuthenticateToken,
  { database, pool }: Pick<Infrastructure, 'database' | 'pool'>,
): AuthenticateToken {
  let cachedEpoch: string | undefined;
  // The epoch cannot change while a connection stays open.
  const clearEpoch = (): void => void (cachedEpoch = undefined);
  pool.on('connect', clearEpoch).on('remove', clearEpoch);
  return async (token, clientEpoch) => {
    const session = await authenticateToken(token);
    if (!clientEpoch || clientEpoch === cachedEpoch) return session;
    cachedEpoch = await readDatabaseEpoch(database);
    if (clientEpoch === cachedEpoch) return session;
    throw new ApiError('database_restored', `The databaseEpoch is now ${cachedEpoch}`);
  };
}
