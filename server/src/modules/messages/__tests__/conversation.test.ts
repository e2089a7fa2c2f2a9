import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { sendTypingEvent, type MessageEdit } from '@rackmates/core/models/messages';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { blockUser, deleteAccount } from '../../../../../test/support/accounts';
import { fetchMedia, postCard, uploadMedia } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { listMediaFileNames } from '../../../../../test/support/mediaFiles';
import {
  listCrewPosts,
  listMessages,
  sendContent,
  sendMessage,
} from '../../../../../test/support/messages';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function createCrewMates() {
  const [alex, maya, sam] = await Promise.all(
    ['Alex', 'Maya', 'Sam'].map((displayName) => server.createUser({ displayName })),
  );
  const { id: crewId } = await createCrew(sam, [alex, maya]);
  return { alex, maya, sam, crewId, directId: getDirectThreadId(alex.id, maya.id) };
}

const deleteMessage = (user: TestUser, messageId: string) =>
  user.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
const pinMessage = (user: TestUser, messageId: string) =>
  user.callRoute(messageRoutes.pinMessage, { params: { messageId } });
const editMessage = (user: TestUser, messageId: string, edit: Partial<MessageEdit>) =>
  user.callRoute(messageRoutes.editMessage, {
    params: { messageId },
    body: { body: '', editedAt: server.clock.now(), ...edit },
  });
const getMediaStatus = async (user: TestUser, mediaId: string) =>
  (await fetchMedia(server.url, user, mediaId)).status;
const listFiles = async (mediaId: string) =>
  (await listMediaFileNames(server.services.mediaStorage)).filter((name) => name.includes(mediaId));

