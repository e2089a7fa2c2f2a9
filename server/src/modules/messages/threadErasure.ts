import { runInBatches } from '../../infrastructure/database/batches';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { MediaService } from '../media/service';
import * as repository from './threadRepository';

const DELETION_BATCH_SIZE = 2000;

export interface ThreadErasure {
  /** Call it before deleting the crew. The messages are erased after the commit, which frees its locks. */
  deleteCrewThread: (transaction: Transaction, crewId: string) => Promise<void>;
  /** Completes each erasure that a failure or a restart interrupted. */
  eraseDeletedThreads: () => Promise<void>;
}

export function createThreadErasure({
  database,
  media,
  runTransaction,
}: Pick<Infrastructure, 'database' | 'runTransaction'> & { media: MediaService }): ThreadErasure {
  async function eraseThread(threadId: string): Promise<void> {
    await media.eraseThreadMedia([threadId]);
    await runInBatches(runTransaction, (transaction) =>
      repository.eraseThreadBatch(transaction.database, threadId, DELETION_BATCH_SIZE),
    );
  }

  return {
    async deleteCrewThread(transaction, crewId) {
      await repository.markThreadDeleted(transaction.database, crewId);
      transaction.runAfterCommit(() => eraseThread(crewId));
    },
    async eraseDeletedThreads() {
      for (const { id } of await repository.listDeletedThreads(database)) await eraseThread(id);
    },
  };
}
