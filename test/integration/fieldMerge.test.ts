import { cardRoutes, type CardDecoration } from '@rackmates/core/models/cards';
import type { Split } from '@rackmates/core/models/splits';
import { trainingRoutes } from '@rackmates/core/models/training';
import { applyChanges } from '@rackmates/core/rules/editing/entries';
import { finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { afterAll, describe, expect, test } from 'vitest';
import { buildCustomExercise, buildSplit, buildSplitDay } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { updateProfile } from '../support/accounts';
import { fetchMedia, postCard, uploadMedia } from '../support/cards';
import { startTestServer } from '../support/testServer';
import { saveCustomExercise, saveSplit, saveWorkout } from '../support/workouts';

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.close);

async function createCardWithSelfie() {
  const { id } = await saveWorkout(user, buildWorkout());
  return postCard(user, id, { caption: 'First', selfieMediaId: await uploadMedia(user) }, 1);
}

describe.each(['earlier', 'later'])('when the %s edit arrives first', (first) => {
  /** Sends the edits of two devices, and returns the last response. */
  async function sendEdits<Edit, Response>(
    edits: [Edit, Edit],
    sendEdit: (edit: Edit, updatedAt: number) => Promise<Response>,
  ): Promise<Response> {
    const requests = edits.map((edit, index) => () => sendEdit(edit, 10 * (index + 1)));
    if (first === 'later') requests.reverse();
    await requests[0]!();
    return requests[1]!();
  }

  test('a split keeps added days, a new name and its activation', async () => {
    const split = (await saveSplit(user, buildSplit())) as Split;
    const days = [...split.days, buildSplitDay('Pull'), buildSplitDay('Legs')];
    const merged = await sendEdits<Partial<Split>, unknown>(
      [{ days }, { name: 'Winter', activatedAt: 20 }],
      (edit, updatedAt) => saveSplit(user, { ...split, ...edit, updatedAt }),
    );
    expect(merged).toMatchObject({ days, name: 'Winter', activatedAt: 20 });
  });

  test('a workout keeps a note and is finished', async () => {
    const workout = await saveWorkout(user, buildWorkout({ status: 'active' }));
    const now = server.clock.now();
    const merged = await sendEdits(
      [applyChanges(workout, { note: 'Slept badly' }, now - 1), finishWorkout(workout, now, now)],
      (copy) => saveWorkout(user, copy),
    );
    expect(merged).toMatchObject({ note: 'Slept badly', status: 'finished', endedAt: now });
  });

  test('a card keeps a new selfie and a new caption', async () => {
    const { id, decoration, revision } = await createCardWithSelfie();
    const selfieMediaId = await uploadMedia(user);
    const merged = await sendEdits<Partial<CardDecoration>, unknown>(
      [{ selfieMediaId }, { caption: 'Second' }],
      (edit, updatedAt) =>
        user.callRoute(cardRoutes.postCard, {
          params: { cardId: id },
          body: { decoration: { ...decoration, ...edit }, updatedAt, revision },
        }),
    );
    expect(merged).toMatchObject({ decoration: { selfieMediaId, caption: 'Second' } });
    expect((await fetchMedia(server.url, user, selfieMediaId)).status).toBe(200);
  });

  test('a custom exercise keeps a new name and is archived', async () => {
    const exercise = await saveCustomExercise(user, buildCustomExercise());
    const merged = await sendEdits<object, unknown>(
      [{ name: 'Stone lift' }, { isArchived: true }],
      (edit, updatedAt) => saveCustomExercise(user, { ...exercise, ...edit, updatedAt }),
    );
    expect(merged).toMatchObject({ name: 'Stone lift', isArchived: true });
  });

  test("an exercise's first settings keep a rest time and a weight step", async () => {
    const defaults = { restSec: null, weightStepKg: null, barWeightKg: null, revision: 0 };
    const merged = await sendEdits(['restSec', 'weightStepKg'], (field, updatedAt) =>
      user.callRoute(trainingRoutes.saveExercisePreference, {
        params: { exerciseId: first === 'later' ? 'dip' : 'squat' },
        body: { ...defaults, [field]: 5, updatedAt, editTimes: { [field]: updatedAt } },
      }),
    );
    expect(merged).toMatchObject({ restSec: 5, weightStepKg: 5 });
  });
});

test('a card edit with no revision and a replaced selfie keeps the new selfie', async () => {
  const { id, decoration } = await createCardWithSelfie();
  const selfieMediaId = await uploadMedia(user);
  await postCard(user, id, { ...decoration, selfieMediaId }, 10);
  const merged = await postCard(user, id, { ...decoration, caption: 'Second' }, 20);
  expect(merged.decoration).toMatchObject({ selfieMediaId, caption: 'Second' });
});

test('a client that always sends revision 0 adds and removes days, and a retry undoes nothing', async () => {
  const split = buildSplit();
  const extended = { ...split, days: [...split.days, buildSplitDay('Pull')], updatedAt: 10 };
  await saveSplit(user, split);
  expect(await saveSplit(user, extended)).toMatchObject({ days: extended.days });
  await saveSplit(user, { ...split, updatedAt: 20 });
  expect(await saveSplit(user, extended)).toMatchObject({ days: split.days });
});

test('of the profiles that a restore lost, the latest returns and undoes no later change', async () => {
  const owner = await server.createUser();
  await updateProfile(owner, { displayName: 'Older', lostRevision: 7 });
  await updateProfile(owner, { displayName: 'Latest', unit: 'kg', lostRevision: 8 });
  await updateProfile(owner, { unit: 'lb' });
  await updateProfile(owner, { displayName: 'Latest', unit: 'kg', lostRevision: 8 });
  expect(await updateProfile(owner, { displayName: 'Older', lostRevision: 7 })).toMatchObject({
    displayName: 'Latest',
    unit: 'lb',
  });
});
