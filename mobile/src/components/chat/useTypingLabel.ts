import { useEffect, useState } from 'react';
import { observeTypingUsers } from '../../stores/chat/typingSignals';
import { findPublicUser, useCrews } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

/** Returns "Jo is typing…", or `undefined` while nobody is. */
export function useTypingLabel(threadId: string): string | undefined {
  const crews = useCrews();
  const blockedUserIds = useBlockedUserIds();
  const [userIds, setUserIds] = useState<string[]>([]);
  useEffect(() => observeTypingUsers(threadId, setUserIds), [threadId]);
  const names = userIds
    .filter((userId) => !blockedUserIds.has(userId))
    .flatMap((userId) => findPublicUser(crews, userId)?.displayName ?? []);
  if (names.length === 0) return undefined;
  if (names.length > 2) return `${names.length} people are typing…`;
  return `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`;
}
