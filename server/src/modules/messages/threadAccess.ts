import type { Transaction } from '../../infrastructure/database/transaction';
import {
  addThreadMembers,
  findLastSequence,
  lockThreads,
  type LockedThread,
} from './threadRepository';
import { ApiError } from '@rackmates/core/models/errors';
import { getDirectPeerId, getThreadType } from '@rackmates/core/rules/threadIds';
import type { Database } from '../../infrastructure/database/database';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';

export interface ThreadAccessDependencies {
  memberships: MembershipsService;
  users: UsersService;
}

/** Repositories return `undefined` alike for a missing thread and for another user's. */
export function requireThreadAccess<Value>(value: Value | undefined, threadId: string): Value {
  if (value === undefined) throw createNotFoundError('threadId', threadId);
  return value;
}

/** A member can always write to a crew's thread; a direct thread needs a shared crew and no block. */
export async function assertThreadWritable(
  { memberships, users }: ThreadAccessDependencies,
  database: Database,
  threadId: string,
  userId: string,
): Promise<void> {
  if (getThreadType(threadId) === 'crew') return;
  const peerId = getDirectPeerId(threadId, userId);
  if (!(await memberships.listCrewMateIds(database, userId)).includes(peerId)) {
    throw new ApiError('thread_read_only', `The users of threadId ${threadId} share no crew`);
  }
  await users.assertNotBlocked(database, userId, peerId);
}

/** Creates the thread if it is new. The user must be locked. */
async function openDirectThread(
  dependencies: ThreadAccessDependencies,
  transaction: Transaction,
  userId: string,
  threadId: string,
): Promise<void> {
  const { memberships } = dependencies;
  const { database } = transaction;
  const peerId = getDirectPeerId(threadId, userId);
  const isNewThread = (await findLastSequence(database, threadId, userId)) === undefined;
  if (isNewThread) {
    // The lock on the shared crew orders this transaction with the deletion of the peer's account.
    await memberships.lockUserCrews(transaction, userId);
    await memberships.assertSelfOrCrewMate(database, userId, peerId);
  }
  await assertThreadWritable(dependencies, database, threadId, userId);
  if (isNewThread)
    await addThreadMembers(database, { id: threadId, crewId: null }, [userId, peerId]);
}

export async function lockWritableThread(
  dependencies: ThreadAccessDependencies,
  transaction: Transaction,
  userId: string,
  threadId: string,
): Promise<LockedThread> {
  const userLock = dependencies.users.lockUser(transaction, userId);
  if (getThreadType(threadId) === 'dm') {
    await userLock;
    await openDirectThread(dependencies, transaction, userId, threadId);
  }
  const [, threads] = await Promise.all([userLock, lockThreads(transaction.database, [threadId])]);
  return requireThreadAccess(
    threads.find(({ memberIds }) => memberIds.includes(userId)),
    threadId,
  );
}
