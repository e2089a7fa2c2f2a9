import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { MAX_CATCH_UP_CHANGES, MAX_UNREAD_COUNT } from '@rackmates/core/models/messages';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createCrew,
  findCrew,
  joinCrew,
  leaveCrew,
  removeMember,
} from '../../../../../test/support/crews';
import { countBlockedQueries } from '../../../../../test/support/databaseLocks';
import {
  listMessages,
  recordMessageEvents,
  sendMessage,
  sendNumberedMessages,
} from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

/** The notices of the two members who join take sequence numbers 1 and 2. */
async function createChat() {
  const owner = await server.createUser({ displayName: 'Alex' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const sam = await server.createUser({ displayName: 'Sam' });
  const crew = await createCrew(owner, [maya, sam]);
  return { owner, maya, sam, crew, threadId: crew.id, params: { threadId: crew.id } };
}

describe('sendMessage', () => {
  test('delivers the acknowledged message to the members and stores it', async () => {
    const { owner, maya, threadId } = await createChat();
    const events = await recordMessageEvents(maya);
    const message = await sendMessage(owner, threadId, ' <b>7 am</b> 💪 ');
    expect(message).toMatchObject({ sequence: 3, senderId: owner.id, body: '<b>7 am</b> 💪' });
    await expect.poll(() => events).toEqual([{ name: 'message:new', message }]);
    expect(await listMessages(maya, threadId)).toEqual([message]);
  });

  test('stores one message for concurrent retries, and restores no deleted one', async () => {
    const { owner, maya, threadId } = await createChat();
    const messageId = randomUUID();
    const retrySend = () => sendMessage(owner, threadId, 'Once', messageId);
    await Promise.all([retrySend(), retrySend(), retrySend()]);
    await owner.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
    expect(await retrySend()).toMatchObject({ status: 'deleted', body: null });
    expect(await listMessages(maya, threadId)).toHaveLength(1);
    await expect(sendMessage(maya, threadId, 'Mine', messageId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('numbers concurrent messages without a gap', async () => {
    const { owner, maya, sam, threadId } = await createChat();
    const senders = Array.from({ length: 10 }, () => [owner, maya, sam]).flat();
    await Promise.all(senders.map((sender) => sendMessage(sender, threadId, 'Go')));
    expect((await listMessages(owner, threadId)).map(({ sequence }) => sequence)).toEqual(
      senders.map((_, index) => index + 3),
    );
  });

  test('does not reach a member whose removal commits while the send waits', async () => {
    const { owner, maya, threadId } = await createChat();
    const { messages, pool, runTransaction } = server.services;
    const events = await recordMessageEvents(maya);
    const { pendingSend } = await runTransaction(async (transaction) => {
      const change = { type: 'left', crewId: threadId, userId: maya.id } as const;
      await messages.applyMembershipChange(transaction, change);
      const pendingSend = sendMessage(owner, threadId, 'Secret');
      await expect.poll(() => countBlockedQueries(pool)).toBe(1);
      return { pendingSend };
    });
    await pendingSend;
    await sendMessage(maya, (await createCrew(maya)).id, 'Later');
    expect(events.map(({ message }) => message.body)).toEqual(['Later']);
  });

  test('accepts 2,000 code points and refuses more, or none', async () => {
    const { owner, threadId } = await createChat();
    expect((await sendMessage(owner, threadId, '💪'.repeat(2000))).body).toHaveLength(4000);
    for (const body of ['a'.repeat(2001), ' \n', 'a\0']) {
      await expect(sendMessage(owner, threadId, body)).rejects.toMatchObject({
        code: 'invalid_input',
      });
    }
  });

  test('refuses the 61st message of a minute', async () => {
    const { owner, threadId } = await createChat();
    const results = await Promise.allSettled(
      Array.from({ length: 61 }, () => sendMessage(owner, threadId, 'Go')),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'rate_limited' } },
    ]);
  });
});

describe('history', () => {
  test('pages by keyset, and a new member reads all of it with none unread', async () => {
    const { owner, crew, params, threadId } = await createChat();
    const bodies = await sendNumberedMessages(server, owner.id, threadId, 60);
    const newMember = await server.createUser();
    await joinCrew(newMember, crew);
    expect(await newMember.callRoute(messageRoutes.getThread, { params })).toMatchObject({
      olderCursor: 34,
      unreadSequences: [],
    });
    expect((await listMessages(newMember, threadId)).map(({ body }) => body)).toEqual(bodies);
  });

  test('keeps the names of those who left until they rejoin', async () => {
    const { owner, maya, sam, crew } = await createChat();
    await leaveCrew(maya, crew.id);
    await joinCrew(maya, await removeMember(owner, crew.id, sam.id));
    expect((await findCrew(owner, crew.id))?.formerMembers).toMatchObject([{ displayName: 'Sam' }]);
  });

  test('listChanges returns new, deleted and reacted messages once each', async () => {
    const { owner, maya, params, threadId } = await createChat();
    const first = await sendMessage(owner, threadId, 'First');
    const second = await sendMessage(owner, threadId, 'Second');
    await sendMessage(owner, threadId, 'Unchanged');
    await owner.callRoute(messageRoutes.deleteMessage, { params: { messageId: second.id } });
    for (const reactionId of ['reaction-flex', 'reaction-clap']) {
      await maya.callRoute(messageRoutes.addReaction, {
        params: { messageId: first.id, reactionId },
      });
    }
    await sendMessage(owner, threadId, 'New');
    expect(
      await maya.callRoute(messageRoutes.listChanges, { params, query: { after: 5 } }),
    ).toMatchObject({
      lastSequence: 9,
      messages: [
        { id: second.id, status: 'deleted' },
        {
          id: first.id,
          reactions: [{ reactionId: 'reaction-flex' }, { reactionId: 'reaction-clap' }],
        },
        { body: 'New' },
      ],
    });
  });

  test('a long gap reloads the newest page, with a bounded unread count', async () => {
    const { owner, maya, params, threadId } = await createChat();
    await sendNumberedMessages(server, owner.id, threadId, MAX_CATCH_UP_CHANGES + 1);
    expect(
      await maya.callRoute(messageRoutes.listChanges, { params, query: { after: 0 } }),
    ).toMatchObject({
      type: 'reload',
      thread: { messages: { length: 30 }, unreadSequences: { length: MAX_UNREAD_COUNT } },
    });
  });
});

test('unread messages exclude own and deleted ones, and the read marker only advances', async () => {
  const { owner, maya, params, threadId } = await createChat();
  await sendNumberedMessages(server, owner.id, threadId, 3);
  await sendMessage(maya, threadId, 'Mine');
  const { id: messageId } = await sendMessage(owner, threadId, 'Deleted');
  await owner.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
  const updateSettings = (body: { lastReadSequence?: number; isMuted?: boolean }) =>
    maya.callRoute(messageRoutes.updateThreadSettings, { params, body });

  await updateSettings({ lastReadSequence: 3 });
  await updateSettings({ lastReadSequence: 0, isMuted: true });

  expect((await maya.callRoute(messageRoutes.getThread, { params })).unreadSequences).toEqual([
    4, 5,
  ]);
  expect(await updateSettings({ lastReadSequence: 999 })).toEqual({
    lastReadSequence: 8,
    isMuted: true,
    settingsRevision: 3,
  });
});

test('a reaction is idempotent, removable, and refused unless owned', async () => {
  const { owner, maya, threadId } = await createChat();
  const { id: messageId } = await sendMessage(owner, threadId, 'PR day');
  const params = { messageId, reactionId: 'reaction-fire' };
  await maya.callRoute(messageRoutes.addReaction, { params });
  expect(await maya.callRoute(messageRoutes.addReaction, { params })).toMatchObject({
    revision: 4,
    reactions: [{ userId: maya.id, reactionId: 'reaction-fire' }],
  });
  expect((await owner.callRoute(messageRoutes.removeReaction, { params })).reactions).toHaveLength(
    1,
  );
  expect((await maya.callRoute(messageRoutes.removeReaction, { params })).reactions).toEqual([]);
  await expect(
    maya.callRoute(messageRoutes.addReaction, {
      params: { messageId, reactionId: 'reaction-goat' },
    }),
  ).rejects.toMatchObject({ code: 'item_not_owned' });
});

test("the owner deletes any message with its reactions, and a member not another's", async () => {
  const { owner, maya, sam, threadId } = await createChat();
  const params = { messageId: (await sendMessage(maya, threadId, 'Spam')).id };
  await sam.callRoute(messageRoutes.addReaction, {
    params: { ...params, reactionId: 'reaction-fire' },
  });
  await expect(sam.callRoute(messageRoutes.deleteMessage, { params })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await owner.callRoute(messageRoutes.deleteMessage, { params });
  expect(await listMessages(sam, threadId)).toMatchObject([
    { status: 'deleted', body: null, reactions: [], isRemovedByOwner: true },
  ]);
});

test("eraseUserMessages empties the user's messages and removes their reactions", async () => {
  const { owner, maya, params, threadId } = await createChat();
  const { id: messageId } = await sendMessage(owner, threadId, 'Stays');
  await sendMessage(maya, threadId, 'Goes');
  await maya.callRoute(messageRoutes.addReaction, {
    params: { messageId, reactionId: 'reaction-fire' },
  });
  await server.services.messages.eraseUserMessages(maya.id);
  expect(
    await owner.callRoute(messageRoutes.listChanges, { params, query: { after: 5 } }),
  ).toMatchObject({ lastSequence: 8, messages: { length: 3 } });
  expect(await listMessages(owner, threadId)).toMatchObject([
    { body: 'Stays', reactions: [] },
    { status: 'anonymized', senderId: null, body: null },
  ]);
});
