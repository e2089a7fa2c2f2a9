import { authRoutes, getSessionId } from '@rackmates/core/models/auth';
import { cardRoutes } from '@rackmates/core/models/cards';
import { MESSAGE_CHANGE_EVENTS } from '@rackmates/core/models/messageChangeEvents';
import { DAY_MS, getWeekStart } from '@rackmates/core/rules/calendar';
import { HEARTBEATS_KEY } from '@rackmates/server/infrastructure/realtime/cluster';
import { Redis } from 'ioredis';
import { PgBoss } from 'pg-boss';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildWorkout } from '../factories/workouts';
import { createAnonymousClient } from '../support/accounts';
import { fetchMedia, postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import {
  listCrewPosts,
  listMessages,
  sendMessage,
  sendNumberedMessages,
} from '../support/messages';
import { connectTestUser, type TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';
import { createTestCluster, type ClusterProcess } from './testCluster';

/** Longer than the client's greatest reconnection backoff. */
const RECOVERY = { timeout: 60_000 };

const { close, nodes, objectStore, redis, seedServer } = await createTestCluster();
afterAll(close);
beforeAll(async () => {
  await redis.start();
  await Promise.all(nodes.map(({ start }) => start()));
});
beforeEach(() => seedServer.clock.setTime(Date.now()));

function createClient({ url }: { url: string }, user: TestUser): TestUser {
  const client = connectTestUser(url, user, user.token);
  onTestFinished(client.socketClient.disconnect);
  return client;
}

async function connectNewUser(node: ClusterProcess): Promise<TestUser> {
  const client = createClient(node, await seedServer.createUser());
  await client.connectSocket();
  return client;
}

async function createCrewAcross(crewNodes: ClusterProcess[]) {
  const users = await Promise.all(crewNodes.map(connectNewUser));
  return { users, crewId: (await createCrew(users[0], users.slice(1))).id };
}

/** Leaves out notices, which may still be on their way from the crew's creation. */
function recordEvents({ socketClient }: TestUser, name): unknown[] {
  const payloads = [];
  socketClient.onServerEvent(name, (payload) => payload.notice ?? payloads.push(payload));
  return payloads;
}

function recordConnectionChanges({ socketClient }: TestUser): boolean[] {
  const changes = [];
  socketClient.onConnectionChange((isConnected) => changes.push(isConnected));
  return changes;
}

/** Follows a thread as the app does: by its events, and by a fetch after each reconnect. */
function followThread(user: TestUser, threadId: string): () => (string | null)[] {
  const bodies = [];
  const applyMessage = ({ sequence, body, notice }) => notice ?? (bodies[sequence] = body);
  for (const name of MESSAGE_CHANGE_EVENTS) user.socketClient.onServerEvent(name, applyMessage);
  user.socketClient.onConnectionChange(async (isConnected) => {
    if (isConnected) (await listMessages(user, threadId).catch(() => [])).forEach(applyMessage);
  });
  return () => Object.values(bodies);
}

function signOut({ url }: { url: string }, { token }: TestUser) {
  return createAnonymousClient(url).callRoute(authRoutes.signOut, {
    body: { sessionId: getSessionId(token) },
  });
}

async function expectChatBothWays(): Promise<void> {
  const { users, crewId } = await createCrewAcross(nodes);
  const eventLists = users.map((user) => recordEvents(user, 'message:new'));
  const messages = [];
  for (const sender of users) {
    for (let index = 0; index < 10; index += 1)
      messages.push(await sendMessage(sender, crewId, `Set ${index}`));
    await expect.poll(() => eventLists).toEqual([messages, messages]);
  }
}

describe('two nodes', () => {
  test('deliver chat in both directions, in order and once', expectChatBothWays);

  test('deliver the start and end of a live workout', async () => {
    const [lifter, viewer] = (await createCrewAcross(nodes)).users;
    const [updates, ends] = ['live:update', 'live:end'].map((name) => recordEvents(viewer, name));
    const workout = await saveWorkout(
      lifter,
      buildWorkout({ status: 'active', startedAt: Date.now() }),
    );
    await expect.poll(() => updates).toMatchObject([{ id: workout.id }]);
    const endedAt = workout.startedAt + 1;
    await saveWorkout(lifter, { ...workout, status: 'finished', endedAt, updatedAt: endedAt });
    await expect.poll(() => ends).toMatchObject([{ workoutId: workout.id, userId: lifter.id }]);
  });

  test('serve a photo that the other node stored, until its card is deleted', async () => {
    const [author, viewer] = (await createCrewAcross(nodes)).users;
    const { id: cardId } = await saveWorkout(
      author,
      buildWorkout({ startedAt: Date.now() - DAY_MS }),
    );
    const selfieMediaId = await uploadMedia(author);
    await postCard(author, cardId, { selfieMediaId });
    const response = await fetchMedia(nodes[1].url, viewer, selfieMediaId);
    expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
    const expectedKeys = [`${selfieMediaId}.full.jpg`, `${selfieMediaId}.thumbnail.jpg`];
    expect(await objectStore.listKeys()).toEqual(expectedKeys);

    await createClient(nodes[1], author).callRoute(cardRoutes.deleteCard, { params: { cardId } });
    await expect.poll(objectStore.listKeys).toEqual([]);
  });

  test("close a revoked session's socket on the other node", async () => {
    const user = await connectNewUser(nodes[0]);
    await signOut(nodes[1], user);
    await expect.poll(user.socketClient.isConnected).toBe(false);
  });

  test('share the limit on code requests', async () => {
    const requestCode = (index: number) =>
      createAnonymousClient(nodes[index % 2].url).callRoute(authRoutes.requestCode, {
        body: { email: 'maya@rackmates.test' },
      });
    await Promise.all([0, 1, 2, 3, 4].map(requestCode));
    await expect(requestCode(5)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('close a week once and announce it on both', async () => {
    const boss = await new PgBoss(seedServer.services.config.databaseUrl).start();
    onTestFinished(() => boss.stop());
    // A scheduled run must not close the week between the creation of the crew and the join.
    await boss.unschedule('close-weeks');
    const users = await Promise.all(nodes.map(connectNewUser));
    const eventLists = users.map((user) => recordEvents(user, 'message:new'));
    const startedAt = Date.parse(getWeekStart(Date.now(), 'UTC')) - 4 * DAY_MS;
    seedServer.clock.setTime(startedAt);
    const [owner, member] = users.map((user) => createClient(seedServer, user));
    for (const user of [owner, member]) await saveWorkout(user, buildWorkout({ startedAt }));
    const crew = await createCrew(owner, [member], { weeklyGoal: 1 });

    for (let runIndex = 0; runIndex < 2; runIndex += 1) {
      let jobId;
      await expect
        .poll(async () => (jobId = await boss.send('close-weeks')), RECOVERY)
        .not.toBeNull();
      await expect
        .poll(() => boss.findJobs('close-weeks', { id: jobId }), RECOVERY)
        .toMatchObject([{ state: 'completed' }]);
    }
    const posts = await listCrewPosts(users[0], crew.id, 'streak');
    expect(posts).toMatchObject([{ post: { outcome: 'met', streakWeeks: 1 } }]);
    for (const events of eventLists) {
      await expect.poll(() => events.filter(({ kind }) => kind === 'streak')).toEqual(posts);
    }
  });
});

describe.each([0, 1])('node %i', (nodeIndex) => {
  const [node, otherNode] = [nodes[nodeIndex], nodes[1 - nodeIndex]];

  test("restarts without disturbing the other node's clients, and its own catch up", async () => {
    const { users, crewId } = await createCrewAcross([node, otherNode]);
    const listBodies = followThread(users[0], crewId);
    const connectionChanges = recordConnectionChanges(users[1]);
    expect(await node.stop('SIGTERM')).toBe(0);
    await sendMessage(users[1], crewId, 'Sent during the restart');
    await node.start();
    await expect.poll(listBodies, RECOVERY).toEqual(['Sent during the restart']);
    expect(connectionChanges).toEqual([]);
    await expectChatBothWays();
  });

  test("dies before emitting, and the other node's clients still catch up or are signed out", async () => {
    const {
      users: [reader, revokedUser],
      crewId,
    } = await createCrewAcross([otherNode, otherNode]);
    const listBodies = followThread(reader, crewId);
    // The seed server's events reach no node, like those of a node that dies right after a commit.
    const expectedBodies = await sendNumberedMessages(seedServer, revokedUser.id, crewId, 2);
    await signOut(seedServer, revokedUser);
    await node.stop('SIGKILL');
    expect([listBodies(), revokedUser.socketClient.isConnected()]).toEqual([[], true]);

    // Backdating the heartbeats skips their timeout; the running node renews its own.
    const redisClient = new Redis(redis.url);
    await redisClient.zunionstore(HEARTBEATS_KEY, 1, HEARTBEATS_KEY, 'WEIGHTS', 0);
    redisClient.disconnect();
    await expect.poll(listBodies, RECOVERY).toEqual(expectedBodies);
    expect(revokedUser.socketClient.isConnected()).toBe(false);
    await node.start();
    await expectChatBothWays();
  });
});

test('without Redis workouts still sync, and after its restart no client is stale or wrongly connected', async () => {
  const { users, crewId } = await createCrewAcross(nodes);
  const threadViews = users.map((user) => followThread(user, crewId));
  const revokedUser = await connectNewUser(nodes[1]);
  const listConnections = () =>
    [...users, revokedUser].map(({ socketClient }) => socketClient.isConnected());

  await redis.stop();
  await expect.poll(listConnections).toEqual([false, false, false]);
  await signOut(nodes[0], revokedUser);
  const expectedBodies = await sendNumberedMessages(seedServer, users[0].id, crewId, 2);
  for (const user of users) {
    const workout = buildWorkout({ status: 'active', startedAt: Date.now() });
    expect((await saveWorkout(user, workout)).blocks).toEqual(workout.blocks);
  }

  await redis.start();
  for (const listBodies of threadViews)
    await expect.poll(listBodies, RECOVERY).toEqual(expectedBodies);
  await expect.poll(listConnections, RECOVERY).toEqual([true, true, false]);
  await expectChatBothWays();
});

test('without the object store no node is ready', async () => {
  const listStatuses = () =>
    Promise.all(nodes.map(async ({ url }) => (await fetch(`${url}/health/ready`)).status));
  expect(await listStatuses()).toEqual([200, 200]);
  await objectStore.stop();
  await expect.poll(listStatuses).toEqual([503, 503]);
});

test('a node shuts down cleanly while Redis is down, and refuses to start without it', async () => {
  await redis.stop();
  expect(await nodes[0].stop('SIGTERM')).toBe(0);
  await expect(nodes[0].start()).rejects.toThrow('Redis connection failed');
});
