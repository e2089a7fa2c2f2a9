import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type MessagePage, type NewerPage } from '@rackmates/core/models/messages';
import type { ApiClient } from '../apiClient';
import type { ChatStore, ThreadExcerpt } from './chatState';
import { refreshQuotes } from './messageReferences';
import type { ThreadCache } from './threadCache';
import type { ThreadSync } from './threadSync';
import { mergeMessages, prependPage } from './threadUpdates';

/** Shows any position of a thread without loading the messages between it and the newest page. */
export interface ThreadExcerpts {
  loadExcerpt: (threadId: string, sequence: number) => Promise<void>;
  extendExcerpt: (threadId: string, direction: 'older' | 'newer') => Promise<void>;
  closeExcerpt: (threadId: string) => void;
}

interface ThreadExcerptDependencies {
  apiClient: Pick<ApiClient, 'callRoute'>;
  cache: ThreadCache;
  store: ChatStore;
  threadSync: ThreadSync;
}

export function createThreadExcerpts({
  apiClient,
  cache,
  store,
  threadSync,
}: ThreadExcerptDependencies): ThreadExcerpts {
  const getExcerpt = (threadId: string): ThreadExcerpt | undefined =>
    store.getState().excerptsByThreadId[threadId];
  const fetchOlderPage = (threadId: string, before: number): Promise<MessagePage> =>
    apiClient.callRoute(messageRoutes.listMessages, { params: { threadId }, query: { before } });
  const fetchNewerPage = (threadId: string, after: number): Promise<NewerPage> =>
    apiClient.callRoute(messageRoutes.listNewerMessages, {
      params: { threadId },
      query: { after },
    });

  function setExcerpt(threadId: string, excerpt: ThreadExcerpt | undefined): void {
    if (excerpt === getExcerpt(threadId)) return;
    store.setState(({ excerptsByThreadId }) => ({
      excerptsByThreadId: { ...excerptsByThreadId, [threadId]: excerpt },
    }));
  }

  const closeExcerpt = (threadId: string): void => setExcerpt(threadId, undefined);

  /** An excerpt that reaches the thread's loaded pages becomes part of them. */
  function saveExcerpt(
    threadId: string,
    { lastSequence, ...excerpt }: ThreadExcerpt & { lastSequence: number },
  ): void {
    const thread = cache.getThread(threadId);
    if (!thread?.olderCursor || !cache.isThreadOpen(threadId)) return closeExcerpt(threadId);
    const isJoined = (excerpt.newerCursor ?? Infinity) >= thread.olderCursor;
    const joinedRange = isJoined
      ? {
          messages: excerpt.messages,
          olderCursor: excerpt.olderCursor && Math.min(excerpt.olderCursor, thread.olderCursor),
        }
      : { messages: [], olderCursor: thread.olderCursor };
    // Either way the thread rewinds, so that the changes made while the page was in flight arrive again.
    cache.saveThread(prependPage(thread, { ...joinedRange, lastSequence }));
    setExcerpt(threadId, isJoined ? undefined : excerpt);
    if (lastSequence !== thread.lastSequence) void threadSync.catchUpThread(threadId);
  }

  threadSync.onSnapshot(closeExcerpt);
  threadSync.onChanges((changes) => {
    const threadId = changes[0]?.threadId ?? '';
    const excerpt = getExcerpt(threadId);
    if (!excerpt) return;
    const { olderCursor, newerCursor } = excerpt;
    const messages = mergeMessages(excerpt.messages, changes).filter(
      ({ sequence }) => sequence >= (olderCursor ?? 0) && sequence <= (newerCursor ?? Infinity),
    );
    setExcerpt(threadId, { ...excerpt, messages: refreshQuotes(messages, changes) });
  });

  return {
    closeExcerpt,

    async loadExcerpt(threadId, sequence) {
      const [olderPage, newerPage] = await Promise.all([
        fetchOlderPage(threadId, sequence + 1),
        fetchNewerPage(threadId, sequence),
      ]);
      saveExcerpt(threadId, {
        ...olderPage,
        ...newerPage,
        messages: [...olderPage.messages, ...newerPage.messages],
        lastSequence: Math.min(olderPage.lastSequence, newerPage.lastSequence),
      });
    },

    async extendExcerpt(threadId, direction) {
      const cursorName = `${direction}Cursor` as const;
      const cursor = getExcerpt(threadId)?.[cursorName];
      if (!cursor) return;
      const page = await (direction === 'older' ? fetchOlderPage : fetchNewerPage)(
        threadId,
        cursor,
      );
      const excerpt = getExcerpt(threadId);
      if (excerpt?.[cursorName] !== cursor) return;
      saveExcerpt(threadId, {
        ...excerpt,
        ...page,
        messages: mergeMessages(excerpt.messages, page.messages),
      });
    },
  };
}
