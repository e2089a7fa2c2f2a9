import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Message } from '@rackmates/core/models/messages';
import type { ApiClient } from '../apiClient';
import type { EntityCollection, Identified } from '../outbox/types';
import { isNotFoundError } from '../requestErrors';
import { createRetryingTask, type GetRetryDelayMs } from '../retryingTask';
import type { DraftAttachments } from './chatState';
import { refreshQuotes } from './messageReferences';
import type { ThreadCache } from './threadCache';
import type { ThreadSync } from './threadSync';

/** A queued message, or a draft, whose `id` stands for its `threadId`. */
type UnsentReply = Identified & DraftAttachments & { threadId?: string };

/** Keeps the quotes of drafts and queued replies equal to their originals. */
export interface QuoteSync {
  trackQuotes: <Reply extends UnsentReply>(collection: EntityCollection<Reply>) => void;
  stopSync: () => void;
}

interface QuoteSyncDependencies {
  apiClient: Pick<ApiClient, 'callRoute'>;
  cache: ThreadCache;
  threadSync: ThreadSync;
  getRetryDelayMs: GetRetryDelayMs;
}

export function createQuoteSync(dependencies: QuoteSyncDependencies): QuoteSync {
  const { apiClient, cache, threadSync, getRetryDelayMs } = dependencies;
  const stopCallbacks: (() => void)[] = [];

  /** Returns a page that holds the message at `sequence`, or nothing once the thread is inaccessible. */
  async function loadPage(threadId: string, sequence: number): Promise<readonly Message[]> {
    const thread = cache.getThread(threadId);
    if (thread && sequence >= (thread.olderCursor ?? 0)) return thread.messages;
    try {
      const input = { params: { threadId }, query: { before: sequence + 1 } };
      return (await apiClient.callRoute(messageRoutes.listMessages, input)).messages;
    } catch (error) {
      if (isNotFoundError(error)) return [];
      throw error;
    }
  }

  function trackQuotes<Reply extends UnsentReply>(collection: EntityCollection<Reply>): void {
    const staleReplies = new Set<Reply>();
    const listReplies = (): Reply[] =>
      Object.values(collection.getRecords()).map(({ entity }) => entity);
    const getThreadId = ({ id, threadId }: Reply): string => threadId ?? id;

    function applyOriginals(originals: readonly Message[]): void {
      const replies = listReplies();
      for (const [index, reply] of refreshQuotes(replies, originals).entries())
        if (reply !== replies[index]) collection.replaceEntity(reply);
    }

    const reloadTask = createRetryingTask(async () => {
      for (const reply of staleReplies) {
        if (reply.replyTo)
          applyOriginals(await loadPage(getThreadId(reply), reply.replyTo.sequence));
        staleReplies.delete(reply);
      }
    }, getRetryDelayMs);

    /** A snapshot does not tell which messages changed. */
    function reloadOriginals(threadId: string): void {
      for (const reply of listReplies())
        if (reply.replyTo && getThreadId(reply) === threadId) staleReplies.add(reply);
      if (staleReplies.size > 0) void reloadTask.runNow();
    }

    stopCallbacks.push(
      threadSync.onChanges(applyOriginals),
      threadSync.onSnapshot(reloadOriginals),
      reloadTask.stopRuns,
    );
  }

  return { trackQuotes, stopSync: () => stopCallbacks.forEach((stop) => stop()) };
}
