import {
  isMessageUnsupported,
  type Message,
  type Post,
  type Thread,
} from '@rackmates/core/models/messages';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { isConversationMessage } from '@rackmates/core/rules/notices';
import type { OutgoingMessage } from './chatState';

/** Consecutive bubbles of one sender form a group unless they are further apart than this. */
const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface GroupPosition {
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

type MessageEntry =
  | { type: 'text'; message: Message }
  | { type: 'deleted' | 'unsupported'; message: Message }
  | { type: 'notice'; message: Message }
  | {
      type: 'post';
      message: Message;
      post: Post;
      /** The PR and rank messages of a card's workout, which have no row of their own. */
      attachments?: Message[];
    }
  | { type: 'outgoing'; message: OutgoingMessage };

export type ChatRow = { id: string } & (
  { type: 'day'; timestamp: number } | { type: 'unreadMarker' } | (MessageEntry & GroupPosition)
);

interface ChatRowsInput {
  thread: Pick<Thread, 'messages' | 'olderCursor'> | undefined;
  outgoingMessages: readonly OutgoingMessage[];
  viewerId: string;
  blockedUserIds: ReadonlySet<string>;
  /** The `sequence` of the message above which the unread marker is drawn. */
  firstUnreadSequence: number | undefined;
  /** Leaves out posts and notices. */
  isConversationOnly?: boolean;
}

export function isMessageShown(message: Message, blockedUserIds: ReadonlySet<string>): boolean {
  const isBlocked = message.senderId !== null && blockedUserIds.has(message.senderId);
  return message.status !== 'retracted' && !isBlocked;
}

/** A message gets its row once a shown predecessor, or the start of the thread, is loaded. */
export function isRowLoaded(
  { messages, olderCursor }: Pick<Thread, 'messages' | 'olderCursor'>,
  sequence: number,
  blockedUserIds: ReadonlySet<string>,
): boolean {
  return (
    !olderCursor ||
    messages.some(
      (message) => message.sequence < sequence && isMessageShown(message, blockedUserIds),
    )
  );
}

function createEntry(message: Message): MessageEntry {
  if (isMessageUnsupported(message)) return { type: 'unsupported', message };
  if (message.notice) return { type: 'notice', message };
  if (message.post) return { type: 'post', message, post: message.post };
  return { type: message.status === 'visible' ? 'text' : 'deleted', message };
}

/** Moves each PR and rank post into the entry of its workout's card, if there is one. */
function attachAchievements(entries: readonly MessageEntry[]): MessageEntry[] {
  const cardsByWorkoutId = new Map(
    entries.flatMap((entry) =>
      entry.type === 'post' && entry.post.kind === 'card' ? [[entry.message.refId, entry]] : [],
    ),
  );
  const remainingEntries: MessageEntry[] = [];
  for (const entry of entries) {
    const isAchievement = entry.type === 'post' && ['pr', 'rank'].includes(entry.post.kind);
    const card = isAchievement && cardsByWorkoutId.get(entry.message.refId);
    if (card) (card.attachments ??= []).push(entry.message);
    else remainingEntries.push(entry);
  }
  return remainingEntries;
}

function listEntries(input: ChatRowsInput): MessageEntry[] {
  const { thread, outgoingMessages, blockedUserIds, isConversationOnly } = input;
  const messages = thread?.messages ?? [];
  const shownMessages = messages.filter(
    (message) =>
      isMessageShown(message, blockedUserIds) &&
      (!isConversationOnly || isConversationMessage(message)),
  );
  return [
    ...attachAchievements(shownMessages.map(createEntry)),
    ...outgoingMessages
      // A message whose acknowledgement was lost is both stored and still queued.
      .filter(({ id }) => !messages.some((message) => message.id === id))
      .map((message): MessageEntry => ({ type: 'outgoing', message })),
  ];
}

const isBubble = ({ type }: MessageEntry): boolean => type !== 'post' && type !== 'notice';

function isSameDay(earlier: MessageEntry, later: MessageEntry): boolean {
  const getDay = ({ message }: MessageEntry): number =>
    new Date(message.createdAt).setHours(0, 0, 0, 0);
  // A message queued yesterday follows today's without going back a day.
  return getDay(later) <= getDay(earlier);
}

/** Returns the rows of a chat, oldest first. */
export function buildChatRows(input: ChatRowsInput): ChatRow[] {
  const { thread, viewerId, firstUnreadSequence } = input;
  const getSenderId = (entry: MessageEntry): string | null =>
    entry.type === 'outgoing' ? viewerId : entry.message.senderId;
  const isFirstUnread = (entry: MessageEntry): boolean =>
    entry.type !== 'outgoing' && entry.message.sequence === firstUnreadSequence;

  function isSameGroup(earlier?: MessageEntry, later?: MessageEntry): boolean {
    if (!earlier || !later || !isBubble(earlier) || !isBubble(later)) return false;
    return (
      getSenderId(earlier) === getSenderId(later) &&
      later.message.createdAt - earlier.message.createdAt <= MAX_GROUP_INTERVAL_MS &&
      isSameDay(earlier, later) &&
      !isFirstUnread(later)
    );
  }

  return listEntries(input).flatMap((entry, index, entries) => {
    const previous = entries[index - 1];
    // A row's height depends on its predecessor. Until that is loaded the row is left out, so that
    // an older page resizes nothing on screen.
    const isOldestEntry = !previous && thread && entry.type !== 'outgoing';
    if (isOldestEntry && !isRowLoaded(thread, entry.message.sequence, input.blockedUserIds))
      return [];
    const { id, createdAt } = entry.message;
    const rows: ChatRow[] = [];
    if (!previous || !isSameDay(previous, entry)) {
      rows.push({ type: 'day', id: `day:${id}`, timestamp: createdAt });
    }
    if (isFirstUnread(entry)) rows.push({ type: 'unreadMarker', id: `unread:${id}` });
    const isGroupStart = !isSameGroup(previous, entry);
    const isGroupEnd = !isSameGroup(entry, entries[index + 1]);
    return [...rows, { ...entry, id, isGroupStart, isGroupEnd }];
  });
}

/** Returns the index of the row that shows a message, alone or attached to a card; else -1. */
export function findRowIndex(rows: readonly ChatRow[], messageId: string): number {
  const hasMessageId = ({ id }: { id: string }): boolean => id === messageId;
  return rows.findIndex(
    (row) => hasMessageId(row) || (row.type === 'post' && row.attachments?.some(hasMessageId)),
  );
}
