import {
  MAX_CATCH_UP_CHANGES,
  type ChatBootstrap,
  type Message,
  type MessagePage,
  type Thread,
  type ThreadChanges,
  type ThreadSettings,
  type ThreadSettingsChanges,
} from '@rackmates/core/models/messages';
import type { User } from '@rackmates/core/models/users';
import type { Database } from '../../infrastructure/database/database';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import * as readRepository from './readRepository';
import { requireThreadAccess } from './threadAccess';
import * as threadRepository from './threadRepository';

/** A direct thread past this count is fetched when it is opened or receives a message. */
const MAX_BOOTSTRAP_THREADS = 60;
const MAX_SENDER_MESSAGES = 20;

export interface ThreadOperations {
  getThread: (userId: string, threadId: string) => Promise<Thread>;
  listMessages: (userId: string, threadId: string, before?: number) => Promise<MessagePage>;
  listChanges: (userId: string, threadId: string, after: number) => Promise<ThreadChanges>;
  /** Ignores blocks, so that a blocked user's message can still be reported. */
  listSenderMessages: (userId: string, senderId: string) => Promise<Message[]>;
  updateThreadSettings: (
    userId: string,
    threadId: string,
    changes: ThreadSettingsChanges,
  ) => Promise<ThreadSettings>;
  getBootstrap: (database: Database, user: User) => Promise<ChatBootstrap>;
}

export function createThreadOperations({
  database,
  realtime,
}: Pick<Infrastructure, 'database' | 'realtime'>): ThreadOperations {
  async function getThread(userId: string, threadId: string): Promise<Thread> {
    const thread = await readRepository.findThread(database, userId, threadId);
    return requireThreadAccess(thread, threadId);
  }

  return {
    getThread,

    async listMessages(userId, threadId, before) {
      const page = await readRepository.findMessagePage(database, userId, threadId, before);
      return requireThreadAccess(page, threadId);
    },

    async listChanges(userId, threadId, after) {
      // Read before the messages, so that they include every change up to it.
      const lastSequence = requireThreadAccess(
        await threadRepository.findLastSequence(database, threadId, userId),
        threadId,
      );
      if (lastSequence - after > MAX_CATCH_UP_CHANGES) {
        return { type: 'reload', thread: await getThread(userId, threadId) };
      }
      const messages = await readRepository.listMessagesChangedAfter(database, threadId, after);
      return { type: 'changes', messages, lastSequence };
    },

    listSenderMessages: (userId, senderId) =>
      readRepository.listSenderMessages(database, userId, senderId, MAX_SENDER_MESSAGES),

    async updateThreadSettings(userId, threadId, changes) {
      const settings = requireThreadAccess(
        await threadRepository.updateThreadSettings(database, threadId, userId, changes),
        threadId,
      );
      realtime.emitEvent([userId], 'thread:settings', { ...settings, threadId });
      return settings;
    },

    getBootstrap: async (snapshot, user) => ({
      threads: await readRepository.listThreads(snapshot, user.id, MAX_BOOTSTRAP_THREADS),
    }),
  };
}
