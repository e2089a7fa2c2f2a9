import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { openAccountStorage } from '@rackmates/mobile/src/services/accountStorage';
import { createApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createCardSync, type CardSync } from '@rackmates/mobile/src/services/cards/cardSync';
import { createCredentials } from '@rackmates/mobile/src/services/credentials';
import { createOutbox } from '@rackmates/mobile/src/services/outbox/outbox';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildWorkout } from '../factories/workouts';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { fetchMedia, getCard, postCard, uploadMedia } from '../support/cards';
import { startTestServer } from '../support/testServer';
import { deleteWorkout, saveWorkout } from '../support/workouts';

const server = await startTestServer();
afterAll(server.close);

/** A device whose storage and files outlive each `startApp`. */
async function createDevice() {
  const user = await server.createUser();
  const { id } = await saveWorkout(user, buildWorkout());
  const card = { id, decoration: EMPTY_DECORATION, updatedAt: 0 };
  const keyValueStorage = createMemoryStorage();
  const files = new Map<string, Blob>();
  const fileStore = createMemoryFileStore(files);

  async function startApp(unreachablePath = 'none') {
    const apiClient = createApiClient(server.url, createCredentials(user.token), (url, init) =>
      (url as string).includes(unreachablePath)
        ? Promise.reject(new Error('unreachable'))
        : fetch(url, init),
    );
    const storage = await openAccountStorage(keyValueStorage, user.id);
    const outbox = createOutbox(storage);
    onTestFinished(outbox.stopQueues);
    const cardSync = createCardSync({
      apiClient,
      clock: server.clock,
      fileStore,
      generateId: randomUUID,
      outbox,
      storage,
      userId: user.id,
    });
    return { cardSync, outbox };
  }

  async function postSelfie(cardSync: CardSync, uri = 'photo'): Promise<string> {
    await cardSync.saveDraftSelfie(card, uri);
    const decoration = cardSync.store.getState().drafts[id]!.entity.decoration!;
    cardSync.postCard(card, decoration);
    return decoration.selfieMediaId!;
  }

  return { user, card, files, startApp, postSelfie };
}

test('a selfie that the server cleaned up before its card arrived is uploaded again after a restart', async () => {
  const { user, card, startApp, postSelfie } = await createDevice();
  const { cardSync, outbox } = await startApp('/v1/cards/');
  const selfieMediaId = await postSelfie(cardSync);
  await outbox.flushQueues();
  outbox.stopQueues();
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJobs();
  expect((await fetchMedia(server.url, user, selfieMediaId)).status).toBe(404);

  await (await startApp()).outbox.flushQueues();

  expect(await getCard(user, card.id)).toMatchObject({ decoration: { selfieMediaId } });
  expect((await fetchMedia(server.url, user, selfieMediaId)).status).toBe(200);
});

test('a caption edited offline keeps the selfie that another device replaced meanwhile', async () => {
  const { user, card, startApp, postSelfie } = await createDevice();
  const { cardSync, outbox } = await startApp();
  await postSelfie(cardSync);
  await outbox.flushQueues();
  const seenCard = await getCard(user, card.id);
  cardSync.updateDraft(seenCard, { caption: 'Edited' });
  const selfieMediaId = await uploadMedia(user);
  await postCard(user, card.id, { selfieMediaId }, seenCard.updatedAt + 60_000);

  cardSync.postCard(seenCard, { ...seenCard.decoration, caption: 'Edited' });
  await outbox.flushQueues();

  expect(outbox.statusStore.getState().items).toEqual([]);
  expect((await getCard(user, card.id)).decoration).toMatchObject({
    selfieMediaId,
    caption: 'Edited',
  });
});

test('a discarded edit of a queued card neither replaces it nor leaves the device', async () => {
  const { user, card, startApp } = await createDevice();
  const { cardSync, outbox } = await startApp('/v1/');
  cardSync.postCard(card, { ...EMPTY_DECORATION, caption: 'Posted' });
  cardSync.updateDraft(card, { caption: 'Discarded' });
  cardSync.postStats(card.id);
  await outbox.flushQueues();
  outbox.stopQueues();

  await (await startApp()).outbox.flushQueues();

  expect((await getCard(user, card.id)).decoration.caption).toBe('Posted');
});

test('the device keeps the posted selfie, and removes a replaced one and that of a deleted card', async () => {
  const { card, files, startApp, postSelfie } = await createDevice();
  const { cardSync, outbox } = await startApp();
  await cardSync.saveDraftSelfie(card, 'photo');
  const selfieMediaId = await postSelfie(cardSync);
  await outbox.flushQueues();
  await expect
    .poll(() => [...files.keys()])
    .toEqual([
      expect.stringContaining(`media-${selfieMediaId}`),
      expect.stringContaining(`selfie-${selfieMediaId}`),
    ]);

  cardSync.deleteCard(card.id);
  await expect.poll(() => files.size).toBe(0);
});

test('a refused selfie fails the card with the reason and keeps its file', async () => {
  const { files, startApp, postSelfie } = await createDevice();
  const { cardSync, outbox } = await startApp();
  await postSelfie(cardSync, 'not an image');
  await outbox.flushQueues();
  expect(outbox.statusStore.getState().items).toMatchObject([
    { status: 'failed', errorCode: 'invalid_image' },
  ]);
  expect(files.size).toBe(1);
});

test('a selfie past the photo quota stays on the device, and is posted once there is room', async () => {
  const { user, card, startApp, postSelfie } = await createDevice();
  const { cardSync, outbox } = await startApp();
  const quota = vi.spyOn(server.services.config, 'maxPhotoStorageBytes', 'get').mockReturnValue(0);
  const selfieMediaId = await postSelfie(cardSync);
  await outbox.flushQueues();
  quota.mockRestore();
  const { items } = outbox.statusStore.getState();
  expect(items).toMatchObject([{ status: 'failed', errorCode: 'photo_storage_full' }]);

  outbox.retryItem(items[0]);
  await outbox.flushQueues();
  expect((await getCard(user, card.id)).decoration.selfieMediaId).toBe(selfieMediaId);
});

test('posting the stats of a workout that another device deleted is not a failure', async () => {
  const { user, card, startApp } = await createDevice();
  await deleteWorkout(user, card.id);
  const { cardSync, outbox } = await startApp();
  cardSync.postStats(card.id);
  await outbox.flushQueues();
  expect(outbox.statusStore.getState().items).toEqual([]);
});

test('a refused caption posts the stats, and stays on the device until it is corrected', async () => {
  const { user, card, startApp } = await createDevice();
  const { cardSync, outbox } = await startApp();
  cardSync.postCard(card, { ...EMPTY_DECORATION, caption: 'so retarded' });
  await outbox.flushQueues();
  expect(await getCard(user, card.id)).toMatchObject({
    status: 'posted',
    decoration: { caption: '' },
  });
  expect(cardSync.store.getState().changes[card.id]).toMatchObject({
    entity: { decoration: { caption: 'so retarded' } },
    sync: { errorCode: 'offensive_text' },
  });

  cardSync.postCard(card, { ...EMPTY_DECORATION, caption: 'so heavy' });
  await outbox.flushQueues();
  expect((await getCard(user, card.id)).decoration.caption).toBe('so heavy');
});
