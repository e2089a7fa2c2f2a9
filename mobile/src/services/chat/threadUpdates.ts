/**
 * Pure updates of a device's copy of a thread. The copy holds every message from `olderCursor` on,
 * with every change up to `lastSequence`. Updates may be repeated and may arrive in any order.
 */
import {
  MAX_UNREAD_COUNT,
  MESSAGE_PAGE_SIZE,
  type Message,
  type MessagePage,
  type Thread,
  type ThreadSettings,
} from '@rackmates/core/models/messages';
import { isConversationMessage } from '@rackmates/core/rules/notices';
import { applyPinChange, refreshQuotes } from './messageReferences';

/** Whether messages from `senderId` count as unread. */
export type IsCountedSender = (senderId: string | null) => boolean;

/** Keeps the highest revision of each message. */
export function mergeMessages(stored: readonly Message[], received: readonly Message[]): Message[] {
  const messagesById = new Map(stored.map((message) => [message.id, message]));
  for (const message of received) {
    const storedRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision > storedRevision) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((left, right) => left.sequence - right.sequence);
}

/** `lastSequence` is the sequence number up to which no change is missing after this update. */
export function applyChanges(
  thread: Thread,
  { messages, lastSequence }: Omit<MessagePage, 'olderCursor'>,
  isCountedSender: IsCountedSender,
): Thread {
  const isUnapplied = ({ revision }: Message): boolean => revision > thread.lastSequence;
  const changedMessages = messages.filter(isUnapplied);
  if (changedMessages.length === 0 && lastSequence <= thread.lastSequence) return thread;

  const mergedMessages = mergeMessages(thread.messages, changedMessages);
  const unreadSequences = new Set(thread.unreadSequences);
  for (const message of mergedMessages.filter(isUnapplied)) {
    const { sequence, status, senderId } = message;
    const isCounted = isConversationMessage(message) && isCountedSender(senderId);
    if (sequence > thread.lastReadSequence && status === 'visible' && isCounted) {
      unreadSequences.add(sequence);
    } else {
      unreadSequences.delete(sequence);
    }
  }
  return {
    ...thread,
    messages: refreshQuotes(
      mergedMessages.filter(({ sequence }) => sequence >= (thread.olderCursor ?? 0)),
      changedMessages,
    ),
    pinnedMessage: changedMessages.reduce(applyPinChange, thread.pinnedMessage),
    unreadSequences: [...unreadSequences]
      .sort((left, right) => left - right)
      .slice(-MAX_UNREAD_COUNT),
    lastSequence: Math.max(thread.lastSequence, lastSequence),
  };
}

/** After a gap the message is shown at once, and `lastSequence` waits for the missing changes. */
export function applyMessage(
  thread: Thread,
  message: Message,
  isCountedSender: IsCountedSender,
): Thread {
  const isNextChange = message.revision === thread.lastSequence + 1;
  const lastSequence = isNextChange ? message.revision : thread.lastSequence;
  return applyChanges(thread, { messages: [message], lastSequence }, isCountedSender);
}

/** Changes to the page's messages were dropped while it was in flight, so `lastSequence` rewinds. */
export function prependPage(thread: Thread, page: MessagePage): Thread {
  return {
    ...thread,
    messages: mergeMessages(thread.messages, page.messages),
    olderCursor: page.olderCursor,
    lastSequence: Math.min(thread.lastSequence, page.lastSequence),
  };
}

export function trimToNewestPage(thread: Thread): Thread {
  if (thread.messages.length <= MESSAGE_PAGE_SIZE) return thread;
  const messages = thread.messages.slice(-MESSAGE_PAGE_SIZE);
  return { ...thread, messages, olderCursor: messages[0]?.sequence ?? null };
}

export function advanceReadMarker(thread: Thread, lastReadSequence: number): Thread {
  if (lastReadSequence <= thread.lastReadSequence) return thread;
  const unreadSequences = thread.unreadSequences.filter((sequence) => sequence > lastReadSequence);
  return { ...thread, lastReadSequence, unreadSequences };
}

export function applySettings(
  thread: Thread,
  { lastReadSequence, isMuted, settingsRevision }: ThreadSettings,
): Thread {
  const isNewer = settingsRevision > thread.settingsRevision;
  return advanceReadMarker(
    isNewer ? { ...thread, isMuted, settingsRevision } : thread,
    lastReadSequence,
  );
}

/** Replaces the copy with the server's newest page, keeping whatever in the copy is newer. */
export function applySnapshot(
  thread: Thread | undefined,
  snapshot: Thread,
  isCountedSender: IsCountedSender,
): Thread {
  if (!thread) return snapshot;
  if (snapshot.lastSequence < thread.lastSequence) return applySettings(thread, snapshot);
  return applyChanges(applySettings(snapshot, thread), thread, isCountedSender);
}

/** Takes a snapshot without its messages. A block alters `unreadSequences` at the same `lastSequence`. */
export function applySnapshotSummary(thread: Thread, snapshot: Thread): Thread {
  const nextThread = { ...applySettings(thread, snapshot), peer: snapshot.peer };
  if (snapshot.lastSequence !== thread.lastSequence) return nextThread;
  const unreadSequences = [
    ...snapshot.unreadSequences.filter((sequence) => sequence > nextThread.lastReadSequence),
    ...nextThread.unreadSequences.filter((sequence) => sequence > snapshot.lastSequence),
  ];
  return { ...nextThread, unreadSequences };
}
