import { newMessageSchema, sendMessageEvent } from '@rackmates/core/models/messages';
import { timestampSchema } from '@rackmates/core/models/primitives';
import type { z } from 'zod';
import type { Outbox } from '../outbox/outbox';
import type { EntityCollection, EntityRecords } from '../outbox/types';
import type { SocketClient } from '../socketClient';
import type { ChatStore, OutgoingMessage } from './chatState';
import type { ThreadSync } from './threadSync';

const DESCRIPTION_LENGTH = 40;

const queuedMessageSchema = newMessageSchema.extend({ createdAt: timestampSchema });
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

interface MessageQueueDependencies {
  outbox: Outbox;
  socketClient: Pick<SocketClient, 'sendEvent'>;
  store: ChatStore;
  threadSync: ThreadSync;
}

function describeQueuedMessage({ body }: QueuedMessage): string {
  const excerpt = Array.from(body).slice(0, DESCRIPTION_LENGTH).join('');
  return `Message: ${excerpt}${excerpt === body ? '' : '…'}`;
}

function listOutgoingMessages(records: EntityRecords<QueuedMessage>): OutgoingMessage[] {
  return Object.values(records)
    .flatMap(({ entity, sync }) => ('sequence' in sync ? { entity, sync } : []))
    .sort((left, right) => left.sync.sequence - right.sync.sequence)
    .map(({ entity, sync }) => ({
      ...entity,
      errorCode: sync.status === 'failed' ? sync.errorCode : null,
    }));
}

/** Registers messages with the outbox, and mirrors its unsent ones in the store. */
export function createMessageQueue({
  outbox,
  socketClient,
  store,
  threadSync,
}: MessageQueueDependencies): EntityCollection<QueuedMessage> {
  const queue = outbox.registerKind({
    name: 'message',
    queue: 'messages',
    schema: queuedMessageSchema,
    describeEntity: describeQueuedMessage,
    async sendEntity({ id, threadId, body }) {
      const message = await socketClient.sendEvent(sendMessageEvent, { id, threadId, body });
      // The first message of a direct thread stays queued until there is a thread to show it in.
      if (!store.getState().threadsById[threadId]) await threadSync.catchUpThread(threadId);
      return message;
    },
    onAcknowledged: threadSync.receiveMessage,
  });
  queue.observeRecords((records) =>
    store.setState({ outgoingMessages: listOutgoingMessages(records) }),
  );
  return queue;
}
