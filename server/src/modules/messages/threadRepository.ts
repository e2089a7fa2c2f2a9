import { ApiError } from '@rackmates/core/models/errors';
import type { ThreadSettings, ThreadSettingsChanges } from '@rackmates/core/models/messages';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';

export interface LockedThread {
  id: string;
  memberIds: string[];
  lastSequence: number;
}

/** Locks in id order. Threads are the last locks of a transaction, after the user and the crews. */
export const lockThreads = precompileQuery<[threadIds: readonly string[]], LockedThread>(
  (database, threadIds) =>
    database
      .selectFrom('threads')
      .select(['id', 'memberIds', 'lastSequence'])
      .where('id', '=', matchAnyValue(threadIds))
      .orderBy('id')
      .forNoKeyUpdate(),
);

function findMemberThread(
  database: Database,
  threadId: string,
  userId: string,
): Promise<Omit<LockedThread, 'id'> | undefined> {
  return database
    .selectFrom('threads')
    .select(['lastSequence', 'memberIds'])
    .where('id', '=', threadId)
    .where((builder) => builder(builder.val(userId), '=', builder.fn.any('memberIds')))
    .executeTakeFirst();
}

/** Returns `undefined` unless the user is a member of the thread. */
export async function findLastSequence(
  database: Database,
  threadId: string,
  userId: string,
): Promise<number | undefined> {
  return (await findMemberThread(database, threadId, userId))?.lastSequence;
}

/** Returns `undefined` unless the user is a member of the thread. */
export async function findMemberIds(
  database: Database,
  threadId: string,
  userId: string,
): Promise<string[] | undefined> {
  return (await findMemberThread(database, threadId, userId))?.memberIds;
}

/** Creates the thread if it is missing. Earlier messages count as read for the new members. */
export async function addThreadMembers(
  database: Database,
  thread: { id: string; crewId: string | null },
  userIds: readonly string[],
): Promise<void> {
  const { lastSequence } = await database
    .insertInto('threads')
    .values({ ...thread, memberIds: [...userIds] })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({
          memberIds: sql`ARRAY(SELECT DISTINCT unnest(threads.member_ids || excluded.member_ids))`,
        })
        .where('threads.isDeleted', '=', false),
    )
    .returning('lastSequence')
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', `threadId ${thread.id} is being deleted`),
    );
  await database
    .insertInto('threadMembers')
    .values(
      userIds.map((userId) => ({ threadId: thread.id, userId, lastReadSequence: lastSequence })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeThreadMember(
  database: Database,
  threadId: string,
  userId: string,
): Promise<void> {
  await database
    .updateTable('threads')
    .set({ memberIds: sql`array_remove(member_ids, ${userId})` })
    .where('id', '=', threadId)
    .execute();
  await database
    .deleteFrom('threadMembers')
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .execute();
}

/** The read marker only advances, and never past the end of the thread. */
export function updateThreadSettings(
  database: Database,
  threadId: string,
  userId: string,
  { lastReadSequence = 0, isMuted }: ThreadSettingsChanges,
): Promise<ThreadSettings | undefined> {
  return database
    .updateTable('threadMembers')
    .from('threads')
    .set({
      isMuted,
      settingsRevision: sql`settings_revision + 1`,
      lastReadSequence: sql`greatest(last_read_sequence, least(${lastReadSequence}, last_sequence))`,
    })
    .whereRef('threads.id', '=', 'threadMembers.threadId')
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .returning(['lastReadSequence', 'isMuted', 'settingsRevision'])
    .executeTakeFirst();
}

export async function markThreadDeleted(database: Database, threadId: string): Promise<void> {
  await database
    .updateTable('threads')
    .set({ crewId: null, isDeleted: true })
    .where('id', '=', threadId)
    .execute();
}

function selectDeletedThreads(database: Database) {
  return database
    .selectFrom('threads')
    .select('id')
    .where((builder) => builder.ref('isDeleted'));
}

export function listDeletedThreads(database: Database): Promise<{ id: string }[]> {
  return selectDeletedThreads(database).execute();
}

/** Deletes messages of a thread that is marked as deleted, and then the thread. Returns their number. */
export async function eraseThreadBatch(
  database: Database,
  threadId: string,
  maxCount: number,
): Promise<number> {
  const thread = await selectDeletedThreads(database)
    .where('id', '=', threadId)
    .forUpdate()
    .executeTakeFirst();
  if (!thread) return 0;
  const messageIds = database.selectFrom('messages').select('id').where('threadId', '=', threadId);
  const { numDeletedRows } = await database
    .deleteFrom('messages')
    .where('id', 'in', messageIds.limit(maxCount))
    .executeTakeFirst();
  if (numDeletedRows < maxCount)
    await database.deleteFrom('threads').where('id', '=', threadId).execute();
  return Number(numDeletedRows);
}
