/** Pure updates of the copies that other records hold of a message. Each keeps the highest revision. */
import type { Discussion, Message } from '@rackmates/core/models/messages';
import { createQuote } from '@rackmates/core/rules/messageContent';
import type { DraftAttachments } from './chatState';

export function refreshQuotes<Reply extends Pick<DraftAttachments, 'replyToId' | 'replyTo'>>(
  messages: readonly Reply[],
  changes: readonly Message[],
): Reply[] {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  return messages.map((message) => {
    const original = changesById.get(message.replyToId ?? '');
    return original && original.revision > (message.replyTo?.revision ?? 0)
      ? { ...message, replyTo: createQuote(original) }
      : message;
  });
}

export function applyPinChange(
  pinnedMessage: Message | undefined,
  change: Message,
): Message | undefined {
  if (pinnedMessage && change.revision <= pinnedMessage.revision) return pinnedMessage;
  if (change.isPinned && change.status === 'visible') return change;
  return change.id === pinnedMessage?.id ? undefined : pinnedMessage;
}

/** Returns each visible post of a card with its replies. `messages` holds one copy of each, in order. */
export function buildDiscussions(cardId: string, messages: readonly Message[]): Discussion[] {
  return messages
    .filter(({ post, refId }) => post?.kind === 'card' && refId === cardId)
    .map((message) => ({
      message,
      replies: messages.filter(({ replyToId }) => replyToId === message.id),
    }));
}
