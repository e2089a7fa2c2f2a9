import type { Thread } from '@rackmates/core/models/messages';
import { INITIAL_CHAT_STATE } from '../../services/chat/chatState';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

const MAX_PAGES_PER_LOAD = 10;

/** Written by the chat client only. */
export const useChatStore = createAccountStore(INITIAL_CHAT_STATE);

export function useThread(threadId: string): Thread | undefined {
  return useChatStore(({ threadsById }) => threadsById[threadId]);
}

/** Loads older pages until `isComplete` holds, the thread starts or `MAX_PAGES_PER_LOAD` are loaded. */
export async function loadOlderPagesUntil(
  threadId: string,
  isComplete: (thread: Thread) => boolean,
): Promise<void> {
  for (let pageCount = 0; pageCount < MAX_PAGES_PER_LOAD; pageCount += 1) {
    const thread = useChatStore.getState().threadsById[threadId];
    if (!thread?.olderCursor || isComplete(thread)) return;
    await getSession().chatClient.loadOlderMessages(threadId);
  }
}
