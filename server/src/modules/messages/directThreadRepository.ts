import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

function selectDirectThreadIds(database: Database, userId: string) {
  return database
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadMembers.threadId')
    .select('threadMembers.threadId')
    .where('threadMembers.userId', '=', userId)
    .where('threads.crewId', 'is', null);
}

export async function listDirectThreadIds(database: Database, userId: string): Promise<string[]> {
  const rows = await selectDirectThreadIds(database, userId).execute();
  return rows.map(({ threadId }) => threadId);
}

/** Returns the removed peers. The user's own `thread_members` rows remain, and mark the threads for deletion. */
export async function closeDirectThreads(
  database: Database,
  userId: string,
): Promise<{ threadId: string; userId: string }[]> {
  const threads = await database
    .updateTable('threads')
    .set({ memberIds: [] })
    .where('id', 'in', selectDirectThreadIds(database, userId))
    // Of two peers who are deleted at once, only the first closes the thread.
    .where((builder) => builder(builder.val(userId), '=', builder.fn.any('memberIds')))
    .returning('id')
    .execute();
  return database
    .deleteFrom('threadMembers')
    .where('threadId', '=', matchAnyValue(threads.map(({ id }) => id)))
    .where('userId', '<>', userId)
    .returning(['threadId', 'userId'])
    .execute();
}

export async function deleteDirectMessages(
  database: Database,
  userId: string,
  maxCount: number,
): Promise<number> {
  const messageIds = database
    .selectFrom('messages')
    .select('id')
    .where('threadId', 'in', selectDirectThreadIds(database, userId))
    .limit(maxCount);
  const { numDeletedRows } = await database
    .deleteFrom('messages')
    .where('id', 'in', messageIds)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export async function deleteDirectThreads(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('threads')
    .where('id', 'in', selectDirectThreadIds(database, userId))
    .execute();
}
