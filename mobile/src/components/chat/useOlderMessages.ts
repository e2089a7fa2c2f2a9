import { MESSAGE_PAGE_SIZE } from '@rackmates/core/models/messages';
import { isConversationMessage } from '@rackmates/core/rules/notices';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { isMessageShown } from '../../services/chat/chatRows';
import type { MessageRange } from '../../services/chat/chatState';
import { getSession } from '../../stores/account/accountSession';
import { isConversationOnly } from '../../stores/chat/chatFilterStore';
import { loadOlderPagesUntil, selectShownRange, useChatStore } from '../../stores/chat/chatStore';
import { getBlockedUserIds } from '../../stores/safety/blockedUsersStore';

const MIN_NEW_ROW_COUNT = MESSAGE_PAGE_SIZE / 2;

export interface MessagePaging {
  status: 'none' | 'available' | 'loading';
  loadPage: () => void;
}

/** A page may hold little but hidden messages, so one load can take several. */
function loadOlderRows(threadId: string): Promise<void> {
  const blockedUserIds = getBlockedUserIds();
  const countRows = (thread: MessageRange | undefined): number =>
    thread?.messages.filter(
      (message) =>
        isMessageShown(message, blockedUserIds) &&
        (!isConversationOnly(threadId) || isConversationMessage(message)),
    ).length ?? 0;
  const expectedRowCount =
    countRows(selectShownRange(useChatStore.getState(), threadId)) + MIN_NEW_ROW_COUNT;
  return loadOlderPagesUntil(threadId, (thread) => countRows(thread) >= expectedRowCount);
}

/** An empty list never reaches its start, so `isListEmpty` loads without that signal. */
export function useOlderMessages(threadId: string, isListEmpty: boolean): MessagePaging {
  const hasOlder = useChatStore((state) => Boolean(selectShownRange(state, threadId)?.olderCursor));
  const { mutate: startLoad, isPending } = useMutation(
    { mutationFn: loadOlderRows },
    getSession().queryClient,
  );

  useEffect(() => {
    if (isListEmpty) startLoad(threadId);
  }, [isListEmpty, startLoad, threadId]);

  const loadPage = useCallback(() => {
    if (hasOlder && !isPending) startLoad(threadId);
  }, [hasOlder, isPending, startLoad, threadId]);

  if (!hasOlder) return { status: 'none', loadPage };
  return { status: isPending ? 'loading' : 'available', loadPage };
}
