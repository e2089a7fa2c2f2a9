import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { blockUser } from '../../../../../test/support/accounts';
import { createCrew } from '../../../../../test/support/crews';
import { sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { selectMatchingIds } from '../searchRepository';

const server = await startTestServer();
afterAll(server.close);
const { database, pool } = server.services;

async function searchBodies(
  user: TestUser,
  threadId: string,
  text: string,
  cursor?: string,
): Promise<string[]> {
  const { items, nextCursor } = await user.callRoute(messageRoutes.searchMessages, {
    params: { threadId },
    query: { text, cursor },
  });
  const bodies = items.map(({ body }) => body);
  return nextCursor
    ? [...bodies, ...(await searchBodies(user, threadId, text, nextCursor))]
    : bodies;
}

test('search matches the starts of words in any order, case, accent and script', async () => {
  const user = await server.createUser();
  const { id } = await createCrew(user, []);
  const bodies = [
    'Squats tomorrow at six?',
    'Café after (www.iron-works.test)',
    '明日はスクワット',
    'It’s 102.5kg🔥',
  ];
  for (const body of bodies) await sendMessage(user, id, body);
  const expectedIndexesByText = {
    'SIX squat': [0],
    a: [1, 0],
    cafe: [1],
    'iron-works': [1],
    スクワット: [2],
    "it's 102.5": [3],
    '🔥': [3],
    'squats cafe': [],
    "%_ ' \\ :* & | !": [],
  };
  for (const [text, indexes] of Object.entries(expectedIndexesByText)) {
    expect(await searchBodies(user, id, text), text).toEqual(indexes.map((index) => bodies[index]));
  }
});

test('search follows edits, and leaves out deleted messages, blocked senders and other threads', async () => {
  const [user, blockedUser] = [await server.createUser(), await server.createUser()];
  const { id } = await createCrew(user, [blockedUser]);
  await sendMessage(user, (await createCrew(user, [])).id, 'Bench elsewhere');
  await sendMessage(blockedUser, id, 'Bench blocked');
  await blockUser(user, blockedUser.id);
  const deleted = await sendMessage(user, id, 'Bench deleted');
  await user.callRoute(messageRoutes.deleteMessage, { params: { messageId: deleted.id } });
  const edited = await sendMessage(user, id, 'Squat');
  await user.callRoute(messageRoutes.editMessage, {
    params: { messageId: edited.id },
    body: { body: 'Bench edited', editedAt: server.clock.now() },
  });

  expect(await searchBodies(user, id, 'bench')).toEqual(['Bench edited']);
  expect(await searchBodies(user, id, 'squat')).toEqual([]);
});

test('in a long thread, search pages through every match without a sequential scan', async () => {
  const user = await server.createUser();
  const { id: threadId } = await createCrew(user, []);
  await pool.query(
    `INSERT INTO messages (id, thread_id, sequence, revision, sender_id, kind, body, created_at)
    SELECT gen_random_uuid(), $1, n, n, $2, 'text',
      CASE WHEN n % 200 = 0 THEN 'Chalk ' || n ELSE 'Squat' END, now()
    FROM generate_series(100, 10000) AS n`,
    [threadId, user.id],
  );
  await pool.query('UPDATE threads SET last_sequence = 10000 WHERE id = $1', [threadId]);
  await pool.query('ANALYZE messages');

  expect(await searchBodies(user, threadId, 'chalk')).toEqual(
    Array.from({ length: 50 }, (_, index) => `Chalk ${10_000 - 200 * index}`),
  );

  const query = selectMatchingIds({
    viewerId: user.id,
    threadId,
    text: 'squat',
    before: 10_001,
    maxCount: 21,
  });
  const { rows } = await sql<object>`EXPLAIN ANALYZE ${query}`.execute(database);
  const plan = rows.flatMap((row) => Object.values(row)).join('\n');
  expect(plan).not.toContain('Seq Scan on messages');
  expect(plan).toContain('Index Scan Backward using messages_thread_id_sequence_key');
  expect(plan).toMatch(/Bitmap Index Scan on messages_search_terms_idx.*never executed/);
});