describe('replies', () => {
  test("a quote follows its original's edit, deletion and account deletion", async () => {
    const { alex, maya, crewId } = await createCrewMates();
    const original = await sendMessage(maya, crewId, 'Six?');
    const reply = await sendContent(alex, crewId, { body: 'Yes', replyToId: original.id });
    const getReply = async () =>
      (await listMessages(alex, crewId)).find(({ id }) => id === reply.id);
    expect(reply).toMatchObject({
      replyToId: original.id,
      replyTo: { senderId: maya.id, body: 'Six?' },
    });
    expect(await getReply()).toEqual(reply);

    await editMessage(maya, original.id, { body: 'Seven?' });
    expect((await getReply()).replyTo.body).toBe('Seven?');
    await deleteMessage(maya, original.id);
    expect((await getReply()).replyTo).toMatchObject({ status: 'deleted', body: null });
    await deleteAccount(maya);
    await vi.waitFor(async () =>
      expect((await getReply()).replyTo).toMatchObject({ status: 'anonymized', senderId: null }),
    );
  });

  test('a message of another thread cannot be quoted', async () => {
    const { alex, maya, crewId, directId } = await createCrewMates();
    const { id: replyToId } = await sendMessage(maya, directId, 'Private');
    await expect(sendContent(alex, crewId, { body: 'Look', replyToId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("a card lists the replies of the viewer's crews only, without deleted ones", async () => {
    const { alex, maya, sam, crewId } = await createCrewMates();
    const otherCrew = await createCrew(maya, [sam]);
    const workout = buildWorkout();
    await saveWorkout(maya, workout);
    await postCard(maya, workout.id);
    const replyToCard = async (user: TestUser, threadId: string, body: string) =>
      sendContent(user, threadId, {
        body,
        replyToId: (await listCrewPosts(user, threadId, 'card'))[0].id,
      });
    await replyToCard(alex, crewId, 'Unreal');
    await replyToCard(sam, otherCrew.id, 'Between us');
    await deleteMessage(sam, (await replyToCard(sam, crewId, 'Oops')).id);

    const { discussions } = await alex.callRoute(messageRoutes.listCardDiscussions, {
      params: { cardId: workout.id },
    });
    expect(discussions).toMatchObject([
      { message: { threadId: crewId, replySenderIds: [alex.id] }, replies: [{ body: 'Unreal' }] },
    ]);
  });
});

describe('photos', () => {
  test('a crew-mate of both users cannot read the photo of their direct message', async () => {
    const { alex, maya, sam, directId } = await createCrewMates();
    const mediaId = await uploadMedia(alex);
    await sendContent(alex, directId, { mediaIds: [mediaId] });
    expect([await getMediaStatus(maya, mediaId), await getMediaStatus(sam, mediaId)]).toEqual([
      200, 404,
    ]);
  });

  test('a member who left cannot read a photo, although they share another crew with its sender', async () => {
    const { alex, maya, crewId } = await createCrewMates();
    await createCrew(alex, [maya]);
    const mediaId = await uploadMedia(alex);
    await sendContent(alex, crewId, { mediaIds: [mediaId] });
    await leaveCrew(maya, crewId);
    expect(await getMediaStatus(maya, mediaId)).toBe(404);
  });

  test("a repeated send is stored once, and a used or another user's photo is refused", async () => {
    const { alex, maya, crewId, directId } = await createCrewMates();
    const content = {
      id: randomUUID(),
      mediaIds: [await uploadMedia(alex), await uploadMedia(alex)],
    };
    const message = await sendContent(alex, directId, content);
    expect(await sendContent(alex, directId, content)).toEqual(message);
    expect(await listMessages(maya, directId)).toEqual([message]);
    for (const mediaIds of [content.mediaIds, [await uploadMedia(maya)]]) {
      await expect(sendContent(alex, crewId, { mediaIds })).rejects.toMatchObject({
        code: 'not_found',
      });
    }
  });

  test('a message needs a text or one to four photos', async () => {
    const { alex, crewId } = await createCrewMates();
    for (const length of [0, 5]) {
      const mediaIds = Array.from({ length }, () => randomUUID());
      await expect(sendContent(alex, crewId, { mediaIds })).rejects.toMatchObject({
        code: 'invalid_input',
      });
    }
  });

  test("files go with their message, the peer's account, and the crew", async () => {
    const { alex, maya, sam, crewId, directId } = await createCrewMates();
    const soloCrew = await createCrew(alex, []);
    const sendPhoto = async (threadId: string) =>
      sendContent(alex, threadId, { mediaIds: [await uploadMedia(alex)] });
    const messages = [
      await sendPhoto(crewId),
      await sendPhoto(directId),
      await sendPhoto(soloCrew.id),
    ];
    const countFiles = () =>
      Promise.all(messages.map(async ({ mediaIds }) => (await listFiles(mediaIds[0])).length));
    expect(await countFiles()).toEqual([2, 2, 2]);

    expect((await deleteMessage(sam, messages[0].id)).mediaIds).toBeUndefined();
    await deleteAccount(maya);
    await leaveCrew(alex, soloCrew.id);
    await vi.waitFor(async () => expect(await countFiles()).toEqual([0, 0, 0]));
  });

  test('a report names the photos and the caption', async () => {
    const { alex, maya, crewId } = await createCrewMates();
    const mediaId = await uploadMedia(alex);
    const { id } = await sendContent(alex, crewId, { body: 'Look', mediaIds: [mediaId] });
    await maya.callRoute(abuseReportRoutes.createReport, {
      params: { reportId: randomUUID() },
      body: { target: { type: 'message', id }, reason: 'spam', details: '' },
    });
    expect(await server.services.abuseReports.listOpenReports()).toEqual([
      expect.stringContaining(`> Photo id: ${mediaId}\n> Caption: Look`),
    ]);
  });
});

describe('mentions', () => {
  test('a mention of a user outside the thread, or of a deleted account, becomes plain text', async () => {
    const { alex, maya, sam, crewId, directId } = await createCrewMates();
    const mentions = [
      { userId: maya.id, offset: 0, length: 5 },
      { userId: sam.id, offset: 6, length: 4 },
    ];
    const content = { body: '@Maya @Sam', mentions };
    expect((await sendContent(alex, directId, content)).mentions).toEqual([mentions[0]]);

    const { id } = await sendContent(alex, crewId, content);
    await deleteAccount(maya);
    await vi.waitFor(async () =>
      expect(
        (await listMessages(sam, crewId)).find((message) => message.id === id).mentions,
      ).toEqual([mentions[1]]),
    );
  });

  test.each([
    [1, 4],
    [0, 6],
  ])('a mention at offset %i of length %i is refused in "@Maya"', async (offset, length) => {
    const { alex, maya, crewId } = await createCrewMates();
    await expect(
      sendContent(alex, crewId, { body: '@Maya', mentions: [{ userId: maya.id, offset, length }] }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('editing', () => {
  test('the later of two edits wins in either order of arrival, and a repeat changes nothing', async () => {
    const { alex, crewId } = await createCrewMates();
    const { id } = await sendMessage(alex, crewId, 'Five');
    const editedAt = server.clock.now();
    const message = await editMessage(alex, id, { body: 'Seven', editedAt });
    expect(message).toMatchObject({ body: 'Seven', editedAt });
    expect(await editMessage(alex, id, { body: 'Six', editedAt: editedAt - 1000 })).toEqual(
      message,
    );
    expect(await editMessage(alex, id, { body: 'Seven', editedAt })).toEqual(message);
  });

  test('an edit can remove a caption but not a whole text, and revives no deleted message', async () => {
    const { alex, crewId } = await createCrewMates();
    const photo = await sendContent(alex, crewId, {
      body: 'Deep?',
      mediaIds: [await uploadMedia(alex)],
    });
    expect(await editMessage(alex, photo.id, { body: '' })).toMatchObject({
      body: '',
      mediaIds: photo.mediaIds,
    });
    const { id } = await sendMessage(alex, crewId, 'Five');
    await expect(editMessage(alex, id, { body: '' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
    await deleteMessage(alex, id);
    expect(await editMessage(alex, id, { body: 'Six' })).toMatchObject({
      status: 'deleted',
      body: null,
    });
  });
});

test('a thread has one pinned message, until it is deleted', async () => {
  const { alex, maya, crewId } = await createCrewMates();
  const getPinnedBody = async () =>
    (await maya.callRoute(messageRoutes.getThread, { params: { threadId: crewId } })).pinnedMessage
      ?.body;
  const first = await sendMessage(alex, crewId, 'First');
  const second = await sendMessage(alex, crewId, 'Second');
  for (const { id, body } of [first, second, first, first]) {
    await pinMessage(maya, id);
    expect(await getPinnedBody()).toBe(body);
  }
  await deleteMessage(alex, first.id);
  expect(await getPinnedBody()).toBeUndefined();
});

test('a typing signal reaches the other members of its thread only', async () => {
  const { alex, maya, sam, crewId, directId } = await createCrewMates();
  await sendMessage(alex, directId, 'Hi');
  const sockets = await Promise.all([alex, maya, sam].map((user) => user.connectSocket()));
  const receivedThreadIds = sockets.map((socket) => {
    const threadIds: string[] = [];
    socket.onServerEvent('typing:update', ({ threadId }) => threadIds.push(threadId));
    return threadIds;
  });
  for (const threadId of [directId, crewId])
    await sockets[0].sendEvent(sendTypingEvent, { threadId });
  await vi.waitFor(() => expect(receivedThreadIds).toEqual([[], [directId, crewId], [crewId]]));
});

test('a block stops edits, pins and typing signals in a direct thread', async () => {
  const { alex, maya, directId } = await createCrewMates();
  const { id } = await sendMessage(alex, directId, 'Hi');
  await blockUser(maya, alex.id);
  const socket = await alex.connectSocket();
  const results = await Promise.allSettled([
    editMessage(alex, id, { body: 'Unblock me' }),
    pinMessage(alex, id),
    socket.sendEvent(sendTypingEvent, { threadId: directId }),
  ]);
  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'user_blocked' } }));
});

test('a typing signal in a crew does not reach a member who blocked its sender', async () => {
  const { alex, maya, sam, crewId } = await createCrewMates();
  await blockUser(maya, alex.id);
  const signals = await recordServerEvents(maya, 'typing:update');
  for (const user of [alex, sam])
    await (await user.connectSocket()).sendEvent(sendTypingEvent, { threadId: crewId });
  await expect.poll(() => signals).toEqual([{ threadId: crewId, userId: sam.id }]);
});
