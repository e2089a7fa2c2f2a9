import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Message, type Thread } from '@rackmates/core/models/messages';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { ApiClient } from '../apiClient';
import { isNotFoundError } from '../requestErrors';
import { createRetryingTask, type GetRetryDelayMs, type RetryingTask } from '../retryingTask';
import type { ThreadCache } from './threadCache';
import {
  applyChanges,
  applyMessage,
  applySnapshot,
  applySnapshotSummary,
  prependPage,
  type IsCountedSender,
} from './threadUpdates';

/** Keeps the device's threads equal to the server's. */
export interface ThreadSync {
  /** Fetches what the device lacks of a thread, with retries. Resolves after the first attempt. */
  catchUpThread: (threadId: string) => Promise<void>;
  /** Takes a message from an event or a response, and catches up when it follows a gap. */
  receiveMessage: (message: Message) => void;
  /** Takes the threads of a bootstrap. Resolves after the catch-ups that they call for. */
  receiveThreads: (snapshots: readonly Thread[]) => Promise<void>;
  loadOlderMessages: (threadId: string) => Promise<void>;
  /** Reports changed messages of one thread, also those that precede its loaded pages. */
  onChanges: Subscribe<readonly Message[]>;
  /** Reports the id of a thread that was replaced by its newest page, whose changes are then unknown. */
  onSnapshot: Subscribe<string>;
  stopSync: () => void;
}

interface ThreadSyncDependencies {
  apiClient: Pick<ApiClient, 'callRoute'>;
  cache: ThreadCache;
  isCountedSender: IsCountedSender;
  getRetryDelayMs: GetRetryDelayMs;
}

export function createThreadSync(dependencies: ThreadSyncDependencies): ThreadSync {
  const { apiClient, cache, isCountedSender, getRetryDelayMs } = dependencies;
  const catchUpTasks = new Map<string, RetryingTask>();
  /** A bootstrap that was in flight when the user lost one of these threads must not restore it. */
  const inaccessibleThreadIds = new Set<string>();
  const changeEvents = createEmitter<readonly Message[]>();
  const snapshotEvents = createEmitter<string>();
  let isStopped = false;

  function saveSnapshot(snapshot: Thread): void {
    const thread = cache.getThread(snapshot.id);
    cache.saveThread(replaceEqualDeep(thread, applySnapshot(thread, snapshot, isCountedSender)));
    snapshotEvents.emit(snapshot.id);
  }

  async function fetchChanges(threadId: string): Promise<void> {
    const params = { threadId };
    const after = cache.getThread(threadId)?.lastSequence;
    if (after === undefined) {
      return saveSnapshot(await apiClient.callRoute(messageRoutes.getThread, { params }));
    }
    const changes = await apiClient.callRoute(messageRoutes.listChanges, {
      params,
      query: { after },
    });
    if (changes.type === 'reload') return saveSnapshot(changes.thread);
    // An older page that rewound the thread during this request has queued its own catch-up.
    cache.updateThread(threadId, (thread) =>
      thread.lastSequence < after ? thread : applyChanges(thread, changes, isCountedSender),
    );
    changeEvents.emit(changes.messages);
  }

  async function fetchChangesOrRemove(threadId: string): Promise<void> {
    try {
      await fetchChanges(threadId);
      inaccessibleThreadIds.delete(threadId);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      inaccessibleThreadIds.add(threadId);
      cache.removeThread(threadId);
    }
  }

  async function catchUpThread(threadId: string): Promise<void> {
    if (isStopped) return;
    const task =
      catchUpTasks.get(threadId) ??
      createRetryingTask(() => fetchChangesOrRemove(threadId), getRetryDelayMs);
    catchUpTasks.set(threadId, task);
    await task.runNow();
  }

  async function catchUpToSequence(threadId: string, sequence: number): Promise<void> {
    if ((cache.getThread(threadId)?.lastSequence ?? -1) < sequence) await catchUpThread(threadId);
  }

  async function receiveThread(snapshot: Thread): Promise<void> {
    const thread = cache.getThread(snapshot.id);
    if (inaccessibleThreadIds.has(snapshot.id)) return catchUpThread(snapshot.id);
    if (!thread || !cache.isThreadOpen(thread.id)) return saveSnapshot(snapshot);
    // An open thread keeps its older pages, and with them its scroll position.
    cache.saveThread(applySnapshotSummary(thread, snapshot));
    return catchUpToSequence(thread.id, snapshot.lastSequence);
  }

  return {
    catchUpThread,
    onChanges: changeEvents.subscribe,
    onSnapshot: snapshotEvents.subscribe,

    receiveMessage(message) {
      const { threadId, revision } = message;
      cache.updateThread(threadId, (thread) => applyMessage(thread, message, isCountedSender));
      changeEvents.emit([message]);
      void catchUpToSequence(threadId, revision);
    },

    async receiveThreads(snapshots) {
      // An unlisted thread is either gone or newer than the bootstrap; the server tells which.
      const unlistedIds = cache
        .listThreadIds()
        .filter((threadId) => !snapshots.some(({ id }) => id === threadId));
      await Promise.all([...snapshots.map(receiveThread), ...unlistedIds.map(catchUpThread)]);
    },

    async loadOlderMessages(threadId) {
      const before = cache.getThread(threadId)?.olderCursor;
      if (!before) return;
      const input = { params: { threadId }, query: { before } };
      const page = await apiClient.callRoute(messageRoutes.listMessages, input);
      const thread = cache.getThread(threadId);
      if (thread?.olderCursor !== before) return;
      cache.saveThread(prependPage(thread, page));
      void catchUpToSequence(threadId, Math.max(thread.lastSequence, page.lastSequence));
    },

    stopSync() {
      isStopped = true;
      for (const task of catchUpTasks.values()) task.stopRuns();
    },
  };
}
