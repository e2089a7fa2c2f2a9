import type { Thread } from '@rackmates/core/models/messages';
import type { ChatClient } from '../services/chat/chatClient';
import { INITIAL_CHAT_STATE } from '../services/chat/chatState';
import { createAccountStore } from './accountStore';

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
