import type { Message, NewMessage } from '@rackmates/core/models/messages';
import type { MessageChangeEvent } from '@rackmates/core/models/messageChangeEvents';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { LockedThread } from './threadRepository';
import { deleteAllReactions, upsertMessages } from './writeRepository';

export interface MessageChange {
  event: MessageChangeEvent;
  /** The message after the change. A new one has no `sequence` yet. */
  message: Omit<Message, 'sequence' | 'revision'> & { sequence?: number };
  /** Set for a retraction that a later update can reverse. */
  isRestorable?: boolean;
}

const NO_CONVERSATION_FIELDS = {
  attachment: undefined,
  mediaIds: undefined,
  mentions: undefined,
  replyToId: undefined,
  replyTo: undefined,
  editedAt: undefined,
  isPinned: undefined,
} satisfies Partial<Message>;

export function createTextMessage(
  { id, threadId, body }: NewMessage,
  senderId: string,
  createdAt: number,
): MessageChange['message'] {
  return {
    id,
    threadId,
    senderId,
    kind: 'text',
    status: 'visible',
    body,
    post: null,
    refId: null,
    refKey: null,
    reactions: [],
    createdAt,
  };
}

/** A `deleted` post keeps its key, which stops it from being posted again; a `retracted` one frees it. */
export function createRemoval(message: Message, status: 'deleted' | 'retracted'): MessageChange {
  const key = status === 'retracted' && { refId: null, refKey: null };
  return {
    event: 'message:delete',
    message: {
      ...message,
      ...NO_CONVERSATION_FIELDS,
      ...key,
      status,
      body: null,
      post: null,
      reactions: [],
    },
  };
}

/** Gives each change the next sequence number of its thread, stores it, and emits it after commit. */
export async function saveChanges(
  { database, deferWrite, emitEvent }: Transaction,
  threads: readonly LockedThread[],
  changes: readonly MessageChange[],
): Promise<Message[]> {
  const savedChanges = threads.flatMap(({ id, lastSequence, memberIds }) =>
    changes
      .filter(({ message }) => message.threadId === id)
      .map(({ event, message, isRestorable = false }, index) => {
        const revision = lastSequence + index + 1;
        const savedMessage = { ...message, sequence: message.sequence ?? revision, revision };
        emitEvent(memberIds, event, savedMessage);
        return { message: savedMessage, isRestorable };
      }),
  );
  const rows = savedChanges.map(({ message, isRestorable }) => ({ ...message, isRestorable }));
  const removedIds = rows
    .filter(({ status, isRestorable }) => status !== 'visible' && !isRestorable)
    .map(({ id }) => id);
  if (rows.length > 0) deferWrite(upsertMessages(database, rows));
  if (removedIds.length > 0) await deleteAllReactions(database, removedIds);
  return savedChanges.map(({ message }) => message);
}
