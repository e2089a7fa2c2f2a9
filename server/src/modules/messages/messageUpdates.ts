import { ApiError } from '@rackmates/core/models/errors';
import type { Message, MessageEdit } from '@rackmates/core/models/messages';
import { assertValidContent } from '@rackmates/core/rules/messageContent';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { deleteMentions, findPinnedMessage, insertMentions } from './conversationRepository';
import { lockWritableMessage, saveChange, type LockedMessage } from './lockedMessages';
import { saveChanges, type MessageChange } from './messageChanges';
import { filterMentions } from './messageReferences';
import type { ThreadAccessDependencies } from './threadAccess';

/** Each returns a removed message as it is. */
export interface MessageUpdates {
  editMessage: (userId: string, messageId: string, edit: MessageEdit) => Promise<Message>;
  setMessagePinned: (userId: string, messageId: string, isPinned: boolean) => Promise<Message>;
}

async function saveEdit(
  transaction: Transaction,
  lockedMessage: LockedMessage,
  edit: MessageEdit,
): Promise<Message> {
  const { thread, message } = lockedMessage;
  if (message.status !== 'visible') return message;
  assertValidContent(edit, message.mediaIds);
  const mentions = filterMentions(thread, edit.mentions);
  const isUnchanged = edit.body === message.body && isDeepStrictEqual(mentions, message.mentions);
  if (isUnchanged || edit.editedAt < (message.editedAt ?? 0)) return message;
  if (message.mentions) await deleteMentions(transaction.database, message.id);
  if (mentions) await insertMentions(transaction.database, message.id, mentions);
  return saveChange(transaction, lockedMessage, {
    event: 'message:update',
    message: { ...message, ...edit, mentions },
  });
}

function createPinChange(message: Message, isPinned: boolean): MessageChange {
  return { event: 'message:update', message: { ...message, isPinned: isPinned || undefined } };
}

async function savePin(
  transaction: Transaction,
  { thread, message }: LockedMessage,
  isPinned: boolean,
): Promise<Message> {
  if (message.status !== 'visible' || isPinned === Boolean(message.isPinned)) return message;
  const replacedMessage = isPinned && (await findPinnedMessage(transaction.database, thread.id));
  // The unique index of pins is checked row by row, so the replaced pin comes first.
  const changes = [
    ...(replacedMessage ? [createPinChange(replacedMessage, false)] : []),
    createPinChange(message, isPinned),
  ];
  return (await saveChanges(transaction, [thread], changes)).at(-1) ?? message;
}

export function createMessageUpdates(
  dependencies: ThreadAccessDependencies & Pick<Infrastructure, 'clock' | 'runTransaction'>,
): MessageUpdates {
  const { clock, runTransaction } = dependencies;
  return {
    editMessage: (userId, messageId, edit) =>
      runTransaction(async (transaction) => {
        const lockedMessage = await lockWritableMessage(
          dependencies,
          transaction,
          messageId,
          userId,
        );
        const { senderId, kind, attachment } = lockedMessage.message;
        if (senderId !== userId || kind !== 'text' || attachment) {
          throw new ApiError(
            'forbidden',
            'messageId must be a text message of the user, without an attachment',
          );
        }
        // A time in the future would override every later edit.
        const editedAt = Math.min(edit.editedAt, clock.now());
        return saveEdit(transaction, lockedMessage, { ...edit, editedAt });
      }),

    setMessagePinned: (userId, messageId, isPinned) =>
      runTransaction(async (transaction) =>
        savePin(
          transaction,
          await lockWritableMessage(dependencies, transaction, messageId, userId),
          isPinned,
        ),
      ),
  };
}
