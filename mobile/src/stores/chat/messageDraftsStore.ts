import { messageEditSchema, newMessageSchema, type Message } from '@rackmates/core/models/messages';
import {
  joinDraftTexts,
  trimDraftText,
  type DraftText,
} from '@rackmates/core/rules/mentionEditing';
import { createQuote } from '@rackmates/core/rules/messageContent';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { getNow, getServices } from '../../services/appServices';
import type { DraftAttachments, OutgoingMessage } from '../../services/chat/chatState';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { useChatStore } from './chatStore';

/** The content of a composer. Its id is that of the thread, or on a card's screen that of the card's message. */
export interface MessageDraft extends DraftText, Omit<DraftAttachments, 'mentions'> {
  /** Set while the composer edits a sent message. */
  editedMessage?: Message;
}

const useMessageDraftsStore = createAccountStore<Record<string, string | undefined>>(
  {},
  { key: UNFINISHED_WORK_KEYS.messageDrafts, getSchema: () => z.record(z.string(), z.string()) },
);
/** An edit covers the composer's unsent draft, which returns after it. */
const useEditDraftsStore = createAccountStore<Record<string, MessageDraft | undefined>>({});

function buildDraft(body = '', attachments: DraftAttachments = {}): MessageDraft {
  return { ...attachments, body, mentions: attachments.mentions ?? [] };
}

function getMessageDraft(draftId: string): MessageDraft {
  return (
    useEditDraftsStore.getState()[draftId] ??
    buildDraft(
      useMessageDraftsStore.getState()[draftId],
      useChatStore.getState().draftAttachments[draftId]?.entity,
    )
  );
}

export function useMessageDraft(draftId: string): MessageDraft {
  const editDraft = useEditDraftsStore((drafts) => drafts[draftId]);
  const body = useMessageDraftsStore((drafts) => drafts[draftId]);
  const attachments = useChatStore(({ draftAttachments }) => draftAttachments[draftId]?.entity);
  return editDraft ?? buildDraft(body, attachments);
}

export function updateDraftAttachments(draftId: string, changes: DraftAttachments): void {
  getSession().chatClient.getAttachments().updateDraft(draftId, changes);
}

export function setDraftText(draftId: string, { body, mentions }: DraftText): void {
  const draft = getMessageDraft(draftId);
  if (draft.editedMessage)
    return useEditDraftsStore.setState({ [draftId]: { ...draft, body, mentions } });
  useMessageDraftsStore.setState({ [draftId]: body || undefined });
  if (!shallow(mentions, draft.mentions)) updateDraftAttachments(draftId, { mentions });
}

export function cancelEdit(draftId: string): void {
  useEditDraftsStore.setState({ [draftId]: undefined });
}

/** Resumes the message's unsent edit, also one that the server refused. */
export function startEdit(message: Message): void {
  const { body, mentions = [] } =
    useChatStore.getState().queuedEdits[message.id]?.entity ?? message;
  useEditDraftsStore.setState({
    [message.threadId]: { body: body ?? '', mentions, editedMessage: message },
  });
}

export function startReply(message: Message, draftId = message.threadId): void {
  cancelEdit(draftId);
  updateDraftAttachments(draftId, { replyToId: message.id, replyTo: createQuote(message) });
}

function queueEdit(draftId: string, message: Message, text: DraftText): boolean {
  // The edit is later than the version that it changes, whatever the difference between two clocks.
  const editedAt = Math.max(getNow(), message.editedAt ?? 0);
  const edit = messageEditSchema.safeParse({ ...text, editedAt });
  if (!edit.success) return false;
  getSession()
    .chatClient.getEditQueue()
    .saveEntity({ ...edit.data, id: message.id });
  cancelEdit(draftId);
  return true;
}

/** Builds the schema and the slur filter, so that Send does not wait for them. */
export function preloadMessageValidation(threadId: string): void {
  newMessageSchema.safeParse({ id: threadId, threadId, body: 'lift' });
}

/** Queues the draft and clears it. Keeps it and returns `false` when it is not a valid message. */
export function sendMessageDraft(threadId: string, draftId: string): boolean {
  const draft = getMessageDraft(draftId);
  const { editedMessage, mediaIds, replyToId, replyTo } = draft;
  const { body, mentions } = trimDraftText(draft);
  if (body === '' && !(editedMessage ?? draft).mediaIds?.length) return false;
  if (editedMessage) return queueEdit(draftId, editedMessage, { body, mentions });
  const message = newMessageSchema.safeParse({
    id: getServices().generateId(),
    threadId,
    body,
    replyToId,
    mentions: mentions.length > 0 ? mentions : undefined,
    mediaIds: mediaIds?.length ? mediaIds : undefined,
  });
  if (!message.success) return false;
  const { chatClient } = getSession();
  chatClient.sendMessage({ ...message.data, replyTo, createdAt: getNow() });
  useMessageDraftsStore.setState({ [draftId]: undefined });
  if (draftId in useChatStore.getState().draftAttachments)
    chatClient.getAttachments().removeDraft(draftId);
  return true;
}

/** Moves a refused message back into the composer, ahead of anything typed since. */
export function editFailedMessage(message: OutgoingMessage): void {
  const { id, threadId, body, mentions = [], mediaIds = [] } = message;
  cancelEdit(threadId);
  const draft = getMessageDraft(threadId);
  setDraftText(threadId, joinDraftTexts({ body, mentions }, draft));
  const { replyToId, replyTo } = message.replyToId ? message : draft;
  updateDraftAttachments(threadId, {
    replyToId,
    replyTo,
    mediaIds: [...mediaIds, ...(draft.mediaIds ?? [])],
  });
  getSession().chatClient.discardMessage(id);
}
