import { ApiError } from '@rackmates/core/models/errors';
import type { Message } from '@rackmates/core/models/messages';
import { applyReaction, type ReactionChange } from '@rackmates/core/rules/reactions';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CosmeticsService } from '../cosmetics/service';
import { createNotFoundError } from '../errors';
import { createRemoval, saveChanges, type MessageChange } from './messageChanges';
import { findMessage } from './readRepository';
import { assertThreadWritable, type ThreadAccessDependencies } from './threadAccess';
import { findLastSequence, lockThreads, type LockedThread } from './threadRepository';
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
}

interface LockedMessage {
  thread: LockedThread;
  message: Message;
}

async function lockMessage({ database }: Transaction, messageId: string): Promise<LockedMessage> {
  const threadId = (await findMessage(database, messageId))?.threadId;
  const [thread] = threadId ? await lockThreads(database, [threadId]) : [];
  // The message may have changed before the lock was granted.
  const message = thread && (await findMessage(database, messageId));
  if (!thread || !message) throw createNotFoundError('messageId', messageId);
  return { thread, message };
}

async function lockMessageAsMember(
  transaction: Transaction,
  messageId: string,
  userId: string,
): Promise<LockedMessage> {
  const lockedMessage = await lockMessage(transaction, messageId);
  if (!lockedMessage.thread.memberIds.includes(userId)) {
    throw createNotFoundError('messageId', messageId);
  }
  return lockedMessage;
}

/** Returns the message after `change`, or as it is when there is none. */
async function saveChange(
  transaction: Transaction,
  { thread, message }: LockedMessage,
  change: MessageChange | null,
): Promise<Message> {
  const [savedMessage = message] = await saveChanges(transaction, [thread], change ? [change] : []);
  return savedMessage;
}

async function saveDeletion(
  transaction: Transaction,
  lockedMessage: LockedMessage,
): Promise<Message> {
  const { message } = lockedMessage;
  if (message.status === 'retracted') {
    await finalizeRetractions(transaction.database, { id: message.id });
  }
  const change = message.status === 'visible' ? createRemoval(message, 'deleted') : null;
  return saveChange(transaction, lockedMessage, change);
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
  const { cosmetics, memberships, runTransaction, users } = dependencies;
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
        return saveDeletion(transaction, lockedMessage);
      }),

    deleteMessageAsOperator: async (transaction, messageId) =>
      saveDeletion(transaction, await lockMessage(transaction, messageId)),

    changeReaction: (messageId, change) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const { userId, reactionId, isActive } = change;
        await users.lockUser(transaction, userId);
        const lockedMessage = await lockMessageAsMember(transaction, messageId, userId);
        await assertThreadWritable(dependencies, database, lockedMessage.thread.id, userId);
        if (isActive) await cosmetics.assertOwnsItem(database, userId, 'reaction', reactionId);
        return saveReaction(transaction, lockedMessage, change);
      }),
  };
}
