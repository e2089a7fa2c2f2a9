import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

export async function assignThread(
  database: Database,
  mediaIds: readonly string[],
  threadId: string,
): Promise<void> {
  await database
    .updateTable('media')
    .set({ threadId })
    .where('id', '=', matchAnyValue(mediaIds))
    .execute();
}

export async function isThreadMember(
  database: Database,
  threadId: string,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('threadMembers')
    .select('userId')
    .where((builder) => builder.and({ threadId, userId }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteThreadMedia(
  database: Database,
  threadIds: readonly string[],
  maxCount: number,
): Promise<string[]> {
  const mediaIds = database
    .selectFrom('media')
    .select('id')
    .where('threadId', '=', matchAnyValue(threadIds));
  const rows = await database
    .deleteFrom('media')
    .where('id', 'in', mediaIds.limit(maxCount))
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
