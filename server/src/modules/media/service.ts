import {
  mediaRoutes,
  mediaSizeSchema,
  type Media,
  type MediaSize,
} from '@rackmates/core/models/media';
import { idSchema } from '@rackmates/core/models/primitives';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { runInBatches } from '../../infrastructure/database/batches';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';
import { findCrewPictureAccess } from './crewPictureAccess';
import { encodeImageSizes } from './imageEncoding';
import { assertPhotoQuota } from './quota';
import * as repository from './repository';
import { createThreadMediaOperations, type ThreadMediaOperations } from './threadMedia';
import { isThreadMember } from './threadMediaRepository';

/** How long an upload is kept while nothing refers to it. */
const UNATTACHED_MEDIA_TTL_MS = DAY_MS;
/** Bounds the disk space of one account. The app uploads the images of one card or message at a time. */
const MAX_UNATTACHED_MEDIA_PER_USER = 20;
const CLEANUP_BATCH_SIZE = 5000;
/** Leaves most connections to an object store for other users' requests. */
const MAX_CONCURRENT_DELETIONS = 8;

export interface MediaService extends ThreadMediaOperations {
  /** The content of an id never changes: a repeated upload keeps the first image. */
  uploadMedia: (userId: string, mediaId: string, content: Buffer) => Promise<Media>;
  /** Crew-mates can read an image only while a card refers to it. */
  readMedia: (viewerId: string, mediaId: string, size: MediaSize) => Promise<Buffer>;
  /** Attaches the upload `nextId` to a card and deletes the image `previousId` that it replaces. */
  replaceMedia: (
    transaction: Transaction,
    userId: string,
    previousId: string | null,
    nextId: string | null,
  ) => Promise<void>;
  /** Keeps the upload `mediaId` as an image that only its owner reads. */
  attachPrivateMedia: (transaction: Transaction, userId: string, mediaId: string) => Promise<void>;
  /** Returns the number of deleted images. */
  deleteUserMedia: (transaction: Transaction, userId: string, maxCount: number) => Promise<number>;
  deleteUnreferencedMedia: () => Promise<void>;
}

interface MediaDependencies extends Pick<
  Infrastructure,
  'clock' | 'config' | 'database' | 'logger' | 'mediaStorage' | 'runTransaction'
> {
  memberships: MembershipsService;
  users: UsersService;
}

const getFileName = (mediaId: string, size: MediaSize): string => `${mediaId}.${size}.jpg`;
const getMediaId = (fileName: string): string => fileName.slice(0, fileName.indexOf('.'));
const isMediaFile = (fileName: string): boolean => idSchema.safeParse(getMediaId(fileName)).success;

/** The first two hexadecimal digits of the ids that are scanned in this hour. */
function getScanPrefix(now: number): string {
  return (Math.floor(now / HOUR_MS) % 256).toString(16).padStart(2, '0');
}

function buildMediaResponse(id: string): Media {
  const url = mediaRoutes.getMedia.path.replace(':mediaId', id);
  return { id, url, thumbnailUrl: `${url}?size=thumbnail` };
}

