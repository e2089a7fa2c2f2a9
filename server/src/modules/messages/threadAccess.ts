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
