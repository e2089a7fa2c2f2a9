import { createAccountStore } from '../account/accountStore';

/** Whether each thread hides its posts and notices, by thread id. */
const useChatFilterStore = createAccountStore<Record<string, boolean>>({});

export function isConversationOnly(threadId: string): boolean {
  return useChatFilterStore.getState()[threadId] === true;
}

export function useIsConversationOnly(threadId: string): boolean {
  return useChatFilterStore((state) => state[threadId] === true);
}

export function setConversationOnly(threadId: string, isEnabled: boolean): void {
  useChatFilterStore.setState({ [threadId]: isEnabled });
}
