import {
  MESSAGE_PAGE_SIZE,
  SEARCH_PAGE_SIZE,
  type Discussion,
  type Message,
  type NewerPage,
  type SearchPage,
} from '@rackmates/core/models/messages';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { listCardMessages, listMessagesAfter, listReplies } from './conversationRepository';
import { listMatchingMessages } from './searchRepository';
import { requireThreadAccess } from './threadAccess';
import { findLastSequence } from './threadRepository';

/** Reads of messages at any position of a thread. */
export interface MessageQueries {
  listNewerMessages: (userId: string, threadId: string, after: number) => Promise<NewerPage>;
  /** Leaves out the messages of the users whom `userId` has blocked. */
  searchMessages: (
    userId: string,
    threadId: string,
    query: { text: string; cursor?: string },
  ) => Promise<SearchPage>;
  listCardDiscussions: (userId: string, cardId: string) => Promise<Discussion[]>;
}

/** `messages` has one element more than `pageSize` when another page follows. */
function findNextCursor(messages: readonly Message[], pageSize: number): number | undefined {
  return messages.length > pageSize ? messages[pageSize - 1]?.sequence : undefined;
}

export function createMessageQueries({
  database,
}: Pick<Infrastructure, 'database'>): MessageQueries {
  async function getLastSequence(userId: string, threadId: string): Promise<number> {
    return requireThreadAccess(await findLastSequence(database, threadId, userId), threadId);
  }

  return {
    async listNewerMessages(userId, threadId, after) {
      const lastSequence = await getLastSequence(userId, threadId);
      const messages = await listMessagesAfter(database, threadId, after, MESSAGE_PAGE_SIZE + 1);
      return {
        messages: messages.slice(0, MESSAGE_PAGE_SIZE),
        newerCursor: findNextCursor(messages, MESSAGE_PAGE_SIZE) ?? null,
        lastSequence,
      };
    },

    async searchMessages(viewerId, threadId, { text, cursor }) {
      const lastSequence = await getLastSequence(viewerId, threadId);
      const before = cursor === undefined ? lastSequence + 1 : Number(cursor);
      const search = { viewerId, threadId, text, before, maxCount: SEARCH_PAGE_SIZE + 1 };
      const messages = await listMatchingMessages(database, search);
      return {
        items: messages.slice(0, SEARCH_PAGE_SIZE),
        nextCursor: findNextCursor(messages, SEARCH_PAGE_SIZE)?.toString() ?? null,
      };
    },

    async listCardDiscussions(userId, cardId) {
      const discussions: Discussion[] = [];
      for (const message of await listCardMessages(database, userId, cardId)) {
        discussions.push({ message, replies: await listReplies(database, message.id) });
      }
      return discussions;
    },
  };
}
