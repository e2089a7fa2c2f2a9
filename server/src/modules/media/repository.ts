import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import type { Media } from '../../infrastructure/database/schema';

type MediaRow = Selectable<Media>;

const listIds = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export function findMedia(database: Database, mediaId: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirst();
}

/** Inserts the row or renews its upload time. Returns nothing when the id is another user's. */
export function upsertMedia(
  database: Database,
  {
    id,
    userId,
    uploadedAt,
    byteCount,
  }: Pick<MediaRow, 'id' | 'userId' | 'uploadedAt' | 'byteCount'>,
): Promise<MediaRow | undefined> {
  return database
    .insertInto('media')
    .values({ id, userId, uploadedAt, byteCount })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ uploadedAt }).where('media.userId', '=', userId),
    )
    .returningAll()
    .executeTakeFirst();
}

/** Returns whether the row still exists. */
export async function markMediaStored(database: Database, mediaId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('media')
    .set({ isStored: true })
    .where('id', '=', mediaId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns whether the user has such an upload that no card refers to yet. */
export async function markMediaAttached(
  database: Database,
  userId: string,
  mediaId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('media')
    .set({ isAttached: true })
    .where((builder) => builder.and({ id: mediaId, userId, isStored: true, isAttached: false }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function markMediaPrivate(database: Database, mediaId: string): Promise<void> {
  await database.updateTable('media').set({ isPrivate: true }).where('id', '=', mediaId).execute();
}

export function listExistingIds(
  database: Database,
  mediaIds: readonly string[],
): Promise<string[]> {
  return database
    .selectFrom('media')
    .select('id')
    .where('id', '=', matchAnyValue(mediaIds))
    .execute()
    .then(listIds);
}

export async function deleteMedia(database: Database, mediaId: string): Promise<void> {
  await database.deleteFrom('media').where('id', '=', mediaId).execute();
}

export function deleteUserMedia(
  database: Database,
  userId: string,
  maxCount: number,
): Promise<string[]> {
  const ownIds = database.selectFrom('media').select('id').where('userId', '=', userId);
  return database
    .deleteFrom('media')
    .where('id', 'in', ownIds.limit(maxCount))
    .returning('id')
    .execute()
    .then(listIds);
}

export function deleteUnattachedMedia(
  database: Database,
  uploadedBefore: Date,
  maxCount: number,
): Promise<string[]> {
  const expiredIds = database
    .selectFrom('media')
    .select('id')
    .where((builder) => builder.not(builder.ref('isAttached')))
    .where('uploadedAt', '<', uploadedBefore)
    .forUpdate();
  return database
    .deleteFrom('media')
    .where('id', 'in', expiredIds.limit(maxCount))
    .returning('id')
    .execute()
    .then(listIds);
}

/** Keeps `mediaId` and the user's `keptCount` newest other uploads that no card refers to. */
export function deleteOlderUnattachedMedia(
  database: Database,
  userId: string,
  mediaId: string,
  keptCount: number,
): Promise<string[]> {
  const unattachedMedia = database
    .selectFrom('media')
    .select('id')
    .where((builder) => builder.and({ userId, isAttached: false }))
    .where('id', '<>', mediaId);
  return database
    .deleteFrom('media')
    .where('id', 'in', unattachedMedia.orderBy('uploadedAt', 'desc').offset(keptCount))
    .returning('id')
    .execute()
    .then(listIds);
}
