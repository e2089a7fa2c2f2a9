import { ApiError } from '@rackmates/core/models/errors';
import type { Message } from '@rackmates/core/models/messages';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createNotFoundError } from '../errors';
import { saveChanges, type MessageChange } from './messageChanges';
import { findMessage } from './readRepository';
import { assertThreadWritable, type ThreadAccessDependencies } from './threadAccess';
import { lockThreads, type LockedThread } from './threadRepository';

export interface LockedMessage {
  thread: LockedThread;
  message: Message;
}

export async function lockMessage(
  { database }: Transaction,
  messageId: string,
): Promise<LockedMessage> {
  const threadId = (await findMessage(database, messageId))?.threadId;
  const [thread] = threadId ? await lockThreads(database, [threadId]) : [];
  // The message may have changed before the lock was granted.
  const message = thread && (await findMessage(database, messageId));
  if (!thread || !message) throw createNotFoundError('messageId', messageId);
  return { thread, message };
}

export async function lockMessageAsMember(
  transaction: Transaction,
  messageId: string,
  userId: string,
): Promise<LockedMessage> {
  const lockedMessage = await lockMessage(transaction, messageId);
  if (!lockedMessage.thread.memberIds.includes(userId)) {
    throw createNotFoundError('messageId', messageId);
  }
  if (lockedMessage.message.notice) {
    throw new ApiError('forbidden', `messageId ${messageId} is a notice, which cannot be changed`);
  }
  return lockedMessage;
}

export async function lockWritableMessage(
  dependencies: ThreadAccessDependencies,
  transaction: Transaction,
  messageId: string,
  userId: string,
): Promise<LockedMessage> {
  await dependencies.users.lockUser(transaction, userId);
  const lockedMessage = await lockMessageAsMember(transaction, messageId, userId);
  await assertThreadWritable(dependencies, transaction.database, lockedMessage.thread.id, userId);
  return lockedMessage;
}

/** Returns the message after `change`, or as it is when there is none. */
export async function saveChange(
  transaction: Transaction,
  { thread, message }: LockedMessage,
  change: MessageChange | null,
): Promise<Message> {
  const [savedMessage = message] = await saveChanges(transaction, [thread], change ? [change] : []);
  return savedMessage;
}
