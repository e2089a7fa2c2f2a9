import type { Transaction } from '../../infrastructure/database/transaction';
import type { MembershipChange } from '../changes';
import * as threadRepository from './threadRepository';
import { anonymizeMessages, finalizeRetractions, listThreadIdsInvolving } from './writeRepository';

/** Grants or revokes access to the crew's thread, which its first member creates. */
export async function applyMembershipChange(
  { database, emitEvent }: Transaction,
  { type, crewId, userId }: MembershipChange,
): Promise<void> {
  if (type === 'joined') {
    await threadRepository.addThreadMembers(database, { id: crewId, crewId }, [userId]);
  } else {
    await threadRepository.removeThreadMember(database, crewId, userId);
    await finalizeRetractions(database, { threadId: crewId, senderId: userId });
  }
  emitEvent([userId], 'thread:update', { threadId: crewId });
}

/** Deletes the direct threads and reactions of a user, and empties their crew posts. */
export async function anonymizeUser(
  { database, emitEvent }: Transaction,
  userId: string,
): Promise<void> {
  const directThreads = await threadRepository.deleteDirectThreads(database, userId);
  const crewThreadIds = await listThreadIdsInvolving(database, userId);
  const crewThreads = await threadRepository.lockThreads(database, crewThreadIds);
  await anonymizeMessages(database, userId);
  for (const { id, memberIds } of [...directThreads, ...crewThreads]) {
    emitEvent(memberIds, 'thread:update', { threadId: id });
  }
}
