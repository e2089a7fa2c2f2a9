import { ApiError } from '@rackmates/core/models/errors';
import type { Database } from '../../infrastructure/database/database';

/** Call it under the user's lock, after writing the row of a new image. */
export async function assertPhotoQuota(
  database: Database,
  userId: string,
  maxBytes: number,
): Promise<void> {
  const { byteCount } = await database
    .selectFrom('media')
    .select((builder) => builder.fn.sum<number>('byteCount').as('byteCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (byteCount > maxBytes) {
    throw new ApiError('photo_storage_full', `A user's images can take at most ${maxBytes} bytes`);
  }
}
