import type { Transaction } from '../../infrastructure/database/transaction';
import type { MembershipChange } from '../changes';
import * as threadRepository from './threadRepository';
import { finalizeRetractions } from './writeRepository';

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
