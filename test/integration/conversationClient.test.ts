import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { MESSAGE_PAGE_SIZE, type Message } from '@rackmates/core/models/messages';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { getBootstrap } from '../support/accounts';
import { fetchMedia } from '../support/cards';
import { startChatDevice, type ChatDevice } from '../support/chatDevice';
import { createCrew } from '../support/crews';
import { listMessages, sendContent, sendMessage, sendNumberedMessages } from '../support/messages';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';

const server = await startTestServer();
afterAll(server.close);

async function startDevice(user: TestUser, options?: Parameters<typeof startChatDevice>[2]) {
  const device = await startChatDevice(server.url, user, options);
  onTestFinished(device.stopDevice);
  return { ...device, getState: device.chat.store.getState };
}

/** A thread whose first text precedes 120 others, open on a connected device. */
async function openLongThread() {
  const user = await server.createUser();
  const { id: threadId } = await createCrew(user, []);
  const original = await sendMessage(user, threadId, 'Six?');
  const bodies = await sendNumberedMessages(server, user.id, threadId, 120);
  const device = await startDevice(user);
  device.socketClient.connect();
  await expect.poll(device.socketClient.isConnected).toBe(true);
  await device.chat.applyBootstrap((await getBootstrap(user)).chat);
  device.chat.openThread(threadId);
  return {
    ...device,
    user,
    threadId,
    original,
    bodies,
    getThread: () => device.getState().threadsById[threadId],
  };
}

test('the quote, the pin, the excerpt and a draft reply of an old message follow its edit and deletion', async () => {
  const { chat, getState, getThread, original, threadId, user } = await openLongThread();
  const params = { messageId: original.id };
  await sendContent(user, threadId, { body: 'Yes', replyToId: original.id });
  await user.callRoute(messageRoutes.pinMessage, { params });
  await chat.getExcerpts().loadExcerpt(threadId, original.sequence);
  chat.getAttachments().updateDraft(threadId, { replyToId: original.id, replyTo: original });
  const listCopies = () => [
    getState().draftAttachments[threadId].entity.replyTo.body,
    getThread().messages.at(-1).replyTo?.body,
    getThread().pinnedMessage?.body,
    getState().excerptsByThreadId[threadId].messages.find(({ id }) => id === original.id).body,
  ];
  await expect.poll(listCopies).toEqual(Array(4).fill('Six?'));

  await user.callRoute(messageRoutes.editMessage, {
    params,
    body: { body: 'Seven?', editedAt: server.clock.now() },
  });
  await expect.poll(listCopies).toEqual(Array(4).fill('Seven?'));
  await user.callRoute(messageRoutes.deleteMessage, { params });
  await expect.poll(listCopies).toEqual([null, null, undefined, null]);
});

/** Saves a draft reply, and queues one that the server refuses, since its mention is not in its text. */
async function createUnsentReplies({ chat }: ChatDevice, original: Message) {
  const { threadId } = original;
  const quote = { replyToId: original.id, replyTo: original };
  chat.getAttachments().updateDraft(threadId, quote);
  chat.sendMessage({
    ...quote,
    id: randomUUID(),
    threadId,
    body: 'Yes',
    mentions: [{ userId: original.senderId, offset: 0, length: 3 }],
    createdAt: server.clock.now(),
  });
  await expect
    .poll(() => chat.store.getState().outgoingMessages)
    .toMatchObject([{ errorCode: 'invalid_input' }]);
}

function listUnsentQuotes({ chat }: ChatDevice, threadId: string) {
  const { draftAttachments, outgoingMessages } = chat.store.getState();
  return [draftAttachments[threadId].entity, ...outgoingMessages].map(
    ({ replyTo }) => replyTo.body,
  );
}

test('the quote of a refused reply follows an edit and a deletion, and the reply stays refused', async () => {
  const device = await openLongThread();
  const { original, threadId, user } = device;
  const params = { messageId: original.id };
  await createUnsentReplies(device, original);
  const errorCodes = new Set();
  device.chat.store.subscribe(({ outgoingMessages }) =>
    errorCodes.add(outgoingMessages[0].errorCode),
  );

  await user.callRoute(messageRoutes.editMessage, {
    params,
    body: { body: 'Seven?', editedAt: server.clock.now() },
  });
  await expect.poll(() => listUnsentQuotes(device, threadId)).toEqual(['Seven?', 'Seven?']);
  await user.callRoute(messageRoutes.deleteMessage, { params });
  await expect.poll(() => listUnsentQuotes(device, threadId)).toEqual([null, null]);
  expect([...errorCodes]).toEqual(['invalid_input']);
});

