import { newMessageSchema, type NewMessage } from '@rackmates/core/models/messages';
import { z } from 'zod';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { getNow, getServices } from '../../services/appServices';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

/** The unsent text of each composer, by thread id. */
const useMessageDraftsStore = createAccountStore<Record<string, string | undefined>>(
  {},
  { key: UNFINISHED_WORK_KEYS.messageDrafts, schema: z.record(z.string(), z.string()) },
);

export function useMessageDraft(threadId: string): string {
  return useMessageDraftsStore((drafts) => drafts[threadId] ?? '');
}

export function setMessageDraft(threadId: string, text: string): void {
  useMessageDraftsStore.setState({ [threadId]: text || undefined });
}

/** Queues the draft and clears it. Keeps it and returns `false` when it is not a valid message. */
export function sendMessageDraft(threadId: string): boolean {
  const body = useMessageDraftsStore.getState()[threadId];
  const message = newMessageSchema.safeParse({ id: getServices().generateId(), threadId, body });
  if (!message.success) return false;
  getSession().chatClient.sendMessage({ ...message.data, createdAt: getNow() });
  setMessageDraft(threadId, '');
  return true;
}

/** Moves a refused message back into the composer, ahead of anything typed since. */
export function editFailedMessage({ id, threadId, body }: NewMessage): void {
  const draft = useMessageDraftsStore.getState()[threadId];
  setMessageDraft(threadId, draft ? `${body}\n${draft}` : body);
  getSession().chatClient.discardMessage(id);
}
