import { NetworkError } from '@rackmates/mobile/src/services/networkError';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startChatDevice } from '../support/chatDevice';
import { createCrew } from '../support/crews';
import { listMessages, sendMessage } from '../support/messages';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);

async function createSender() {
  const user = await server.createUser();
  const { id: threadId } = await createCrew(user);
  return {
    user,
    buildQueuedMessage: (body: string) => ({ id: randomUUID(), threadId, body, createdAt: 1 }),
    listBodies: async () => (await listMessages(user, threadId)).map(({ body }) => body),
  };
}

test('a queued message whose acknowledgement was lost is deleted on the server, also after a restart', async () => {
  const { user, buildQueuedMessage, listBodies } = await createSender();
  const device = await startChatDevice(server.url, user, {
    intercept: (send) => send().then(() => Promise.reject(new NetworkError('lost response'))),
  });
  const message = buildQueuedMessage('Oops');
  device.socketClient.connect();
  device.chat.sendMessage(message);
  await expect.poll(listBodies).toEqual(['Oops']);
  device.chat.discardMessage(message.id);
  await device.stopDevice();

  const restarted = await startChatDevice(server.url, user, {
    keyValueStorage: device.keyValueStorage,
  });
  onTestFinished(restarted.stopDevice);
  restarted.socketClient.connect();
  await expect.poll(listBodies).toEqual([null]);
});

test('a deleted message is not sent, and is deleted again if an earlier send arrives late', async () => {
  const { user, buildQueuedMessage, listBodies } = await createSender();
  const device = await startChatDevice(server.url, user);
  onTestFinished(device.stopDevice);
  const message = buildQueuedMessage('Oops');
  device.chat.sendMessage(message);
  device.chat.discardMessage(message.id);
  device.chat.sendMessage(buildQueuedMessage('Kept'));
  device.socketClient.connect();
  await expect.poll(listBodies).toEqual(['Kept']);

  await sendMessage(user, message.threadId, message.body, message.id);
  await expect.poll(listBodies).toEqual(['Kept', null]);
});