test.each([0, MESSAGE_PAGE_SIZE])(
  'restored replies lose the text of an original that was deleted while the app was closed, with %i later messages',
  async (laterMessageCount) => {
    const user = await server.createUser();
    const { id: threadId } = await createCrew(user, []);
    const original = await sendMessage(user, threadId, 'Six?');
    const device = await startDevice(user);
    device.socketClient.connect();
    await device.chat.applyBootstrap((await getBootstrap(user)).chat);
    await createUnsentReplies(device, original);
    await device.stopDevice();
    await sendNumberedMessages(server, user.id, threadId, laterMessageCount);
    await user.callRoute(messageRoutes.deleteMessage, { params: { messageId: original.id } });

    let requestCount = 0;
    const restarted = await startDevice(user, {
      keyValueStorage: device.keyValueStorage,
      intercept: (send) => (requestCount++ === 0 ? Promise.reject(new Error('Offline')) : send()),
    });
    expect(listUnsentQuotes(restarted, threadId)).toEqual(['Six?', 'Six?']);
    await restarted.chat.applyBootstrap((await getBootstrap(user)).chat);
    await expect.poll(() => listUnsentQuotes(restarted, threadId)).toEqual([null, null]);
  },
);

test('an excerpt that is scrolled both ways joins the thread without a gap or a repeat', async () => {
  const { bodies, chat, getState, getThread, original, threadId } = await openLongThread();
  await chat.getExcerpts().loadExcerpt(threadId, original.sequence + 40);
  expect(getState().excerptsByThreadId[threadId].messages.map(({ body }) => body)).toEqual(
    bodies.slice(10, 70),
  );

  await chat.loadOlderMessages(threadId);
  await chat.getExcerpts().extendExcerpt(threadId, 'newer');
  expect(getState().excerptsByThreadId[threadId]).toBeUndefined();
  expect(
    getThread()
      .messages.filter(({ notice }) => !notice)
      .map(({ body }) => body),
  ).toEqual(['Six?', ...bodies]);
});

test('photos queued between texts survive a restart and a lost response, arrive once in order, and leave no file', async () => {
  const [sender, reader] = [await server.createUser(), await server.createUser()];
  const { id: threadId } = await createCrew(sender, [reader]);
  const fileNames = new Set<string>();
  const device = await startDevice(sender, { fileNames });
  const attachments = device.chat.getAttachments();
  for (const uri of ['first.jpg', 'second.jpg']) await attachments.addDraftPhoto(threadId, uri);
  const { mediaIds } = device.getState().draftAttachments[threadId].entity;
  const contents = [{ body: 'Look' }, { body: '', mediaIds }, { body: 'Deep enough?' }];
  for (const content of contents)
    device.chat.sendMessage({
      ...content,
      id: randomUUID(),
      threadId,
      createdAt: server.clock.now(),
    });
  attachments.removeDraft(threadId);
  await device.stopDevice();

  let requestCount = 0;
  const restarted = await startDevice(sender, {
    fileNames,
    keyValueStorage: device.keyValueStorage,
    async intercept(send) {
      const response = await send();
      requestCount += 1;
      if (requestCount === 4 || requestCount === 7) throw new Error('The response was lost');
      return response;
    },
  });
  restarted.socketClient.connect();
  await expect.poll(() => restarted.getState().outgoingMessages).toEqual([]);

  expect(
    (await listMessages(reader, threadId)).filter(({ senderId }) => senderId === sender.id),
  ).toMatchObject(contents);
  expect((await fetchMedia(server.url, reader, mediaIds[1])).status).toBe(200);
  await expect.poll(() => [...fileNames]).toEqual([]);
});

test("an edit made offline does not replace another device's later one", async () => {
  const user = await server.createUser();
  const { id: threadId } = await createCrew(user, []);
  const { id } = await sendMessage(user, threadId, 'Five?');
  const offlineDevice = await startDevice(user, {
    intercept: () => Promise.reject(new Error('Offline')),
  });
  offlineDevice.chat
    .getEditQueue()
    .saveEntity({ id, body: 'Six?', editedAt: server.clock.now() - 1000 });
  await offlineDevice.stopDevice();
  await user.callRoute(messageRoutes.editMessage, {
    params: { messageId: id },
    body: { body: 'Seven?', editedAt: server.clock.now() },
  });

  const { getState, socketClient } = await startDevice(user, {
    keyValueStorage: offlineDevice.keyValueStorage,
  });
  expect(getState().queuedEdits[id].entity.body).toBe('Six?');
  socketClient.connect();
  await expect.poll(() => getState().threadsById[threadId]?.messages.at(-1).body).toBe('Seven?');
  expect(getState().queuedEdits).toEqual({});
});
