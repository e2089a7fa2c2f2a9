import type { Thread } from '@rackmates/core/models/messages';
import type { ChatClient } from '../services/chat/chatClient';
import { INITIAL_CHAT_STATE } from '../services/chat/chatState';
import { createAccountStore } from './accountStore';

const MAX_PAGES_PER_LOAD = 10;

/** Written by the chat client only. */
export const useChatStore = createAccountStore(INITIAL_CHAT_STATE);

export function useThread(threadId: string): Thread | undefined {
  return useChatStore(({ threadsById }) => threadsById[threadId]);
}

// Kept after sign-out, stopped, for screens that are unmounting.
let chatClient: ChatClient | undefined;

export function installChatClient(client: ChatClient): void {
  chatClient = client;
}

export function getChatClient(): ChatClient {
  if (!chatClient) throw new Error('getChatClient was called before sign-in');
  return chatClient;
}

/** Loads older pages until `isComplete` holds, the thread starts or `MAX_PAGES_PER_LOAD` are loaded. */
export async function loadOlderPagesUntil(
  threadId: string,
  isComplete: (thread: Thread) => boolean,
): Promise<void> {
  for (let pageCount = 0; pageCount < MAX_PAGES_PER_LOAD; pageCount += 1) {
    const thread = useChatStore.getState().threadsById[threadId];
    if (!thread?.olderCursor || isComplete(thread)) return;
    await getChatClient().loadOlderMessages(threadId);
  }
}
