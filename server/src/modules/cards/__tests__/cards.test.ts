import { cardRoutes, type CardPostContent, type PlacedSticker } from '@rackmates/core/models/cards';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { deleteCard, getCard, postCard, uploadMedia } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { listMediaFileNames } from '../../../../../test/support/mediaFiles';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  autoFinishWorkout,
  deleteWorkout,
  editSet,
  getWorkout,
  saveWorkout,
} from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

const NOT_FOUND = { code: 'not_found' };
const STICKER: PlacedSticker = { id: 'flame', x: 0.25, y: 0.5, scale: 1.5, rotation: -20 };

async function createScenario(finishedWorkout = buildWorkout()) {
  const [author, mate] = await Promise.all([server.createUser(), server.createUser()]);
  const crew = await createCrew(author, [mate]);
  const workout = await saveWorkout(author, finishedWorkout);
  const listPosts = async (crewId = crew.id): Promise<CardPostContent[]> =>
    (await listCrewPosts(author, crewId, 'card')).map(({ post }) => post);
  return { author, mate, crew, workout, cardId: workout.id, listPosts };
}

async function isStored(mediaId: string): Promise<boolean> {
  return (await listMediaFileNames(server.services.mediaStorage)).some((name) =>
    name.startsWith(mediaId),
  );
}

test('a card stays private until it is posted, then reaches each crew once', async () => {
  const { author, mate, cardId, listPosts } = await createScenario();
  const secondCrew = await createCrew(author, []);
  expect(await listPosts()).toEqual([]);
  await expect(getCard(mate, cardId)).rejects.toMatchObject(NOT_FOUND);

  const decoration = { caption: 'Easy', songTitle: 'Heavy Morning', stickers: [STICKER] };
  await Promise.all([postCard(author, cardId, decoration), postCard(author, cardId, decoration)]);

  const stats = {
    durationSec: 2700,
    volumeKg: 1440,
    exercises: [{ name: 'Bench Press', topSet: { weightKg: 60, reps: 8 } }],
  };
  expect(await listPosts()).toMatchObject([{ decoration, stats }]);
  expect(await listPosts(secondCrew.id)).toMatchObject([{ decoration, stats }]);
});

test('neither a stats-only post nor an older edit replaces a decoration', async () => {
  const { author, cardId, listPosts } = await createScenario();
  await postCard(author, cardId, { caption: 'Newest' });
  await postCard(author, cardId, undefined, TEST_START_TIME + 1);
  await postCard(author, cardId, { caption: 'Older' }, TEST_START_TIME - 1);
  expect(await listPosts()).toMatchObject([{ decoration: { caption: 'Newest' } }]);
});

test('an edit updates the post, removes the replaced selfie and reaches no crew joined since', async () => {
  const { author, cardId, listPosts } = await createScenario();
  const [firstId, secondId] = [await uploadMedia(author), await uploadMedia(author)];
  await postCard(author, cardId, { selfieMediaId: firstId });
  const laterCrew = await createCrew(author, []);

  await postCard(author, cardId, { selfieMediaId: secondId }, TEST_START_TIME + 1);

  expect(await listPosts()).toMatchObject([{ decoration: { selfieMediaId: secondId } }]);
  expect(await listPosts(laterCrew.id)).toEqual([]);
  expect([await isStored(firstId), await isStored(secondId)]).toEqual([false, true]);
});

test('deleteCard removes the post and media, keeps the workout, and no later post restores it', async () => {
  const { author, mate, cardId, listPosts } = await createScenario();
  const selfieMediaId = await uploadMedia(author);
  await postCard(author, cardId, { selfieMediaId, caption: 'Private' });

  await deleteCard(author, cardId);
  await postCard(author, cardId);
  await postCard(author, cardId, { caption: 'Late retry' }, TEST_START_TIME + 1);

  expect(await listPosts()).toEqual([]);
  expect(await isStored(selfieMediaId)).toBe(false);
  expect(await getCard(author, cardId)).toMatchObject({
    status: 'deleted',
    decoration: { caption: '' },
  });
  await expect(getCard(mate, cardId)).rejects.toMatchObject(NOT_FOUND);
  expect((await getWorkout(author, cardId)).status).toBe('finished');
});

test('the post follows an edit of its workout and is removed by its deletion', async () => {
  const { author, workout, cardId, listPosts } = await createScenario(
    buildWorkout({ blocks: [buildBlock('bench-press', [[375, 5]])] }),
  );
  const selfieMediaId = await uploadMedia(author);
  await postCard(author, cardId, { selfieMediaId });

  await saveWorkout(author, editSet(workout, { weightKg: 37.5 }));
  expect(await listPosts()).toMatchObject([
    { stats: { volumeKg: 187.5 }, decoration: { selfieMediaId } },
  ]);

  await deleteWorkout(author, cardId);
  expect(await listPosts()).toEqual([]);
  expect(await isStored(selfieMediaId)).toBe(false);
});

