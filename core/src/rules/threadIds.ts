/**
 * A crew's thread has the crew's id. A direct thread's id is the XOR of its two user ids, so both
 * users can address it offline and before it exists. User ids are version 4 UUIDs, which gives a
 * direct thread version 0; no crew may have such an id.
 */

export type ThreadType = 'crew' | 'dm';

const UUID_VERSION_INDEX = 14;

export function xorIds(id: string, otherId: string): string {
  return id.replace(/[0-9a-f]/g, (digit, index: number) =>
    (parseInt(digit, 16) ^ parseInt(otherId.charAt(index), 16)).toString(16),
  );
}

export function getDirectThreadId(userId: string, peerId: string): string {
  return xorIds(userId, peerId);
}

export function getDirectPeerId(threadId: string, userId: string): string {
  return xorIds(threadId, userId);
}

export function getThreadType(threadId: string): ThreadType {
  return threadId[UUID_VERSION_INDEX] === '0' ? 'dm' : 'crew';
}
