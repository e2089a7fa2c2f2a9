import { threadSchema, type Thread } from '@rackmates/core/models/messages';
import type { Unsubscribe } from '../../utils/emitter';
import type { AccountStorage } from '../accountStorage';
import type { ChatStore } from './chatState';
import { trimToNewestPage } from './threadUpdates';

const THREAD_KEY_PREFIX = 'thread:';

/** The device's threads. Storage holds the newest page of each, and so does memory unless it is open. */
export interface ThreadCache {
  getThread: (threadId: string) => Thread | undefined;
  listThreadIds: () => string[];
  saveThread: (thread: Thread) => void;
  /** Does nothing when the device does not hold the thread. */
  updateThread: (threadId: string, getNextThread: (thread: Thread) => Thread) => void;
  removeThread: (threadId: string) => void;
  isThreadOpen: (threadId: string) => boolean;
  /** Keeps the thread's older pages in memory until the returned function is called. */
  openThread: (threadId: string) => Unsubscribe;
  /** Ignores all later writes, so that a late response cannot outlive its account. */
  closeCache: () => void;
}

function readThreads(storage: AccountStorage): Record<string, Thread> {
  const threads = storage
    .listKeys(THREAD_KEY_PREFIX)
    .flatMap((key) => storage.readValue(key, () => threadSchema) ?? []);
  return Object.fromEntries(threads.map((thread) => [thread.id, thread]));
}

export function createThreadCache(store: ChatStore, storage: AccountStorage): ThreadCache {
  const openThreadIds: string[] = [];
  let isClosed = false;
  store.setState({ threadsById: readThreads(storage) });

  const getThread = (threadId: string): Thread | undefined =>
    store.getState().threadsById[threadId];
  const isThreadOpen = (threadId: string): boolean => openThreadIds.includes(threadId);

  function saveThread(thread: Thread): void {
    if (isClosed || thread === getThread(thread.id)) return;
    const trimmedThread = trimToNewestPage(thread);
    void storage.writeValue(THREAD_KEY_PREFIX + thread.id, trimmedThread);
    store.setState(({ threadsById }) => ({
      threadsById: {
        ...threadsById,
        [thread.id]: isThreadOpen(thread.id) ? thread : trimmedThread,
      },
    }));
  }

  function updateThread(threadId: string, getNextThread: (thread: Thread) => Thread): void {
    const thread = getThread(threadId);
    if (thread) saveThread(getNextThread(thread));
  }

  return {
    getThread,
    listThreadIds: () => Object.keys(store.getState().threadsById),
    saveThread,
    updateThread,
    removeThread(threadId) {
      const { [threadId]: removedThread, ...threadsById } = store.getState().threadsById;
      if (isClosed || !removedThread) return;
      void storage.removeValue(THREAD_KEY_PREFIX + threadId);
      store.setState({ threadsById });
    },
    isThreadOpen,
    openThread(threadId) {
      openThreadIds.push(threadId);
      return () => {
        openThreadIds.splice(openThreadIds.indexOf(threadId), 1);
        if (!isThreadOpen(threadId)) updateThread(threadId, trimToNewestPage);
      };
    },
    closeCache() {
      isClosed = true;
    },
  };
}
