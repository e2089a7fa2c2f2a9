import type { SignedInDevice } from '@rackmates/core/models/auth';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { Sessions } from '../../infrastructure/database/schema';

const MAX_LISTED_DEVICES = 100;

const listIds = (rows: { id: string }[]): string[] => rows.map((row) => row.id);

export async function insertSession(
  database: Database,
  values: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(values).execute();
}

const listSessionRows = precompileQuery((database, tokenHash: string) =>
  database
    .selectFrom('sessions')
    .select(['id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash),
);

export async function findSession(
  database: Database,
  tokenHash: string,
): Promise<Pick<Selectable<Sessions>, 'id' | 'userId' | 'lastUsedAt'> | undefined> {
  return (await listSessionRows(database, tokenHash))[0];
}

export async function recordSessionUse(
  database: Database,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
}

export async function listDevices(
  database: Database,
  { userId, sessionId }: { userId: string; sessionId: string },
  idleCutoff: Date,
): Promise<SignedInDevice[]> {
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'deviceId', 'deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .where('lastUsedAt', '>', idleCutoff)
    .orderBy((builder) => builder('id', '=', sessionId), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_LISTED_DEVICES)
    .execute();
  return rows.map((row) => ({
    id: row.deviceId,
    name: row.deviceName,
    signedInAt: row.createdAt.getTime(),
    lastUsedAt: row.lastUsedAt.getTime(),
    isCurrent: row.id === sessionId,
  }));
}

/** This function and those below return the ids of the sessions that they affect. */
export function anonymizeUserSessions(database: Database, userId: string): Promise<string[]> {
  return database
    .updateTable('sessions')
    .set({ userId: null, deviceName: null })
    .where('userId', '=', userId)
    .returning('id')
    .execute()
    .then(listIds);
}

export function deleteSession(
  database: Database,
  key: { id: string } | { userId: string; deviceId: string },
): Promise<string[]> {
  return database
    .deleteFrom('sessions')
    .where((builder) => builder.and(key))
    .returning('id')
    .execute()
    .then(listIds);
}

export function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId: string | null,
): Promise<string[]> {
  return database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute()
    .then(listIds);
}

/** The sessions of deleted accounts stay, so that a device erases its data however late it connects. */
export function deleteIdleSessions(database: Database, idleCutoff: Date): Promise<string[]> {
  return database
    .deleteFrom('sessions')
    .where('userId', 'is not', null)
    .where('lastUsedAt', '<=', idleCutoff)
    .returning('id')
    .execute()
    .then(listIds);
}
