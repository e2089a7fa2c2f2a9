import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { buildChatRows, type ChatRow } from '../../services/chat/chatRows';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useIsConversationOnly } from '../../stores/chat/chatFilterStore';
import { selectShownRange, useChatStore } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

export function useChatRows(threadId: string, firstUnreadSequence: number | undefined): ChatRow[] {
  const viewerId = useCurrentUserId();
  const isConversationOnly = useIsConversationOnly(threadId);
  const blockedUserIds = useBlockedUserIds();
  const thread = useChatStore(
    useShallow((state) => {
      const range = selectShownRange(state, threadId);
      return range && { messages: range.messages, olderCursor: range.olderCursor };
    }),
  );
  const outgoingMessages = useChatStore(
    useShallow((state) =>
      state.outgoingMessages.filter(
        (message) => message.threadId === threadId && !state.excerptsByThreadId[threadId],
      ),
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
