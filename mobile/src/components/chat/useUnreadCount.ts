import { useChatStore } from '../../stores/chat/chatStore';

/** Counts the unread messages of all threads that are not muted. */
export function useUnreadCount(): number {
  return useChatStore(({ threadsById }) =>
    Object.values(threadsById)
      .filter(({ isMuted }) => !isMuted)
      .reduce((count, { unreadSequences }) => count + unreadSequences.length, 0),
  );
}
