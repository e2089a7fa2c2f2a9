import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { afterAll, expect, test } from 'vitest';
import { blockUser, getBootstrap } from '../../../../../test/support/accounts';
import { createCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { listMessages, sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

async function createCrewMates() {
  const alex = await server.createUser({ displayName: 'Alex' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const owner = await server.createUser({ displayName: 'Sam' });
  const crew = await createCrew(owner, [alex, maya]);
  return { alex, maya, owner, crew, threadId: getDirectThreadId(alex.id, maya.id) };
}

test('concurrent first messages create one thread, which the bootstrap lists', async () => {
  const { alex, maya, crew, threadId } = await createCrewMates();
  await Promise.all([sendMessage(alex, threadId, 'Hi'), sendMessage(maya, threadId, 'Hey')]);
  const { chat } = await getBootstrap(maya);
  expect(chat.threads).toMatchObject([
    { id: crew.id, peer: null },
    {
      id: threadId,
      peer: { displayName: 'Alex' },
      messages: { length: 2 },
      unreadSequences: { length: 1 },
    },
  ]);
});

test("the crew's owner cannot read, write or delete in the thread of two members", async () => {
  const { alex, owner, threadId } = await createCrewMates();
  const { id: messageId } = await sendMessage(alex, threadId, 'Private');
  const results = await Promise.allSettled([
    listMessages(owner, threadId),
    sendMessage(owner, threadId, 'Hello'),
    owner.callRoute(messageRoutes.deleteMessage, { params: { messageId } }),
  ]);
  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'not_found' } }));
});

test('a thread starts only with a crew-mate', async () => {
  const { alex } = await createCrewMates();
  const nonMember = await server.createUser();
  const results = await Promise.allSettled([
    sendMessage(nonMember, getDirectThreadId(nonMember.id, alex.id), 'Hi'),
    sendMessage(alex, getDirectThreadId(alex.id, alex.id), 'Hi'),
  ]);
  expect(results).toMatchObject([
    { reason: { code: 'not_found' } },
    { reason: { code: 'thread_read_only' } },
  ]);
});

test('a thread is read-only while its users share no crew', async () => {
  const { alex, maya, crew, threadId } = await createCrewMates();
  const message = await sendMessage(alex, threadId, 'Before');
  await leaveCrew(maya, crew.id);
  const params = { messageId: message.id, reactionId: 'reaction-fire' };
  const results = await Promise.allSettled([
    sendMessage(alex, threadId, 'During'),
    maya.callRoute(messageRoutes.addReaction, { params }),
  ]);
  expect(results).toMatchObject(Array(2).fill({ reason: { code: 'thread_read_only' } }));
  expect(await sendMessage(alex, threadId, 'Before', message.id)).toEqual(message);
  expect(await listMessages(maya, threadId)).toEqual([message]);

  await joinCrew(maya, crew);
  expect((await sendMessage(alex, threadId, 'After')).sequence).toBe(2);
});

test("a block stops messages both ways, and the blocked user's posts are not unread", async () => {
  const { alex, maya, owner, crew, threadId } = await createCrewMates();
  await sendMessage(alex, threadId, 'Before');
  await blockUser(maya, alex.id);
  const results = await Promise.allSettled(
    [alex, maya].map((sender) => sendMessage(sender, threadId, 'After')),
  );
  expect(results).toMatchObject(Array(2).fill({ reason: { code: 'user_blocked' } }));

  await sendMessage(alex, crew.id, 'Hidden');
  await sendMessage(owner, crew.id, 'Shown');
  const thread = await maya.callRoute(messageRoutes.getThread, { params: { threadId: crew.id } });
  expect(thread.unreadSequences).toEqual([4]);
});
