import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import type { ChatBootstrap, ThreadSettings } from '@rackmates/core/models/messages';
import { MESSAGE_CHANGE_EVENTS } from '@rackmates/core/models/messageChangeEvents';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../utils/emitter';
import type { AccountStorage } from '../accountStorage';
import { computeRetryDelayMs } from '../backoff';
import type { MediaFilesOptions } from '../cards/mediaFiles';
import type { Outbox } from '../outbox/outbox';
import { getRecordKey } from '../outbox/recordStorage';
import type { GetRetryDelayMs } from '../retryingTask';
import type { SocketClient } from '../socketClient';
import { createAttachments, type Attachments } from './attachments';
import { CHAT_KIND_NAMES, INITIAL_CHAT_STATE, type ChatStore } from './chatState';
import { createEditQueue, type EditQueue } from './editQueue';
import { createMessageDeletionQueue } from './messageDeletionQueue';
import { createMessageQueue, type QueuedMessage } from './messageQueue';
import { createQuoteSync } from './quoteSync';
import { createReactionSender } from './reactionSender';
import { createReadMarkers } from './readMarkers';
import { createThreadCache } from './threadCache';
import { createThreadExcerpts, type ThreadExcerpts } from './threadExcerpts';
import { createThreadSync, type ThreadSync } from './threadSync';
import { applySettings, type IsCountedSender } from './threadUpdates';

/** One account's chat on one device. */
export interface ChatClient {
  store: ChatStore;
  /** Call after each reconnect and foreground. Resolves once the threads have caught up, or failed to. */
  applyBootstrap: (bootstrap: ChatBootstrap) => Promise<void>;
  /** Catches the thread up, and keeps its older pages until the returned function is called. */
  openThread: (threadId: string) => Unsubscribe;
  /** Extends the thread's excerpt, if it has one. */
  loadOlderMessages: (threadId: string) => Promise<void>;
  /** Marks the messages up to `maxSequence` as read; by default all. */
  markThreadRead: (threadId: string, maxSequence?: number) => void;
  setThreadMuted: (threadId: string, isMuted: boolean) => Promise<void>;
  /** Stores the message at once; the outbox sends it. */
  sendMessage: (message: QueuedMessage) => void;
  retryMessage: (messageId: string) => void;
  /** Removes an outgoing message, and deletes it on the server if a send did arrive. */
  discardMessage: (messageId: string) => void;
  deleteMessage: (messageId: string) => Promise<void>;
  setMessagePinned: (messageId: string, isPinned: boolean) => Promise<void>;
  setReaction: (messageId: string, reactionId: string, isActive: boolean) => Promise<void>;
  onMessageChanges: ThreadSync['onChanges'];
  onThreadSnapshot: ThreadSync['onSnapshot'];
  /** Each part is created on first use, so that start-up does not evaluate it. Do not call them while rendering. */
  getAttachments: () => Attachments;
  getEditQueue: () => EditQueue;
  getExcerpts: () => ThreadExcerpts;
  stopClient: () => void;
}

export interface ChatClientDependencies extends MediaFilesOptions {
  socketClient: Pick<SocketClient, 'onServerEvent' | 'sendEvent'>;
  storage: AccountStorage;
  outbox: Outbox;
  store?: ChatStore;
  isUserBlocked?: (userId: string) => boolean;
  getRetryDelayMs?: GetRetryDelayMs;
}

