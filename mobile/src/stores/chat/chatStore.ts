import type { Message, Thread } from '@rackmates/core/models/messages';
import {
  INITIAL_CHAT_STATE,
  type ChatState,
  type MessageRange,
} from '../../services/chat/chatState';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

const MAX_PAGES_PER_LOAD = 10;

/** Written by the chat client only. */
export const useChatStore = createAccountStore(INITIAL_CHAT_STATE);

export const selectOutgoingMessages = (state: ChatState): ChatState['outgoingMessages'] =>
  state.outgoingMessages;

export function useThread(threadId: string): Thread | undefined {
  return useChatStore(({ threadsById }) => threadsById[threadId]);
}

/** The messages that the thread's screen shows: an excerpt after a distant jump, else its newest pages. */
export function selectShownRange(
  { excerptsByThreadId, threadsById }: ChatState,
  threadId: string,
): MessageRange | undefined {
  return excerptsByThreadId[threadId] ?? threadsById[threadId];
}

export function useHasExcerpt(threadId: string): boolean {
  return useChatStore(({ excerptsByThreadId }) => excerptsByThreadId[threadId] !== undefined);
}

export function useStoredMessage(
  threadId: string,
  messageId: string | undefined,
): Message | undefined {
  return useChatStore((state) => {
    const pinnedMessage = state.threadsById[threadId]?.pinnedMessage;
    if (pinnedMessage?.id === messageId) return pinnedMessage;
    return selectShownRange(state, threadId)?.messages.findLast(({ id }) => id === messageId);
  });
}

/** Loads older pages until `isComplete` holds, the thread starts or `MAX_PAGES_PER_LOAD` are loaded. */
export async function loadOlderPagesUntil(
  threadId: string,
  isComplete: (range: MessageRange) => boolean,
): Promise<void> {
  for (let pageCount = 0; pageCount < MAX_PAGES_PER_LOAD; pageCount += 1) {
    const range = selectShownRange(useChatStore.getState(), threadId);
    if (!range?.olderCursor || isComplete(range)) return;
    await getSession().chatClient.loadOlderMessages(threadId);
  }
}