export function createMediaService(dependencies: MediaDependencies): MediaService {
  const { clock, config, database, logger, mediaStorage, memberships, runTransaction, users } =
    dependencies;

  async function deleteFiles(mediaIds: readonly string[]): Promise<void> {
    const fileNames = mediaIds.flatMap((mediaId) =>
      mediaSizeSchema.options.map((size) => getFileName(mediaId, size)),
    );
    while (fileNames.length > 0) {
      await Promise.all(fileNames.splice(0, MAX_CONCURRENT_DELETIONS).map(mediaStorage.deleteFile));
    }
  }

  async function storeFiles(mediaId: string, images: Record<MediaSize, Buffer>): Promise<void> {
    await Promise.all(
      mediaSizeSchema.options.map((size) =>
        mediaStorage.writeFile(getFileName(mediaId, size), images[size]),
      ),
    );
    // The account may have been deleted while the files were written.
    if (!(await repository.markMediaStored(database, mediaId))) await deleteFiles([mediaId]);
  }

  async function deleteOrphanFiles(fileNames: readonly string[]): Promise<void> {
    const existingIds = new Set(
      await repository.listExistingIds(database, fileNames.map(getMediaId)),
    );
    const orphanFileNames = fileNames.filter((fileName) => !existingIds.has(getMediaId(fileName)));
    for (const fileName of orphanFileNames) {
      await mediaStorage
        .deleteFile(fileName)
        .catch((error: unknown) => logger.error({ err: error }, 'deleting an orphan file failed'));
    }
  }

  return {
    ...createThreadMediaOperations(runTransaction, deleteFiles),

    async uploadMedia(userId, mediaId, content) {
      const images = await encodeImageSizes(content);
      const media = await runTransaction(async (transaction) => {
        await users.lockUser(transaction, userId);
        const evictedIds = await repository.deleteOlderUnattachedMedia(
          transaction.database,
          userId,
          mediaId,
          MAX_UNATTACHED_MEDIA_PER_USER - 1,
        );
        transaction.runAfterCommit(() => deleteFiles(evictedIds));
        const uploadedAt = new Date(clock.now());
        const byteCount = images.full.length + images.thumbnail.length;
        const row = await repository.upsertMedia(transaction.database, {
          id: mediaId,
          userId,
          uploadedAt,
          byteCount,
        });
        await assertPhotoQuota(transaction.database, userId, config.maxPhotoStorageBytes);
        return row;
      });
      if (!media) throw createNotFoundError('mediaId', mediaId);
      if (!media.isStored) await storeFiles(mediaId, images);
      return buildMediaResponse(mediaId);
    },

    async readMedia(viewerId, mediaId, size) {
      const media = await repository.findMedia(database, mediaId);
      if (media?.isPrivate && media.userId !== viewerId)
        throw createNotFoundError('mediaId', mediaId);
      const isReadable =
        media?.isStored &&
        (media.isAttached || media.userId === viewerId) &&
        (media.threadId && media.userId !== viewerId
          ? await isThreadMember(database, media.threadId, viewerId)
          : ((await findCrewPictureAccess(database, viewerId, mediaId)) ??
            (await memberships.isSelfOrCrewMate(database, viewerId, media.userId))));
      if (!isReadable) throw createNotFoundError('mediaId', mediaId);
      return mediaStorage.readFile(getFileName(mediaId, size)).catch(async (error: unknown) => {
        // The image may have been deleted since its row was read.
        throw (await repository.findMedia(database, mediaId))
          ? error
          : createNotFoundError('mediaId', mediaId);
      });
    },

    async replaceMedia(transaction, userId, previousId, nextId) {
      if (previousId === nextId) return;
      if (nextId && !(await repository.markMediaAttached(transaction.database, userId, nextId))) {
        throw createNotFoundError('mediaId', nextId);
      }
      if (!previousId) return;
      await repository.deleteMedia(transaction.database, previousId);
      transaction.runAfterCommit(() => deleteFiles([previousId]));
    },

    async attachPrivateMedia(transaction, userId, mediaId) {
      if (!(await repository.markMediaAttached(transaction.database, userId, mediaId))) {
        throw createNotFoundError('mediaId', mediaId);
      }
      await repository.markMediaPrivate(transaction.database, mediaId);
    },

    async deleteUserMedia(transaction, userId, maxCount) {
      const mediaIds = await repository.deleteUserMedia(transaction.database, userId, maxCount);
      transaction.runAfterCommit(() => deleteFiles(mediaIds));
      return mediaIds.length;
    },

    async deleteUnreferencedMedia() {
      const uploadedBefore = new Date(clock.now() - UNATTACHED_MEDIA_TTL_MS);
      await runInBatches(runTransaction, async ({ database: connection, runAfterCommit }) => {
        const mediaIds = await repository.deleteUnattachedMedia(
          connection,
          uploadedBefore,
          CLEANUP_BATCH_SIZE,
        );
        runAfterCommit(() => deleteFiles(mediaIds));
        return mediaIds.length;
      });
      // The scan finds the files that a failure after a commit left behind.
      const batch: string[] = [];
      for await (const fileName of mediaStorage.scanFileNames(getScanPrefix(clock.now()))) {
        if (isMediaFile(fileName)) batch.push(fileName);
        if (batch.length === CLEANUP_BATCH_SIZE) await deleteOrphanFiles(batch.splice(0));
      }
      if (batch.length > 0) await deleteOrphanFiles(batch);
    },
  };
}