test('correcting an earlier workout gives a later card its PR mark', async () => {
  const { author, workout, listPosts } = await createScenario(
    buildWorkout({
      startedAt: TEST_START_TIME - DAY_MS,
      blocks: [buildBlock('bench-press', [[375, 5]])],
    }),
  );
  await postCard(author, (await saveWorkout(author, buildWorkout())).id);
  expect(await listPosts()).toMatchObject([{ stats: { exercises: [{ isRecord: false }] } }]);
  await saveWorkout(author, editSet(workout, { weightKg: 37.5 }));
  expect(await listPosts()).toMatchObject([{ stats: { exercises: [{ isRecord: true }] } }]);
});

test('auto-finish posts the stats alone', async () => {
  const { author, listPosts } = await createScenario();
  await autoFinishWorkout(
    author,
    buildWorkout({ name: 'Idle', status: 'active', startedAt: TEST_START_TIME - 5 * HOUR_MS }),
  );
  expect(await listPosts()).toMatchObject([{ stats: { name: 'Idle' } }]);
});

test('postExpiredDrafts posts the stats after an hour, and a later Post decorates the same post', async () => {
  const { author, cardId, listPosts } = await createScenario();
  await server.services.cards.postExpiredDrafts();
  expect(await listPosts()).toEqual([]);

  server.clock.advanceTime(HOUR_MS + MINUTE_MS);
  await server.services.cards.postExpiredDrafts();
  expect(await listPosts()).toMatchObject([{ decoration: { caption: '' } }]);

  await postCard(author, cardId, { caption: 'Back home' });
  expect(await listPosts()).toMatchObject([{ decoration: { caption: 'Back home' } }]);
});

test('postExpiredDrafts skips the draft of a suspended author', async () => {
  const { author, mate, crew } = await createScenario();
  await server.services.accounts.setSuspended({ id: author.id }, true);
  server.clock.advanceTime(HOUR_MS + MINUTE_MS);
  await server.services.cards.postExpiredDrafts();
  expect(await listCrewPosts(mate, crew.id, 'card')).toEqual([]);
});

test('a crew-mate reads done sets but no notes, and nothing after leaving', async () => {
  const blocks = [buildBlock('squat', [[100, 5], { done: false }], { note: 'Knee' })];
  const { author, mate, crew, cardId } = await createScenario(
    buildWorkout({ note: 'Slept badly', blocks }),
  );
  await postCard(author, cardId);
  expect(await getCard(author, cardId)).toMatchObject({
    note: 'Slept badly',
    blocks: [{ note: 'Knee' }],
  });
  expect(await getCard(mate, cardId)).toMatchObject({
    note: '',
    blocks: [{ note: '', sets: [{ weightKg: 100 }] }],
  });
  await leaveCrew(mate, crew.id);
  await expect(getCard(mate, cardId)).rejects.toMatchObject(NOT_FOUND);
});

test("a crew-mate cannot change the card, and the card cannot use a crew-mate's upload", async () => {
  const { author, mate, cardId } = await createScenario();
  await expect(postCard(mate, cardId)).rejects.toMatchObject(NOT_FOUND);
  await expect(deleteCard(mate, cardId)).rejects.toMatchObject(NOT_FOUND);
  await expect(
    postCard(author, cardId, { selfieMediaId: await uploadMedia(mate) }),
  ).rejects.toMatchObject(NOT_FOUND);
});

test('postCard accepts 280 code points and 20 stickers, and refuses one more of either', async () => {
  const { author, cardId } = await createScenario();
  const stickers = Array<PlacedSticker>(21).fill(STICKER);
  await expect(postCard(author, cardId, { caption: 'x'.repeat(281) })).rejects.toThrow('280');
  await expect(postCard(author, cardId, { stickers })).rejects.toThrow('20');
  const card = await postCard(author, cardId, {
    caption: '💪'.repeat(280),
    stickers: stickers.slice(1),
  });
  expect(card.status).toBe('posted');
});

test('a story image is kept for the version it shows and removed by the next edit', async () => {
  const { author, cardId } = await createScenario();
  const { updatedAt, revision } = await postCard(author, cardId, { caption: 'First' });
  const mediaId = await uploadMedia(author);
  const saveStoryImage = (cardUpdatedAt: number): Promise<unknown> =>
    author.callRoute(cardRoutes.saveStoryImage, {
      params: { cardId },
      body: { mediaId, cardUpdatedAt },
    });

  await saveStoryImage(updatedAt - 1);
  expect((await getCard(author, cardId)).revision).toBe(revision);
  await saveStoryImage(updatedAt);
  await postCard(author, cardId, { caption: 'Second' }, updatedAt + 1);
  expect(await isStored(mediaId)).toBe(false);
});

test('a chosen backdrop reaches the post, and survives an edit that omits it', async () => {
  const { author, cardId, listPosts } = await createScenario();
  await postCard(author, cardId, { backdropId: 'night' });
  await postCard(author, cardId, { caption: 'Late one' }, TEST_START_TIME + 1);
  expect(await listPosts()).toMatchObject([
    { decoration: { backdropId: 'night', caption: 'Late one' } },
  ]);
});
