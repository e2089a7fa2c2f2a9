import { MESSAGE_PAGE_SIZE } from '@rackmates/core/models/messages';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isMessageShown } from '../services/chat/chatRows';
import { getBlockedUserIds } from '../stores/blockedUsersStore';
import { getChatClient, useChatStore } from '../stores/chatStore';

const MIN_NEW_ROW_COUNT = MESSAGE_PAGE_SIZE / 2;
const MAX_PAGES_PER_LOAD = 10;

export interface OlderMessages {
  status: 'none' | 'available' | 'loading';
  loadPage: () => void;
}

/** A page may hold little but messages of blocked users, so one load can take several. */
async function loadOlderRows(threadId: string): Promise<void> {
  const getThread = () => useChatStore.getState().threadsById[threadId];
  const blockedUserIds = getBlockedUserIds();
  const countRows = (): number =>
    getThread()?.messages.filter((message) => isMessageShown(message, blockedUserIds)).length ?? 0;
  const expectedRowCount = countRows() + MIN_NEW_ROW_COUNT;
  for (let pageCount = 0; pageCount < MAX_PAGES_PER_LOAD; pageCount += 1) {
    if (!getThread()?.olderCursor || countRows() >= expectedRowCount) return;
    await getChatClient().loadOlderMessages(threadId);
  }
}

/** An empty list never reaches its start, so `isListEmpty` loads without that signal. */
export function useOlderMessages(threadId: string, isListEmpty: boolean): OlderMessages {
  const hasOlder = useChatStore(({ threadsById }) => Boolean(threadsById[threadId]?.olderCursor));
  const { mutate: startLoad, isPending } = useMutation({ mutationFn: loadOlderRows });

  useEffect(() => {
    if (isListEmpty) startLoad(threadId);
  }, [isListEmpty, startLoad, threadId]);

  function loadPage(): void {
    if (hasOlder && !isPending) startLoad(threadId);
  }

  if (!hasOlder) return { status: 'none', loadPage };
  return { status: isPending ? 'loading' : 'available', loadPage };
}
