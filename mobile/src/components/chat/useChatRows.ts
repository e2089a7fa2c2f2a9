import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { buildChatRows, type ChatRow } from '../../services/chat/chatRows';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useIsConversationOnly } from '../../stores/chat/chatFilterStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

export function useChatRows(threadId: string, firstUnreadSequence: number | undefined): ChatRow[] {
  const viewerId = useCurrentUserId();
  const isConversationOnly = useIsConversationOnly(threadId);
  const blockedUserIds = useBlockedUserIds();
  const thread = useChatStore(
    useShallow(({ threadsById: { [threadId]: stored } }) =>
      stored ? { messages: stored.messages, olderCursor: stored.olderCursor } : undefined,
    ),
  );
  const outgoingMessages = useChatStore(
    useShallow((state) =>
      state.outgoingMessages.filter((message) => message.threadId === threadId),
    ),
  );
  return useMemo(
    () =>
      buildChatRows({
        thread,
        outgoingMessages,
        viewerId,
        blockedUserIds,
        firstUnreadSequence,
        isConversationOnly,
      }),
    [thread, outgoingMessages, viewerId, blockedUserIds, firstUnreadSequence, isConversationOnly],
  );
}
