import type { Message } from '@rackmates/core/models/messages';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { buildMessage, buildStreakPost } from '../../../../../test/factories/messages';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildChatRows } from '../chatRows';
import type { OutgoingMessage } from '../chatState';

interface RowOptions {
  olderCursor?: number | null;
  outgoingMessages?: OutgoingMessage[];
  firstUnreadSequence?: number;
  isConversationOnly?: boolean;
}

/** Returns the row types, with brackets around each group. */
function describeRows(
  messageFields: Partial<Message>[],
  {
    olderCursor = null,
    outgoingMessages = [],
    firstUnreadSequence,
    isConversationOnly,
  }: RowOptions = {},
): string {
  const messages = messageFields.map((fields, index) =>
    buildMessage({ sequence: index + 1, senderId: 'maya', ...fields }),
  );
  return buildChatRows({
    thread: { messages, olderCursor },
    outgoingMessages,
    firstUnreadSequence,
    isConversationOnly,
    viewerId: 'viewer',
    blockedUserIds: new Set(['blocked']),
  })
    .map((row) =>
      'message' in row
        ? `${row.isGroupStart ? '[' : ''}${row.type}${'+'.repeat(row.attachments?.length ?? 0)}${row.isGroupEnd ? ']' : ''}`
        : row.type,
    )
    .join(' ');
}

test('a group ends at another sender, a post, a pause of over 5 minutes or a new day', () => {
  expect(
    describeRows([
      {},
      { status: 'deleted', body: null },
      { senderId: 'sam' },
      { kind: 'streak', body: null, post: buildStreakPost() },
      {},
      { createdAt: TEST_START_TIME + 6 * MINUTE_MS },
      { createdAt: TEST_START_TIME + DAY_MS },
    ]),
  ).toBe('day [text deleted] [text] [post] [text] [text] day [text]');
});

test('the unread marker splits a group', () => {
  expect(describeRows([{}, {}, {}], { firstUnreadSequence: 2 })).toBe(
    'day [text] unreadMarker [text text]',
  );
});

test('retracted posts and messages of blocked users have no row', () => {
  expect(describeRows([{}, { status: 'retracted' }, { senderId: 'blocked' }, {}])).toBe(
    'day [text text]',
  );
});

test('the oldest loaded message waits for its predecessor', () => {
  expect(describeRows([{}, {}, {}], { olderCursor: 1 })).toBe('text text]');
});

test('queued messages come last, without a duplicate of one that is already stored', () => {
  const outgoingMessages = ['stored', 'queued'].map((id) => ({
    id,
    threadId: 'thread',
    body: 'Hello',
    createdAt: TEST_START_TIME - DAY_MS,
    errorCode: null,
  }));
  expect(describeRows([{ id: 'stored', senderId: 'viewer' }], { outgoingMessages })).toBe(
    'day [text outgoing]',
  );
});

const buildPost = (kind: string, refId: string) => ({ kind, refId, body: null, post: { kind } });

test("PR and rank posts attach to their workout's card, before or after it", () => {
  expect(
    describeRows([
      buildPost('pr', 'push'),
      {},
      buildPost('card', 'push'),
      buildPost('rank', 'push'),
      buildPost('card', 'pull'),
    ]),
  ).toBe('day [text] [post++] [post]');
});

test('a PR post stands alone when its card is missing or deleted', () => {
  const deletedCard = { ...buildPost('card', 'push'), status: 'deleted', post: null };
  expect(describeRows([buildPost('pr', 'pull'), buildPost('pr', 'push'), deletedCard])).toBe(
    'day [post] [post] [deleted]',
  );
});

test('the conversation filter hides posts and notices, and keeps the only text of a page', () => {
  const messages = [
    buildPost('card', 'push'),
    { notice: { type: 'joined' } },
    {},
    buildPost('pr', 'pull'),
  ];
  expect(describeRows(messages)).toBe('day [post] [notice] [text] [post]');
  expect(describeRows(messages, { isConversationOnly: true, olderCursor: 1 })).toBe('day [text]');
});
