import fc from 'fast-check';
import { expect, test } from 'vitest';
import { idSchema } from '../../models/primitives';
import { getDirectPeerId, getDirectThreadId, getThreadType } from '../threadIds';

test('both users derive the same direct thread id, and each other from it', () => {
  const userIds = fc.uuid({ version: 4 });
  fc.assert(
    fc.property(userIds, userIds, (userId, peerId) => {
      const threadId = getDirectThreadId(userId, peerId);
      expect(idSchema.parse(threadId)).toBe(getDirectThreadId(peerId, userId));
      expect(getDirectPeerId(threadId, userId)).toBe(peerId);
      expect([getThreadType(threadId), getThreadType(userId)]).toEqual(['dm', 'crew']);
    }),
    { seed: 1 },
  );
});
