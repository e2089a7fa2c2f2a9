import type { Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Sessions } from '../../infrastructure/database/schema';
import type { Session } from '../../infrastructure/http/session';

export async function insertSession(
  database: Database,
  values: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(values).execute();
}

export function findSession(database: Database, tokenHash: string): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}
