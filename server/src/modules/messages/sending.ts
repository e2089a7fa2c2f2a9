import type { Message, NewMessage } from '@rackmates/core/models/messages';
import { assertValidContent, createQuote } from '@rackmates/core/rules/messageContent';
import { getDirectThreadId, getThreadType } from '@rackmates/core/rules/threadIds';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MediaService } from '../media/service';
import { insertMentions } from './conversationRepository';
import { createTextMessage, saveChanges } from './messageChanges';
import { filterMentions, publishReplyChange } from './messageReferences';
import { findMessage } from './readRepository';
import {
  assertThreadWritable,
  lockWritableThread,
  requireThreadAccess,
  type ThreadAccessDependencies,
} from './threadAccess';
import { addThreadMembers, findLastSequence, findMemberIds, lockThreads } from './threadRepository';
import { insertTextMessage } from './writeRepository';

export interface SendOperations {
  /** A repeated id returns the stored message in its current state, and emits nothing. */
  sendMessage: (senderId: string, message: NewMessage) => Promise<Message>;
  /** Sends a text as part of `transaction`. The caller has locked a shared crew and checked blocks. */
  insertDirectMessage: (
    transaction: Transaction,
    message: { senderId: string; recipientId: string; body: string },
  ) => Promise<void>;
  sendTypingSignal: (userId: string, threadId: string) => Promise<void>;
}

export type SendDependencies = ThreadAccessDependencies &
  Pick<Infrastructure, 'clock' | 'database' | 'pool' | 'realtime' | 'runTransaction'> & {
    media: MediaService;
  };

function hasReferences({ replyToId, mediaIds = [], mentions = [] }: NewMessage): boolean {
  return Boolean(replyToId) || mediaIds.length > 0 || mentions.length > 0;
}

export function createSendOperations(dependencies: SendDependencies): SendOperations {
  const { clock, database, media, pool, realtime, runTransaction, users } = dependencies;

  async function prepareDirectThread(
    senderId: string,
    { id, threadId }: NewMessage,
  ): Promise<void> {
    if ((await findLastSequence(database, threadId, senderId)) === undefined) {
      await runTransaction((transaction) =>
        lockWritableThread(dependencies, transaction, senderId, threadId),
      );
    } else if (!(await findMessage(database, id))) {
      // The retry of a stored message succeeds even if the thread has become read-only since.
      await assertThreadWritable(dependencies, database, threadId, senderId);
    }
  }

  async function getSentMessage(senderId: string, { id, threadId }: NewMessage): Promise<Message> {
    requireThreadAccess(await findLastSequence(database, threadId, senderId), threadId);
    const message = await findMessage(database, id);
    if (message?.senderId !== senderId || message.threadId !== threadId) {
      throw createNotFoundError('id', id);
    }
    return message;
  }

  /** Takes one statement. Returns `undefined` when the id exists or the sender is not a member. */
  async function insertPlainMessage(
    senderId: string,
    newMessage: NewMessage,
  ): Promise<Message | undefined> {
    const createdAt = clock.now();
    const inserted = await insertTextMessage(pool, newMessage, senderId, new Date(createdAt));
    if (!inserted) return undefined;
    const { sequence, memberIds } = inserted;
    const message = {
      ...createTextMessage(newMessage, senderId, createdAt),
      sequence,
      revision: sequence,
    };
    realtime.emitEvent(memberIds, 'message:new', message);
    return message;
  }

  /** As `insertPlainMessage`, for a message with a quote, photos or mentions. */
  async function insertMessageWithReferences(
    transaction: Transaction,
    senderId: string,
    newMessage: NewMessage,
  ): Promise<Message | undefined> {
    const { id, threadId, replyToId, mediaIds = [] } = newMessage;
    await users.lockUser(transaction, senderId);
    const [thread] = await lockThreads(transaction.database, [threadId]);
    if (!thread?.memberIds.includes(senderId)) return undefined;
    if (await findMessage(transaction.database, id)) return undefined;

    const message = createTextMessage(newMessage, senderId, clock.now());
    message.mentions = filterMentions(thread, newMessage.mentions);
    if (replyToId) {
      const original = await findMessage(transaction.database, replyToId);
      if (original?.threadId !== threadId) throw createNotFoundError('replyToId', replyToId);
      message.replyToId = replyToId;
      message.replyTo = createQuote(original);
    }
    if (mediaIds.length > 0) {
      await media.attachMessageMedia(transaction, senderId, threadId, mediaIds);
      message.mediaIds = mediaIds;
    }
    const [savedMessage] = await saveChanges(
      transaction,
      [thread],
      [{ event: 'message:new', message }],
    );
    if (message.mentions) await insertMentions(transaction.database, id, message.mentions);
    if (savedMessage) await publishReplyChange(transaction, savedMessage);
    return savedMessage;
  }

  return {
    async sendMessage(senderId, newMessage) {
      assertValidContent(newMessage, newMessage.mediaIds);
      if (getThreadType(newMessage.threadId) === 'dm')
        await prepareDirectThread(senderId, newMessage);
      const message = hasReferences(newMessage)
        ? await runTransaction((transaction) =>
            insertMessageWithReferences(transaction, senderId, newMessage),
          )
        : await insertPlainMessage(senderId, newMessage);
      return message ?? getSentMessage(senderId, newMessage);
    },

    async insertDirectMessage(transaction, { senderId, recipientId, body }) {
      const threadId = getDirectThreadId(senderId, recipientId);
      const thread = { id: threadId, crewId: null };
      await addThreadMembers(transaction.database, thread, [senderId, recipientId]);
      await insertMessageWithReferences(transaction, senderId, {
        id: randomUUID(),
        threadId,
        body,
      });
    },

    async sendTypingSignal(userId, threadId) {
      const memberIds = requireThreadAccess(
        await findMemberIds(database, threadId, userId),
        threadId,
      );
      await assertThreadWritable(dependencies, database, threadId, userId);
      const excludedIds = [userId, ...(await users.listBlockerIds(database, userId))];
      const recipientIds = memberIds.filter((memberId) => !excludedIds.includes(memberId));
      realtime.emitEvent(recipientIds, 'typing:update', { threadId, userId });
    },
  };
}
