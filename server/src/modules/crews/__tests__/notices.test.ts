import { bootstrapRoutes } from '@rackmates/core/models/bootstrap';
import { crewRoutes } from '@rackmates/core/models/crews';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { weekRoutes } from '@rackmates/core/models/weeks';
import { afterAll, expect, test } from 'vitest';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { postCard } from '../../../../../test/support/cards';
import { createCrew, joinCrew, leaveCrew, removeMember } from '../../../../../test/support/crews';
import { listAllMessages, listCrewPosts, sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function createScenario() {
  const [alex, maya, sam] = await Promise.all(
    ['Alex', 'Maya', 'Sam'].map((displayName) => server.createUser({ displayName })),
  );
  const { id: crewId } = await createCrew(alex, [maya, sam]);
  return { alex, maya, sam, crewId };
}

test('joining, a changed goal, a removal, leaving and a new owner each get one notice', async () => {
  const { alex, maya, sam, crewId } = await createScenario();
  for (const weeklyGoal of [3, 4, 4]) {
    await alex.callRoute(weekRoutes.updateWeeklyGoal, { params: { crewId }, body: { weeklyGoal } });
  }
  await removeMember(alex, crewId, sam.id);
  await leaveCrew(alex, crewId);
  expect(await listAllMessages(maya, crewId)).toMatchObject([
    // These are the fields that release 1.0.0 draws.
    { senderId: maya.id, kind: 'text', status: 'visible', post: null, body: '(joined the crew)' },
    { senderId: sam.id, notice: { type: 'joined' } },
    { senderId: alex.id, notice: { type: 'goalChanged', weeklyGoal: 4 } },
    { senderId: sam.id, notice: { type: 'removed' } },
    { senderId: alex.id, notice: { type: 'left' } },
    { senderId: maya.id, notice: { type: 'ownerChanged' } },
  ]);
});

test('only what people write is unread', async () => {
  const { alex, maya, crewId } = await createScenario();
  const { sequence } = await sendMessage(maya, crewId, 'Tomorrow at six?');
  await postCard(maya, (await saveWorkout(maya, buildWorkout())).id);
  expect(await listCrewPosts(alex, crewId, 'card')).toHaveLength(1);
  const thread = await alex.callRoute(messageRoutes.getThread, { params: { threadId: crewId } });
  expect(thread.unreadSequences).toEqual([sequence]);
});

test('a notice cannot be edited, deleted or found by search, and loses its member on erasure', async () => {
  const { alex, maya, crewId } = await createScenario();
  const params = { messageId: (await listAllMessages(maya, crewId))[0].id };
  await expect(
    maya.callRoute(messageRoutes.editMessage, {
      params,
      body: { body: 'is the best', editedAt: server.services.clock.now() },
    }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await expect(alex.callRoute(messageRoutes.deleteMessage, { params })).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(
    await alex.callRoute(messageRoutes.searchMessages, {
      params: { threadId: crewId },
      query: { text: 'joined' },
    }),
  ).toMatchObject({ items: [] });
  await server.services.messages.eraseUserMessages(maya.id);
  expect((await listAllMessages(alex, crewId))[0]).toMatchObject({
    senderId: null,
    notice: { type: 'joined' },
  });
});

test('only a removed member is told, by event and in the bootstrap, until they rejoin', async () => {
  const { alex, maya, sam, crewId } = await createScenario();
  const events: unknown[] = [];
  for (const user of [alex, maya, sam]) {
    (await user.connectSocket()).onServerEvent('crew:removal', (removal) =>
      events.push([user.id, removal]),
    );
  }
  const listRemovals = async (user: TestUser) =>
    (await user.callRoute(bootstrapRoutes.getBootstrap)).crewRemovals;
  await leaveCrew(maya, crewId);
  const crew = await removeMember(alex, crewId, sam.id);
  await alex.callRoute(crewRoutes.updateCrew, {
    params: { crewId },
    body: { name: 'Secret name' },
  });

  const expectedRemoval = { crewId, crewName: 'Dawn Patrol', removedAt: expect.any(Number) };
  await expect.poll(() => events).toEqual([[sam.id, expectedRemoval]]);
  expect([[sam.id, ...(await listRemovals(sam))]]).toEqual(events);
  expect(await listRemovals(maya)).toEqual([]);
  await joinCrew(sam, crew);
  expect(await listRemovals(sam)).toEqual([]);
});

test("the owner's own deleted message is not marked as removed", async () => {
  const { alex, crewId } = await createScenario();
  const params = { messageId: (await sendMessage(alex, crewId, 'Oops')).id };
  expect(await alex.callRoute(messageRoutes.deleteMessage, { params })).not.toHaveProperty(
    'isRemovedByOwner',
  );
});
