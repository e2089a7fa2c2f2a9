import type { Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Sessions } from '../../infrastructure/database/schema';

export async function insertSession(
  database: Database,
  values: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(values).execute();
}

export function findSession(
  database: Database,
  tokenHash: string,
): Promise<Pick<Sessions, 'id' | 'userId'> | undefined> {
  return database
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function detachUserSessions(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .updateTable('sessions')
    .set({ userId: null })
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function deleteSession(database: Database, sessionId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId: string | null,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}
