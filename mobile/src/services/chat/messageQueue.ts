import {
  messageSchema,
  newMessageSchema,
  quoteSchema,
  sendMessageEvent,
  type Message,
} from '@rackmates/core/models/messages';
import { timestampSchema } from '@rackmates/core/models/primitives';
import { splitShareDraftSchema, splitShareRoutes } from '@rackmates/core/models/splitShares';
import type { z } from 'zod';
import type { ApiClient } from '../apiClient';
import type { Outbox } from '../outbox/outbox';
import type { EntityCollection, EntityKind, EntityReference } from '../outbox/types';
import type { SocketClient } from '../socketClient';
import { CHAT_KIND_NAMES, type ChatStore, type OutgoingMessage } from './chatState';
import { describeMessage } from './messagePreviews';
import type { QuoteSync } from './quoteSync';
import type { ThreadSync } from './threadSync';

const DESCRIPTION_LENGTH = 40;

type QueuedMessageShape = typeof newMessageSchema.shape & {
  createdAt: typeof timestampSchema;
  replyTo: z.ZodOptional<typeof quoteSchema>;
  attachment: typeof messageSchema.shape.attachment;
  splitShare: z.ZodOptional<typeof splitShareDraftSchema>;
};

export const createQueuedMessageSchema = (): z.ZodObject<QueuedMessageShape> =>
  newMessageSchema.extend({
    createdAt: timestampSchema,
    replyTo: quoteSchema.optional(),
    /** Shown while the message is queued. The server derives its own. */
    attachment: messageSchema.shape.attachment,
    splitShare: splitShareDraftSchema.optional(),
  });
export type QueuedMessage = z.infer<ReturnType<typeof createQueuedMessageSchema>>;

interface MessageKind extends Pick<EntityKind<QueuedMessage>, 'name' | 'queue' | 'listFileNames'> {
  /** Runs before each attempt. */
  prepareSend?: (message: QueuedMessage) => Promise<void>;
}

/** Texts and photos are separate kinds, so an upload delays only the later messages of its own thread. */
export interface MessageQueue {
  registerKind: (kind: MessageKind) => EntityCollection<QueuedMessage>;
  /** False once the user has deleted the message or signed out. */
  isMessageQueued: (messageId: string) => boolean;
  retryMessage: (messageId: string) => void;
  discardMessage: (messageId: string) => void;
}

interface MessageQueueDependencies {
  apiClient: Pick<ApiClient, 'callRoute'>;
  outbox: Outbox;
  quoteSync: QuoteSync;
  socketClient: Pick<SocketClient, 'sendEvent'>;
  store: ChatStore;
  threadSync: ThreadSync;
}

function describeQueuedMessage(message: QueuedMessage): string {
  const text = describeMessage({ ...message, post: null });
  const excerpt = Array.from(text).slice(0, DESCRIPTION_LENGTH).join('');
  return `Message: ${excerpt}${excerpt === text ? '' : '…'}`;
}

function listOutgoingMessages(
  collections: readonly EntityCollection<QueuedMessage>[],
): OutgoingMessage[] {
  return collections
    .flatMap((collection) => Object.values(collection.getRecords()))
    .flatMap(({ entity, sync }) => ('sequence' in sync ? { entity, sync } : []))
    .sort((left, right) => left.sync.sequence - right.sync.sequence)
    .map(({ entity, sync }) => ({
      ...entity,
      errorCode: sync.status === 'failed' ? sync.errorCode : null,
    }));
}

/** Keeps a thread's messages in order across the two queues. That of texts is ordered by itself. */
function listPredecessors(
  messages: readonly OutgoingMessage[],
  { id, threadId, mediaIds }: QueuedMessage,
): EntityReference[] {
  const predecessor = messages
    .slice(
      0,
      Math.max(
        0,
        messages.findIndex((message) => message.id === id),
      ),
    )
    .findLast(
      (message) =>
        message.threadId === threadId && !message.errorCode && (mediaIds ?? message.mediaIds),
    );
  if (!predecessor) return [];
  return [
    {
      id: predecessor.id,
      kind: predecessor.mediaIds ? CHAT_KIND_NAMES.photoMessage : CHAT_KIND_NAMES.textMessage,
    },
  ];
}

/** Registers messages with the outbox, and mirrors its unsent ones in the store. */
export function createMessageQueue({
  apiClient,
  outbox,
  quoteSync,
  socketClient,
  store,
  threadSync,
}: MessageQueueDependencies): MessageQueue {
  const collections: EntityCollection<QueuedMessage>[] = [];
  const isMessageQueued = (messageId: string): boolean =>
    store.getState().outgoingMessages.some(({ id }) => id === messageId);

  async function sendMessage(queued: QueuedMessage): Promise<Message> {
    const { id, threadId, body, mentions, mediaIds, replyToId, splitShare } = queued;
    const message = await (splitShare
      ? apiClient.callRoute(splitShareRoutes.sendSplit, {
          params: { shareId: id },
          body: { ...splitShare, threadId },
        })
      : socketClient.sendEvent(sendMessageEvent, {
          id,
          threadId,
          body,
          mentions,
          mediaIds,
          replyToId,
        }));
    // The first message of a direct thread stays queued until there is a thread to show it in.
    if (!store.getState().threadsById[threadId]) await threadSync.catchUpThread(threadId);
    return message;
  }

  return {
    isMessageQueued,
    registerKind({ prepareSend, ...kind }) {
      const collection = outbox.registerKind({
        ...kind,
        getSchema: createQueuedMessageSchema,
        describeEntity: describeQueuedMessage,
        listDependencies: (message) => listPredecessors(store.getState().outgoingMessages, message),
        async sendEntity(message) {
          if (prepareSend) await prepareSend(message);
          return !prepareSend || isMessageQueued(message.id) ? sendMessage(message) : null;
        },
        onAcknowledged: (message) => message && threadSync.receiveMessage(message),
      });
      collections.push(collection);
      quoteSync.trackQuotes(collection);
      collection.observeRecords(() =>
        store.setState({ outgoingMessages: listOutgoingMessages(collections) }),
      );
      return collection;
    },
    retryMessage: (id) => collections.forEach((collection) => collection.retryEntity(id)),
    discardMessage: (id) => collections.forEach((collection) => collection.discardEntity(id)),
  };
}
