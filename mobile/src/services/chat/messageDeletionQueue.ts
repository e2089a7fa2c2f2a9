import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Message } from '@rackmates/core/models/messages';
import { idSchema } from '@rackmates/core/models/primitives';
import { z } from 'zod';
import type { ApiClient } from '../apiClient';
import type { Outbox } from '../outbox/outbox';
import { ignoreNotFound } from '../requestErrors';

/** Deletes messages that left the queue unacknowledged, and that the server may therefore hold. */
interface MessageDeletionQueue {
  queueDeletion: (messageId: string) => void;
  /** Queues the deletion again when a send that had timed out was stored after it. */
  repeatDeletion: (message: Message) => void;
}

export function createMessageDeletionQueue(
  outbox: Outbox,
  apiClient: Pick<ApiClient, 'callRoute'>,
  receiveMessage: (message: Message) => void,
): MessageDeletionQueue {
  const queue = outbox.registerKind({
    name: 'messageDeletion',
    queue: 'messages',
    getSchema: () => z.object({ id: idSchema }),
    describeEntity: () => 'Deleted message',
    sendEntity: ({ id: messageId }) =>
      apiClient
        .callRoute(messageRoutes.deleteMessage, { params: { messageId } })
        .catch(ignoreNotFound),
    onAcknowledged: (message) => message && receiveMessage(message),
  });
  const deletedIds = new Set(Object.keys(queue.getRecords()));
  return {
    queueDeletion(id) {
      deletedIds.add(id);
      queue.saveEntity({ id });
    },
    repeatDeletion({ id }) {
      if (deletedIds.has(id)) queue.saveEntity({ id });
    },
  };
}
