import type { Message } from '@rackmates/core/models/messages';
import { isRowLoaded } from '../../services/chat/chatRows';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { getBlockedUserIds } from '../safety/blockedUsersStore';
import { setConversationOnly } from './chatFilterStore';
import { useChatStore } from './chatStore';

/** Each jump is a new object, so that a second jump to one message scrolls again. */
export interface MessageJump {
  /** `null` is the end of the thread. */
  messageId: string | null;
}

const useMessageJumpsStore = createAccountStore<Record<string, MessageJump | undefined>>({});

export function useMessageJump(threadId: string): MessageJump | undefined {
  return useMessageJumpsStore((jumps) => jumps[threadId]);
}

/** Returns whether the thread had an excerpt. */
function closeExcerpt(threadId: string): boolean {
  if (!useChatStore.getState().excerptsByThreadId[threadId]) return false;
  getSession().chatClient.getExcerpts().closeExcerpt(threadId);
  return true;
}

/** Scrolls an open thread to a message of any age. Rejects when it must be fetched and cannot be. */
export async function jumpToMessage({
  id,
  threadId,
  sequence,
  body,
}: Pick<Message, 'id' | 'threadId' | 'sequence' | 'body'>): Promise<void> {
  const thread = useChatStore.getState().threadsById[threadId];
  if (thread && isRowLoaded(thread, sequence, getBlockedUserIds())) closeExcerpt(threadId);
  else await getSession().chatClient.getExcerpts().loadExcerpt(threadId, sequence);
  if (body === null) setConversationOnly(threadId, false);
  useMessageJumpsStore.setState({ [threadId]: { messageId: id } });
}

/** Returns from an excerpt to the thread's newest page. */
export function leaveExcerpt(threadId: string): void {
  if (closeExcerpt(threadId)) useMessageJumpsStore.setState({ [threadId]: { messageId: null } });
}

export function clearMessageJump(threadId: string): void {
  closeExcerpt(threadId);
  useMessageJumpsStore.setState({ [threadId]: undefined });
}
