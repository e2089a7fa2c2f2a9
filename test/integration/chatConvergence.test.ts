import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { NetworkError } from '@rackmates/mobile/src/services/networkError';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createSeededRandom, type SeededRandom } from '../../dev/seed/seededRandom';
import { getBootstrap } from '../support/accounts';
import { startChatDevice, type Interceptor } from '../support/chatDevice';
import { createCrew } from '../support/crews';
import { listAllMessages } from '../support/messages';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';

const CLIENT_COUNT = 4;
const OPERATION_COUNT = 600;
const LOSS_PERCENT = 15;
const MAX_LATENCY_MS = 12;
const REACTION_IDS = ['reaction-fire', 'reaction-flex', 'reaction-clap'];

const server = await startTestServer({
  config: { maxMessagesPerMinute: 1e6, maxRequestsPerMinute: 1e6 },
});
afterAll(server.close);

/** Loses requests and responses, and delays responses so that events overtake them. */
function createLossyInterceptor(random: SeededRandom): Interceptor {
  const throwIfLost = (): void => {
    if (random.nextInt(100) < LOSS_PERCENT) throw new NetworkError('Injected loss');
  };
  return async (send) => {
    throwIfLost();
    const response = await send();
    await sleep(random.nextInt(MAX_LATENCY_MS));
    throwIfLost();
    return response;
  };
}

function ignoreNetworkError(error: unknown): void {
  if (!(error instanceof NetworkError)) throw error;
}

async function startClient(user: TestUser, threadId: string, random: SeededRandom) {
  const intercept = createLossyInterceptor(random);
  const { chat, socketClient, stopDevice } = await startChatDevice(server.url, user, { intercept });
  const bootstraps: Promise<unknown>[] = [];
  onTestFinished(async () => void (await Promise.all([stopDevice(), ...bootstraps])));
  socketClient.onConnectionChange((isConnected) => {
    if (!isConnected) return;
    const response = getBootstrap(user);
    bootstraps.push(response.then((bootstrap) => chat.applyBootstrap(bootstrap.chat)));
  });
  socketClient.connect();

  const sentIds: string[] = [];
  const getThread = () => chat.store.getState().threadsById[threadId];
  let closeThread: (() => void) | undefined;
  return {
    user,
    chat,
    socketClient,
    sentIds,
    getThread,
    sendText(body: string): void {
      sentIds.push(randomUUID());
      chat.sendMessage({ id: sentIds.at(-1)!, threadId, body, createdAt: server.clock.now() });
    },
    setThreadOpen(isOpen: boolean): void {
      closeThread?.();
      closeThread = isOpen ? chat.openThread(threadId) : undefined;
    },
  };
}
type Client = Awaited<ReturnType<typeof startClient>>;

async function runRandomOperation(client: Client, threadId: string, random: SeededRandom) {
  const { chat, socketClient, user } = client;
  const messages = client.getThread()?.messages ?? [];
  const message = messages[random.nextInt(messages.length)];
  const reactionId = random.pickItem(REACTION_IDS);
  const percentile = random.nextInt(100);
  if (percentile < 35) return client.sendText(`Message ${client.sentIds.length}`);
  if (percentile < 39) return socketClient.disconnect();
  if (percentile < 46) return socketClient.connect();
  if (percentile < 52) return client.setThreadOpen(percentile < 50);
  if (percentile < 58) return chat.loadOlderMessages(threadId);
  if (percentile < 60) return chat.markThreadRead(threadId);
  if (!message || message.notice) return;
  if (percentile < 75 && message.senderId === user.id) return chat.deleteMessage(message.id);
  return chat.setReaction(message.id, reactionId, percentile < 92);
}

test.each([1, 2, 3])(
  "every client ends with the server's list, in order (seed %i)",
  async (seed) => {
    const random = createSeededRandom(seed);
    const users = await Promise.all(
      Array.from({ length: CLIENT_COUNT }, () => server.createUser()),
    );
    const { id: threadId } = await createCrew(users[0]!, users.slice(1));
    const clients = await Promise.all(
      users.map((user) => startClient(user, threadId, createSeededRandom(random.nextInt(1e6)))),
    );

    const operations: Promise<unknown>[] = [];
    for (let index = 0; index < OPERATION_COUNT; index += 1) {
      const client = clients[random.nextInt(CLIENT_COUNT)]!;
      operations.push(runRandomOperation(client, threadId, random).catch(ignoreNetworkError));
      // A round trip paces the operations to the server's speed while leaving them concurrent.
      await client.user.callRoute(messageRoutes.getThread, { params: { threadId } });
    }
    await Promise.all(operations);
    for (const { chat, socketClient } of clients) {
      socketClient.connect();
      await expect.poll(() => chat.store.getState().outgoingMessages).toEqual([]);
    }

    const expectedMessages = await listAllMessages(users[0]!, threadId);
    expect(expectedMessages.some(({ status }) => status === 'deleted')).toBe(true);
    expect(expectedMessages.some(({ reactions }) => reactions.length > 0)).toBe(true);
    for (const { user, chat, sentIds, getThread } of clients) {
      const ownMessages = expectedMessages.filter(
        ({ senderId, notice }) => senderId === user.id && !notice,
      );
      expect(ownMessages.map(({ id }) => id)).toEqual(sentIds);

      const getServerThread = () =>
        user.callRoute(messageRoutes.getThread, { params: { threadId } });
      await expect.poll(getServerThread).toMatchObject({
        lastReadSequence: getThread()?.lastReadSequence,
      });
      const { lastSequence, unreadSequences } = await getServerThread();
      await expect.poll(getThread).toMatchObject({ lastSequence });
      // Past the cap of the count, a deletion leaves the client's count one short until it is read.
      expect(getThread()?.unreadSequences.slice(-50)).toEqual(unreadSequences.slice(-50));

      chat.openThread(threadId);
      while (getThread()?.olderCursor)
        await chat.loadOlderMessages(threadId).catch(ignoreNetworkError);
      expect(getThread()?.messages).toEqual(expectedMessages);
    }
  },
);
