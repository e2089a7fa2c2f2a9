import { runInBatches } from '../../infrastructure/database/batches';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { MediaService } from '../media/service';
import * as directThreadRepository from './directThreadRepository';
import { lockThreads } from './threadRepository';
import { anonymizeMessages, listMessagesInvolving } from './writeRepository';

/** A crew's chat waits while a batch holds its thread. */
const ANONYMIZATION_BATCH_SIZE = 250;
const DELETION_BATCH_SIZE = 2000;

export interface UserErasure {
  /** Ends both sides' access to the user's direct threads. */
  closeDirectThreads: (transaction: Transaction, userId: string) => Promise<void>;
  /** Empties the crew posts of a user who has left every thread, and deletes their reactions and direct threads. */
  eraseUserMessages: (userId: string) => Promise<void>;
}

export function createUserErasure({
  database,
  media,
  realtime,
  runTransaction,
}: Pick<Infrastructure, 'database' | 'realtime' | 'runTransaction'> & {
  media: MediaService;
}): UserErasure {
  /** Notifies each thread once, because its members reload it on every notification. */
  async function anonymizeCrewMessages(userId: string): Promise<void> {
    const memberIdsByThreadId = new Map<string, string[]>();
    try {
      await runInBatches(runTransaction, async ({ database: connection }) => {
        const messages = await listMessagesInvolving(connection, userId, ANONYMIZATION_BATCH_SIZE);
        if (messages.length === 0) return 0;
        const threadIds = [...new Set(messages.map(({ threadId }) => threadId))];
        for (const { id, memberIds } of await lockThreads(connection, threadIds)) {
          memberIdsByThreadId.set(id, memberIds);
        }
        // An original gets a new revision too, since it loses a reply.
        const messageIds = messages.flatMap(({ id, replyToId }) =>
          replyToId ? [id, replyToId] : id,
        );
        await anonymizeMessages(connection, userId, messageIds);
        return messages.length;
      });
    } finally {
      for (const [threadId, memberIds] of memberIdsByThreadId) {
        realtime.emitEvent(memberIds, 'thread:update', { threadId });
      }
    }
  }

  return {
    async closeDirectThreads(transaction, userId) {
      const peers = await directThreadRepository.closeDirectThreads(transaction.database, userId);
      for (const { userId: peerId, threadId } of peers) {
        transaction.emitEvent([peerId], 'thread:update', { threadId });
      }
    },

    async eraseUserMessages(userId) {
      await media.eraseThreadMedia(
        await directThreadRepository.listDirectThreadIds(database, userId),
      );
      await runInBatches(runTransaction, ({ database: connection }) =>
        directThreadRepository.deleteDirectMessages(connection, userId, DELETION_BATCH_SIZE),
      );
      await directThreadRepository.deleteDirectThreads(database, userId);
      await anonymizeCrewMessages(userId);
    },
  };
}
