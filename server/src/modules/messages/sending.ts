import type { Message, NewMessage } from '@rackmates/core/models/messages';
import { getDirectPeerId, getThreadType } from '@rackmates/core/rules/threadIds';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import { findMessage } from './readRepository';
import {
  assertThreadWritable,
  requireThreadAccess,
  type ThreadAccessDependencies,
} from './threadAccess';
import { addThreadMembers, findLastSequence } from './threadRepository';
import { insertTextMessage } from './writeRepository';

export interface SendOperations {
  /** A repeated id returns the stored message in its current state, and emits nothing. */
  sendMessage: (senderId: string, message: NewMessage) => Promise<Message>;
}

export type SendDependencies = ThreadAccessDependencies &
  Pick<Infrastructure, 'clock' | 'database' | 'pool' | 'realtime' | 'runTransaction'>;

export function createSendOperations(dependencies: SendDependencies): SendOperations {
  const { clock, database, memberships, pool, realtime, runTransaction, users } = dependencies;

  function createDirectThread(senderId: string, threadId: string): Promise<void> {
    const peerId = getDirectPeerId(threadId, senderId);
    return runTransaction(async (transaction) => {
      await users.lockUser(transaction, senderId);
      // The lock on the shared crew orders this transaction with the deletion of the peer's account.
      await memberships.lockUserCrews(transaction, senderId);
      await memberships.assertSelfOrCrewMate(transaction.database, senderId, peerId);
      await assertThreadWritable(dependencies, transaction.database, threadId, senderId);
      const thread = { id: threadId, crewId: null };
      await addThreadMembers(transaction.database, thread, [senderId, peerId]);
    });
  }

  async function prepareDirectThread(
    senderId: string,
    { id, threadId }: NewMessage,
  ): Promise<void> {
    if ((await findLastSequence(database, threadId, senderId)) === undefined) {
      await createDirectThread(senderId, threadId);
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

  return {
    async sendMessage(senderId, newMessage) {
      const { id, threadId, body } = newMessage;
      if (getThreadType(threadId) === 'dm') await prepareDirectThread(senderId, newMessage);
      const createdAt = clock.now();
      const inserted = await insertTextMessage(pool, newMessage, senderId, new Date(createdAt));
      if (!inserted) return getSentMessage(senderId, newMessage);
      const message: Message = {
        id,
        threadId,
        sequence: inserted.sequence,
        revision: inserted.sequence,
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
      realtime.emitEvent(inserted.memberIds, 'message:new', message);
      return message;
    },
  };
}
