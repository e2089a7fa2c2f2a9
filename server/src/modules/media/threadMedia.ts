import { runInBatches } from '../../infrastructure/database/batches';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import { deleteMedia, markMediaAttached } from './repository';
import { assignThread, deleteThreadMedia } from './threadMediaRepository';

const ERASURE_BATCH_SIZE = 50;

/** The photos of messages. */
export interface ThreadMediaOperations {
  /** Rejects with `not_found` unless each id is an upload of the user that nothing refers to. */
  attachMessageMedia: (
    transaction: Transaction,
    userId: string,
    threadId: string,
    mediaIds: readonly string[],
  ) => Promise<void>;
  deleteMessageMedia: (transaction: Transaction, mediaIds: readonly string[]) => Promise<void>;
  eraseThreadMedia: (threadIds: readonly string[]) => Promise<void>;
}

export function createThreadMediaOperations(
  runTransaction: Infrastructure['runTransaction'],
  deleteFiles: (mediaIds: readonly string[]) => Promise<void>,
): ThreadMediaOperations {
  return {
    async attachMessageMedia({ database }, userId, threadId, mediaIds) {
      for (const mediaId of mediaIds) {
        if (!(await markMediaAttached(database, userId, mediaId))) {
          throw createNotFoundError('mediaId', mediaId);
        }
      }
      await assignThread(database, mediaIds, threadId);
    },

    async deleteMessageMedia({ database, runAfterCommit }, mediaIds) {
      for (const mediaId of mediaIds) await deleteMedia(database, mediaId);
      runAfterCommit(() => deleteFiles(mediaIds));
    },

    async eraseThreadMedia(threadIds) {
      await runInBatches(runTransaction, async ({ database, runAfterCommit }) => {
        const mediaIds = await deleteThreadMedia(database, threadIds, ERASURE_BATCH_SIZE);
        runAfterCommit(() => deleteFiles(mediaIds));
        return mediaIds.length;
      });
    },
  };
}