export function createChatClient({
  userId,
  apiClient,
  socketClient,
  storage,
  outbox,
  fileStore,
  generateId,
  store = createStore(() => INITIAL_CHAT_STATE),
  isUserBlocked = () => false,
  getRetryDelayMs = computeRetryDelayMs,
}: ChatClientDependencies): ChatClient {
  const isCountedSender: IsCountedSender = (senderId) =>
    senderId === null || (senderId !== userId && !isUserBlocked(senderId));
  const cache = createThreadCache(store, storage);
  const threadSync = createThreadSync({ apiClient, cache, isCountedSender, getRetryDelayMs });
  const readMarkers = createReadMarkers(apiClient, cache, getRetryDelayMs);
  const quoteSync = createQuoteSync({ apiClient, cache, threadSync, getRetryDelayMs });
  const messageQueue = createMessageQueue({
    apiClient,
    outbox,
    quoteSync,
    socketClient,
    store,
    threadSync,
  });
  const textMessages = messageQueue.registerKind({
    name: CHAT_KIND_NAMES.textMessage,
    queue: 'messages',
  });
  const deletionQueue = createMessageDeletionQueue(outbox, apiClient, threadSync.receiveMessage);
  const sendReaction = createReactionSender(apiClient, store, threadSync.receiveMessage);

  let attachments: Attachments | undefined;
  let editQueue: EditQueue | undefined;
  let excerpts: ThreadExcerpts | undefined;
  const getAttachments = (): Attachments =>
    (attachments ??= createAttachments({
      userId,
      apiClient,
      fileStore,
      generateId,
      messageQueue,
      outbox,
      storage,
      store,
      quoteSync,
    }));
  const getEditQueue = (): EditQueue =>
    (editQueue ??= createEditQueue(outbox, apiClient, store, threadSync.receiveMessage));
  const getExcerpts = (): ThreadExcerpts =>
    (excerpts ??= createThreadExcerpts({ apiClient, cache, store, threadSync }));
  const hasRecords = (kind: string): boolean =>
    storage.listKeys(getRecordKey({ kind, id: '' })).length > 0;
  if ([CHAT_KIND_NAMES.photoMessage, CHAT_KIND_NAMES.draft].some(hasRecords)) getAttachments();
  if (hasRecords(CHAT_KIND_NAMES.edit)) getEditQueue();

  function receiveSettings(threadId: string, settings: ThreadSettings): void {
    cache.updateThread(threadId, (thread) => applySettings(thread, settings));
  }

  const { onServerEvent } = socketClient;
  const subscriptions = [
    ...MESSAGE_CHANGE_EVENTS.map((name) => onServerEvent(name, threadSync.receiveMessage)),
    onServerEvent('message:new', deletionQueue.repeatDeletion),
    onServerEvent('thread:update', ({ threadId }) => void threadSync.catchUpThread(threadId)),
    onServerEvent('thread:settings', (settings) => receiveSettings(settings.threadId, settings)),
    onServerEvent('user:update', (peer) =>
      cache.updateThread(getDirectThreadId(userId, peer.id), (thread) => ({ ...thread, peer })),
    ),
  ];

  return {
    store,
    applyBootstrap({ threads }) {
      readMarkers.reconcileMarkers(threads);
      return threadSync.receiveThreads(threads);
    },
    openThread(threadId) {
      void threadSync.catchUpThread(threadId);
      return cache.openThread(threadId);
    },
    loadOlderMessages: (threadId) =>
      store.getState().excerptsByThreadId[threadId]
        ? getExcerpts().extendExcerpt(threadId, 'older')
        : threadSync.loadOlderMessages(threadId),
    markThreadRead: readMarkers.markThreadRead,
    async setThreadMuted(threadId, isMuted) {
      const input = { params: { threadId }, body: { isMuted } };
      receiveSettings(
        threadId,
        await apiClient.callRoute(messageRoutes.updateThreadSettings, input),
      );
    },
    sendMessage: (message) =>
      message.mediaIds
        ? getAttachments().queuePhotoMessage(message)
        : textMessages.saveEntity(message),
    retryMessage: messageQueue.retryMessage,
    discardMessage(messageId) {
      deletionQueue.queueDeletion(messageId);
      messageQueue.discardMessage(messageId);
    },
    deleteMessage: (messageId) =>
      apiClient
        .callRoute(messageRoutes.deleteMessage, { params: { messageId } })
        .then(threadSync.receiveMessage),
    setMessagePinned: (messageId, isPinned) =>
      apiClient
        .callRoute(isPinned ? messageRoutes.pinMessage : messageRoutes.unpinMessage, {
          params: { messageId },
        })
        .then(threadSync.receiveMessage),
    setReaction: (messageId, reactionId, isActive) =>
      sendReaction({ messageId, userId, reactionId, isActive }),
    onMessageChanges: threadSync.onChanges,
    onThreadSnapshot: threadSync.onSnapshot,
    getAttachments,
    getEditQueue,
    getExcerpts,
    stopClient() {
      for (const unsubscribe of subscriptions) unsubscribe();
      threadSync.stopSync();
      quoteSync.stopSync();
      readMarkers.stopUploads();
      cache.closeCache();
    },
  };
}
