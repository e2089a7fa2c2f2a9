import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { messageEditSchema, type Message, type MessageEdit } from '@rackmates/core/models/messages';
import { idSchema } from '@rackmates/core/models/primitives';
import type { ApiClient } from '../apiClient';
import type { Outbox } from '../outbox/outbox';
import type { EntityCollection } from '../outbox/types';
import { CHAT_KIND_NAMES, type ChatStore } from './chatState';

/** An entity has the id of its message, so a second edit replaces one that is still queued. */
export type EditQueue = EntityCollection<MessageEdit & { id: string }>;

export function createEditQueue(
  outbox: Outbox,
  apiClient: Pick<ApiClient, 'callRoute'>,
  store: ChatStore,
  receiveMessage: (message: Message) => void,
): EditQueue {
  const queue = outbox.registerKind({
    name: CHAT_KIND_NAMES.edit,
    queue: 'messages',
    getSchema: () => messageEditSchema.extend({ id: idSchema }),
    describeEntity: () => 'Edited message',
    sendEntity: ({ id: messageId, ...body }) =>
      apiClient.callRoute(messageRoutes.editMessage, { params: { messageId }, body }),
    onAcknowledged: receiveMessage,
  });
  queue.observeRecords((queuedEdits) => store.setState({ queuedEdits }));
  return queue;
}
