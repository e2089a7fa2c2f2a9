import { indexById, reuseIfEqual } from '@rackmates/core/rules/structure';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { buildChatRows, type ChatRow } from '../../services/chat/chatRows';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useIsConversationOnly } from '../../stores/chat/chatFilterStore';
import { selectShownRange, useChatStore } from '../../stores/chat/chatStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';

/** Unchanged rows keep their identity, so that the list renders only the others. */
function createRowBuilder(): typeof buildChatRows {
  let rows: ChatRow[] = [];
  return (input) => {
    const previousRows = indexById(rows);
    rows = buildChatRows(input).map((row) => reuseIfEqual(previousRows.get(row.id), row));
    return rows;
  };
}

export function useChatRows(threadId: string, firstUnreadSequence: number | undefined): ChatRow[] {
  const [buildRows] = useState(createRowBuilder);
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
      buildRows({
        thread,
        outgoingMessages,
        viewerId,
        blockedUserIds,
        firstUnreadSequence,
        isConversationOnly,
      }),
    [
      buildRows,
      thread,
      outgoingMessages,
      viewerId,
      blockedUserIds,
      firstUnreadSequence,
      isConversationOnly,
    ],
  );
}
