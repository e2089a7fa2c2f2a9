import { deleteAttachment } from './attachmentRepository';
import { ApiError } from '@rackmates/core/models/errors';
import type { Message } from '@rackmates/core/models/messages';
import { applyReaction, type ReactionChange } from '@rackmates/core/rules/reactions';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CosmeticsService } from '../cosmetics/service';
import { createNotFoundError } from '../errors';
import type { MediaService } from '../media/service';
import {
  lockMessage,
  lockMessageAsMember,
  lockWritableMessage,
  saveChange,
  type LockedMessage,
} from './lockedMessages';
import { createRemoval } from './messageChanges';
import { releaseReferences } from './messageReferences';
import { findMessage } from './readRepository';
import { type ThreadAccessDependencies } from './threadAccess';
import { findLastSequence } from './threadRepository';
import { deleteReaction, finalizeRetractions, insertReaction } from './writeRepository';

export interface MessageOperations {
  /** Rejects with `not_found` unless the user is a member of the message's thread. */
  getMessage: (database: Database, userId: string, messageId: string) => Promise<Message>;
  deleteMessage: (userId: string, messageId: string) => Promise<Message>;
  /** Deletes any message, on behalf of the operator. */
  deleteMessageAsOperator: (transaction: Transaction, messageId: string) => Promise<Message>;
  changeReaction: (messageId: string, change: ReactionChange) => Promise<Message>;
}

export interface MessageOperationDependencies
  extends ThreadAccessDependencies, Pick<Infrastructure, 'runTransaction'> {
  cosmetics: CosmeticsService;
  media: MediaService;
}

async function saveDeletion(
  media: MediaService,
  transaction: Transaction,
  lockedMessage: LockedMessage,
  attribution: Pick<Message, 'isRemovedByOwner'> = {},
): Promise<Message> {
  const { message } = lockedMessage;
  if (message.status === 'retracted') {
    await finalizeRetractions(transaction.database, { id: message.id });
  }
  const change =
    message.status === 'visible' ? createRemoval({ ...message, ...attribution }, 'deleted') : null;
  const deletedMessage = await saveChange(transaction, lockedMessage, change);
  if (message.attachment) await deleteAttachment(transaction.database, message.id);
  await releaseReferences(media, transaction, message);
  return deletedMessage;
}

async function saveReaction(
  transaction: Transaction,
  lockedMessage: LockedMessage,
  change: ReactionChange,
): Promise<Message> {
  const { message } = lockedMessage;
  const reactions = applyReaction(message.reactions, change);
  if (message.status !== 'visible' || reactions === message.reactions) return message;
  const { isActive, ...reaction } = change;
  await (isActive ? insertReaction : deleteReaction)(transaction.database, message, reaction);
  return saveChange(transaction, lockedMessage, {
    event: 'reaction',
    message: { ...message, reactions },
  });
}

export function createMessageOperations(
  dependencies: MessageOperationDependencies,
): MessageOperations {
  const { cosmetics, media, memberships, runTransaction } = dependencies;
  return {
    async getMessage(database, userId, messageId) {
      const message = await findMessage(database, messageId);
      if (!message || (await findLastSequence(database, message.threadId, userId)) === undefined) {
        throw createNotFoundError('messageId', messageId);
      }
      return message;
    },

    deleteMessage: (userId, messageId) =>
      runTransaction(async (transaction) => {
        const lockedMessage = await lockMessageAsMember(transaction, messageId, userId);
        const { senderId, threadId } = lockedMessage.message;
        const role = await memberships.findRole(transaction.database, threadId, userId);
        if (senderId !== userId && role !== 'owner') {
          throw new ApiError(
            'forbidden',
            "The user must be the message's sender or the crew's owner",
          );
        }
        const attribution = senderId === userId ? {} : { isRemovedByOwner: true };
        return saveDeletion(media, transaction, lockedMessage, attribution);
      }),

    deleteMessageAsOperator: async (transaction, messageId) =>
      saveDeletion(media, transaction, await lockMessage(transaction, messageId)),

    changeReaction: (messageId, change) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const { userId, reactionId, isActive } = change;
        const lockedMessage = await lockWritableMessage(
          dependencies,
          transaction,
          messageId,
          userId,
        );
        if (isActive) await cosmetics.assertOwnsItem(database, userId, 'reaction', reactionId);
        return saveReaction(transaction, lockedMessage, change);
      }),
  };
}
