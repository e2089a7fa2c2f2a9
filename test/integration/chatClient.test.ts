import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_START_TIME } from '../factories/time';
import { startChatSocketServer } from '../fakes/chatSocketServer';
import { startChatDevice, type ChatDevice } from '../support/chatDevice';

async function createChatFixture(messageCount = 0) {
  const user = { id: randomUUID(), token: 'token' };
  const server = await startChatSocketServer(user.id);
  onTestFinished(server.close);
  for (let index = 1; index <= messageCount; index += 1) server.addMessage({ body: `${index}` });
  const threadId = server.thread.id;
  let nextResponseHook: (() => Promise<unknown>) | undefined;

  async function startDevice(previousDevice?: ChatDevice) {
    const device = await startChatDevice(server.url, user, {
      keyValueStorage: previousDevice?.keyValueStorage,
      async intercept(send) {
        const responseHook = nextResponseHook;
        nextResponseHook = undefined;
        const response = await send();
        await responseHook?.();
        return response;
      },
    });
    onTestFinished(device.stopDevice);
    const getThread = () => device.chat.store.getState().threadsById[threadId];
    return {
      ...device,
      getThread,
      listBodies: () => getThread()?.messages.map(({ body }) => body),
      listOutgoing: () => device.chat.store.getState().outgoingMessages,
      sendText: (body: string) =>
        device.chat.sendMessage({ id: randomUUID(), threadId, body, createdAt: TEST_START_TIME }),
      async connectSocket() {
        device.socketClient.connect();
        await expect.poll(device.socketClient.isConnected).toBe(true);
      },
    };
  }

  const device = await startDevice();
  await device.chat.applyBootstrap({ threads: [server.getSnapshot()] });
  return {
    server,
    threadId,
    device,
    startDevice,
    /** Runs `hook` after the server has answered the next request and before the client sees it. */
    runBeforeNextResponse: (hook: () => Promise<unknown>) => void (nextResponseHook = hook),
  };
}

test('the queue persists across a restart and lost acknowledgements, and sends in order, once', async () => {
  const { server, device, startDevice } = await createChatFixture(1);
  for (const body of ['a', 'b', 'c']) device.sendText(body);
  await device.stopDevice();

  const restarted = await startDevice(device);
  expect(restarted.listBodies()).toEqual(['1']);
  expect(restarted.listOutgoing().map(({ body }) => body)).toEqual(['a', 'b', 'c']);
  server.faults.droppedAcknowledgementCount = 2;
  restarted.socketClient.connect();

  await expect.poll(restarted.listOutgoing).toEqual([]);
  expect(restarted.listBodies()).toEqual(['1', 'a', 'b', 'c']);
  expect(server.receivedIds).toHaveLength(5);
});

test('a refused message fails without blocking the next, and can be retried', async () => {
  const { server, device } = await createChatFixture();
  await device.connectSocket();
  server.faults.deniesAccess = true;
  device.sendText('refused');
  await expect.poll(device.listOutgoing).toMatchObject([{ errorCode: 'not_found' }]);

  server.faults.deniesAccess = false;
  device.sendText('next');
  await expect.poll(device.listBodies).toEqual(['next']);
  device.chat.retryMessage(device.listOutgoing()[0]!.id);
  await expect.poll(device.listBodies).toEqual(['next', 'refused']);
});

test('a gap in the events fetches the missed messages and deletions', async () => {
  const { server, device } = await createChatFixture(1);
  await device.connectSocket();
  server.faults.dropsEvents = true;
  server.addMessage({ body: 'missed' });
  server.deleteMessage(server.thread.messages[0]!);
  server.faults.dropsEvents = false;
  server.addMessage({ body: 'delivered' });

  await expect.poll(device.listBodies).toEqual([null, 'missed', 'delivered']);
  expect(device.getThread()).toMatchObject({ lastSequence: 4, unreadSequences: [2, 4] });
});

test('a bootstrap that arrives late undoes no newer message, read marker or mute', async () => {
  const { server, device, threadId } = await createChatFixture(1);
  const staleSnapshot = server.getSnapshot();
  await device.connectSocket();
  device.chat.markThreadRead(threadId);
  await device.chat.setThreadMuted(threadId, true);
  await device.chat.applyBootstrap({ threads: [staleSnapshot] });
  server.addMessage({ body: 'newer' });
  await expect.poll(device.listBodies).toEqual(['1', 'newer']);

  await device.chat.applyBootstrap({ threads: [staleSnapshot] });
  await device.chat.applyBootstrap({ threads: [] });

  expect(device.listBodies()).toEqual(['1', 'newer']);
  expect(device.getThread()).toMatchObject({ isMuted: true, unreadSequences: [2] });
});

test('a thread to which the user lost access is erased, and a late bootstrap does not restore it', async () => {
  const { server, device } = await createChatFixture(1);
  const staleSnapshot = server.getSnapshot();
  server.faults.deniesAccess = true;
  await device.chat.applyBootstrap({ threads: [] });
  await device.chat.applyBootstrap({ threads: [staleSnapshot] });
  expect(device.getThread()).toBeUndefined();
  await expect.poll(device.keyValueStorage.getAllKeys).toEqual([]);
});

test('a deletion that arrives before its history page is applied', async () => {
  const { server, device, threadId, runBeforeNextResponse } = await createChatFixture(40);
  await device.connectSocket();
  device.chat.openThread(threadId);
  await device.chat.applyBootstrap({ threads: [] });
  runBeforeNextResponse(async () => {
    server.deleteMessage(server.thread.messages[0]!);
    await expect.poll(() => device.getThread()?.lastSequence).toBe(41);
  });
  await device.chat.loadOlderMessages(threadId);
  await expect.poll(() => device.getThread()?.messages).toEqual(server.thread.messages);
});

test('older pages stay in memory while the thread is open, and are never stored', async () => {
  const { server, device, threadId, startDevice } = await createChatFixture(70);
  const closeThread = device.chat.openThread(threadId);
  await device.chat.loadOlderMessages(threadId);
  server.addMessage({ body: 'missed' });
  await device.chat.applyBootstrap({ threads: [server.getSnapshot()] });
  expect(device.listBodies()).toHaveLength(61);
  expect((await startDevice(device)).listBodies()).toHaveLength(30);
  closeThread();
  expect(device.getThread()).toMatchObject({ messages: { length: 30 }, olderCursor: 42 });
});

test('a read marker set before a restart is uploaded after the next bootstrap', async () => {
  const { server, device, threadId, startDevice } = await createChatFixture(3);
  device.chat.markThreadRead(threadId);
  await device.stopDevice();

  const restarted = await startDevice(device);
  await restarted.chat.applyBootstrap({ threads: [server.getSnapshot()] });

  expect(restarted.getThread()?.unreadSequences).toEqual([]);
  await expect.poll(() => server.thread.lastReadSequence).toBe(3);
});
