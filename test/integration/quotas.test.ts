import { trainingRoutes } from '@rackmates/core/models/training';
import { extractWorkoutDelta } from '@rackmates/core/rules/workoutMerge';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildStrongCsv } from '../factories/history';
import { buildLargeWorkout, LARGEST_NOTE } from '../factories/largeWorkouts';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { deleteCard, postCard, uploadMedia } from '../support/cards';
import { importHistory } from '../support/history';
import { startTestServer } from '../support/testServer';
import { deleteWorkout, editSet, getWorkout, saveSplit, saveWorkout } from '../support/workouts';

const QUOTA_BYTES = 1_000_000;

const server = await startTestServer({
  config: { maxWorkoutStorageBytes: QUOTA_BYTES, maxPhotoStorageBytes: QUOTA_BYTES },
});
afterAll(server.close);
const { pool } = server.services;

test('a 51st active workout is refused until one of them ends', async () => {
  const user = await server.createUser();
  const [refused, ...workouts] = Array.from({ length: 51 }, () =>
    buildWorkout({ status: 'active' }),
  );
  for (const workout of workouts) await saveWorkout(user, workout);
  await expect(saveWorkout(user, refused)).rejects.toMatchObject({
    code: 'active_workout_limit_reached',
  });
  expect(await saveWorkout(user, buildWorkout())).toMatchObject({ status: 'finished' });
  await saveWorkout(user, buildWorkout({ id: workouts[0].id }));
  expect(await saveWorkout(user, refused)).toMatchObject({ status: 'active' });
});

test('a workout or import past the storage quota stores nothing, and a deletion makes room', async () => {
  const user = await server.createUser();
  const stored = await saveWorkout(user, buildLargeWorkout());
  const refused = buildLargeWorkout();
  const refusal = { status: 409, code: 'workout_storage_full' };
  await expect(saveWorkout(user, refused)).rejects.toMatchObject(refusal);
  await expect(importHistory(user, buildStrongCsv({ workoutCount: 40 }))).rejects.toMatchObject(
    refusal,
  );
  await expect(getWorkout(user, refused.id)).rejects.toMatchObject({ code: 'not_found' });
  await deleteWorkout(user, stored.id);
  expect((await saveWorkout(user, refused)).status).toBe('finished');
});

test('repeated edits do not use up the storage quota', async () => {
  const user = await server.createUser();
  let workout = await saveWorkout(user, buildLargeWorkout());
  for (const reps of [10, 100]) workout = await saveWorkout(user, editSet(workout, { reps }));
  expect(workout.blocks[0].sets[0].reps).toBe(100);
});

test('a workout that was started within the quota can be continued and finished past it', async () => {
  const user = await server.createUser();
  const { id } = await saveWorkout(user, buildWorkout({ status: 'active', blocks: [] }));
  await saveWorkout(user, buildLargeWorkout());
  const active = await saveWorkout(user, buildLargeWorkout({ id, status: 'active' }));
  const { revision } = await user.callRoute(trainingRoutes.saveWorkoutDelta, {
    params: { workoutId: id },
    body: extractWorkoutDelta(active, editSet(active, { reps: 10 })),
  });
  expect(revision).toBe(active.revision + 1);
  const finished = buildWorkout({ id, blocks: [], note: LARGEST_NOTE });
  expect((await saveWorkout(user, finished)).status).toBe('finished');
});

test('past the storage quota an empty workout cannot be started, since it could then grow', async () => {
  const user = await server.createUser();
  const startEmptyWorkout = () => saveWorkout(user, buildWorkout({ status: 'active', blocks: [] }));
  const { id } = await startEmptyWorkout();
  await saveWorkout(user, buildLargeWorkout());
  await saveWorkout(user, buildLargeWorkout({ id }));
  await expect(startEmptyWorkout()).rejects.toMatchObject({ code: 'workout_storage_full' });
});

test('a photo past the quota is refused until a card with a photo is deleted', async () => {
  const user = await server.createUser();
  const selfieMediaId = await uploadMedia(user);
  const { id: cardId } = await saveWorkout(user, buildWorkout());
  await postCard(user, cardId, { selfieMediaId });
  await pool.query('UPDATE media SET byte_count = $1 WHERE id = $2', [QUOTA_BYTES, selfieMediaId]);

  const mediaId = randomUUID();
  await expect(uploadMedia(user, undefined, mediaId)).rejects.toMatchObject({
    code: 'photo_storage_full',
  });
  await deleteCard(user, cardId);
  expect(await uploadMedia(user, undefined, mediaId)).toBe(mediaId);
});

test('splits are refused past 4 MB in all', async () => {
  const user = await server.createUser();
  const buildDay = () => buildSplitDay('Day', Array(50).fill('bench-press'));
  async function saveLargestSplits(): Promise<void> {
    for (let index = 0; index < 50; index += 1) {
      await saveSplit(user, buildSplit({ days: Array.from({ length: 31 }, buildDay) }));
    }
  }
  await expect(saveLargestSplits()).rejects.toThrow('at most 4194304 bytes');
});
