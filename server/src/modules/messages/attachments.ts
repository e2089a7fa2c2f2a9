import type { MessageAttachment } from '@rackmates/core/models/messageAttachments';
import type { Message } from '@rackmates/core/models/messages';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import { upsertAttachment } from './attachmentRepository';
import { lockMessage, saveChange } from './lockedMessages';
import { createTextMessage, saveChanges } from './messageChanges';
import { findMessage } from './readRepository';
import { lockWritableThread, type ThreadAccessDependencies } from './threadAccess';
import type { LockedThread } from './threadRepository';

export interface AttachmentContent {
  /** Describes the attachment for search, for reports, and for an app that cannot read it. */
  body: string;
  attachment: MessageAttachment;
}

export interface AttachmentMessage extends AttachmentContent {
  id: string;
  threadId: string;
  senderId: string;
}

export interface AttachmentOperations {
  /** Locks the user and a thread to which they may write. A direct thread is created if it is new. */
  lockWritableThread: (
    transaction: Transaction,
    userId: string,
    threadId: string,
  ) => Promise<LockedThread>;
  /** Authorizes as `lockWritableThread`. A repeated id returns the stored message and emits nothing. */
  postAttachment: (
    transaction: Transaction,
    message: AttachmentMessage,
  ) => Promise<{ message: Message; isNew: boolean }>;
  /** Locks the message's thread, for an update that depends on a read. Authorizes nothing. */
  lockAttachment: (transaction: Transaction, messageId: string) => Promise<Message>;
  /** Authorizes nothing. A message that is removed or would not change is returned as it is. */
  updateAttachment: (
    transaction: Transaction,
    messageId: string,
    content: AttachmentContent,
  ) => Promise<Message>;
}

export function createAttachmentOperations(
  dependencies: ThreadAccessDependencies & Pick<Infrastructure, 'clock'>,
): AttachmentOperations {
  return {
    lockWritableThread: (...input) => lockWritableThread(dependencies, ...input),

    async postAttachment(transaction, newMessage) {
      const { id, threadId, senderId, attachment } = newMessage;
      const thread = await lockWritableThread(dependencies, transaction, senderId, threadId);
      const stored = await findMessage(transaction.database, id);
      if (stored) {
        const isRepeat =
          stored.senderId === senderId &&
          stored.threadId === threadId &&
          (stored.status !== 'visible' || stored.attachment?.type === attachment.type);
        if (!isRepeat) throw createNotFoundError('id', id);
        return { message: stored, isNew: false };
      }
      const sequence = thread.lastSequence + 1;
      const message = {
        ...createTextMessage(newMessage, senderId, dependencies.clock.now()),
        attachment,
        sequence,
        revision: sequence,
      };
      await saveChanges(transaction, [thread], [{ event: 'message:new', message }]);
      transaction.deferWrite(upsertAttachment(transaction.database, id, attachment));
      return { message, isNew: true };
    },

    lockAttachment: async (...input) => (await lockMessage(...input)).message,

    async updateAttachment(transaction, messageId, { body, attachment }) {
      const lockedMessage = await lockMessage(transaction, messageId);
      const { message } = lockedMessage;
      const isUnchanged =
        body === message.body && isDeepStrictEqual(attachment, message.attachment);
      if (!message.attachment || isUnchanged) return message;
      await upsertAttachment(transaction.database, messageId, attachment);
      return saveChange(transaction, lockedMessage, {
        event: 'message:update',
        message: { ...message, body, attachment },
      });
    },
  };
}
