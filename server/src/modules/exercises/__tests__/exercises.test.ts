import type { CustomExerciseDraft } from '@rackmates/core/models/exercises';
import { MAX_CUSTOM_EXERCISES } from '@rackmates/core/models/limits';
import { trainingRoutes } from '@rackmates/core/models/training';
import { afterAll, expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { getBootstrap } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveCustomExercise, saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

const getTraining = async (user: TestUser) => (await getBootstrap(user)).training;

function ensureExercises(user: TestUser, names: string[]) {
  const drafts = names.map((name): CustomExerciseDraft => buildCustomExercise({ name }));
  return server.services.runTransaction((transaction) =>
    server.services.exercises.ensureCustomExercises(transaction, user.id, drafts, false),
  );
}

function savePreference(user: TestUser, exerciseId: string, restSec: number, updatedAt: number) {
  return user.callRoute(trainingRoutes.saveExercisePreference, {
    params: { exerciseId },
    body: { restSec, weightStepKg: null, barWeightKg: null, updatedAt, revision: 0 },
  });
}

test('saveCustomExercise keeps the newest version in any arrival order', async () => {
  const user = await server.createUser();
  const original = buildCustomExercise();
  const renamed = { ...original, name: 'Log press', updatedAt: 2 };

  for (const exercise of [original, renamed, original]) await saveCustomExercise(user, exercise);

  expect((await getTraining(user)).customExercises).toEqual([{ ...renamed, revision: 2 }]);
});

test('trackingType can change only until a finished workout has the exercise', async () => {
  const user = await server.createUser();
  const exercise = await saveCustomExercise(user, buildCustomExercise());
  await saveCustomExercise(user, { ...exercise, trackingType: 'bodyweight', updatedAt: 2 });
  await saveWorkout(user, buildWorkout({ blocks: [buildBlock(exercise.id)] }));

  const edit = { ...exercise, name: 'Hold', trackingType: 'timed', updatedAt: 3 } as const;

  expect(await saveCustomExercise(user, edit)).toMatchObject({
    name: 'Hold',
    trackingType: 'bodyweight',
  });
});

test('another user can neither edit nor use a custom exercise', async () => {
  const [owner, nonMember] = [await server.createUser(), await server.createUser()];
  const exercise = await saveCustomExercise(owner, buildCustomExercise());

  const results = await Promise.allSettled([
    saveCustomExercise(nonMember, { ...exercise, updatedAt: 9 }),
    saveWorkout(nonMember, buildWorkout({ blocks: [buildBlock(exercise.id)] })),
    savePreference(nonMember, exercise.id, 60, 1),
  ]);

  expect(results).toMatchObject(
    ['not_found', 'exercise_not_found', 'exercise_not_found'].map((code) => ({ reason: { code } })),
  );
  expect((await getTraining(owner)).customExercises).toEqual([exercise]);
});

test('ensureCustomExercises restores an archived exercise and creates each new name once', async () => {
  const user = await server.createUser();
  const { id } = await saveCustomExercise(
    user,
    buildCustomExercise({ name: 'Keg toss', isArchived: true }),
  );

  const [first, restored, repeated] = await ensureExercises(user, ['Yoke', 'keg-toss', 'yoke']);

  expect(restored).toMatchObject({ id, isArchived: false, revision: 2 });
  expect(repeated).toEqual(first);
  expect((await getTraining(user)).customExercises).toHaveLength(2);
});

test('at MAX_CUSTOM_EXERCISES a new exercise is refused and an edit is not', async () => {
  const user = await server.createUser();
  const names = Array.from({ length: MAX_CUSTOM_EXERCISES }, (_, index) => `Lift ${index}`);
  const [exercise] = await ensureExercises(user, names);

  await expect(saveCustomExercise(user, buildCustomExercise())).rejects.toMatchObject({
    code: 'limit_exceeded',
    message: expect.stringContaining('2000'),
  });
  const edit = { ...exercise!, name: 'Renamed', updatedAt: exercise!.updatedAt + 1 };
  expect((await saveCustomExercise(user, edit)).name).toBe('Renamed');
});

test('a preference belongs to one user and keeps its newest version', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await savePreference(user, 'bench-press', 180, 2);
  await savePreference(user, 'bench-press', 60, 1);
  await savePreference(otherUser, 'bench-press', 30, 3);

  expect((await getTraining(user)).exercisePreferences).toMatchObject([
    { id: 'bench-press', restSec: 180, revision: 1 },
  ]);
});

test.each([
  [true, 'weighted'],
  [false, 'distance'],
])(
  'with done %s in an active workout, a change of trackingType gives %s',
  async (done, expectedType) => {
    const user = await server.createUser();
    const exercise = await saveCustomExercise(
      user,
      buildCustomExercise({ trackingType: 'weighted' }),
    );
    const blocks = [buildBlock('squat'), buildBlock(exercise.id, [{ done }])];
    await saveWorkout(user, buildWorkout({ status: 'active', blocks }));

    const saved = await saveCustomExercise(user, {
      ...exercise,
      trackingType: 'distance',
      updatedAt: 2,
    });

    expect(saved.trackingType).toBe(expectedType);
  },
);

test('ensureCustomExercises does not reuse a name whose exercise tracks something else', async () => {
  const user = await server.createUser();
  await saveCustomExercise(user, buildCustomExercise({ name: 'Yoke', trackingType: 'timed' }));

  const [created] = await ensureExercises(user, ['Yoke']);

  expect(created?.trackingType).toBe('weighted');
  expect(await ensureExercises(user, ['Yoke'])).toEqual([created]);
});

test('a preference without the lb fields keeps the stored ones', async () => {
  const user = await server.createUser();
  const preference = await savePreference(user, 'squat', 60, 1);
  await user.callRoute(trainingRoutes.saveExercisePreference, {
    params: { exerciseId: 'squat' },
    body: { ...preference, barWeightLb: 35, weightStepLb: 2.5, updatedAt: 2 },
  });

  await savePreference(user, 'squat', 120, 3);

  expect((await getTraining(user)).exercisePreferences).toMatchObject([
    { restSec: 120, barWeightLb: 35, weightStepLb: 2.5 },
  ]);
});

test("a custom exercise's muscles and note survive a copy that omits them, and null clears them", async () => {
  const user = await server.createUser();
  const exercise = buildCustomExercise();
  const guide = {
    primaryMuscles: ['quads'],
    secondaryMuscles: ['abs', 'traps'],
    note: 'Short steps',
  };
  await saveCustomExercise(user, { ...exercise, ...guide });

  await saveCustomExercise(user, { ...exercise, name: 'Yoke', updatedAt: 2, revision: 1 });
  expect((await getTraining(user)).customExercises).toMatchObject([{ name: 'Yoke', ...guide }]);

  const cleared = await saveCustomExercise(user, {
    ...exercise,
    note: null,
    secondaryMuscles: null,
    updatedAt: 3,
    revision: 2,
  });
  expect([cleared.primaryMuscles, cleared.secondaryMuscles, cleared.note]).toEqual([
    ['quads'],
    undefined,
    undefined,
  ]);
});

test("a pinned note survives another device's change of the rest time, until null clears it", async () => {
  const user = await server.createUser();
  const savePinnedNote = (preference: object, pinnedNote: string | null, updatedAt: number) =>
    user.callRoute(trainingRoutes.saveExercisePreference, {
      params: { exerciseId: 'squat' },
      body: { ...preference, pinnedNote, updatedAt },
    });
  await savePinnedNote(await savePreference(user, 'squat', 60, 1), 'Pins at 7', 2);

  const merged = await savePreference(user, 'squat', 120, 3);
  expect(merged).toMatchObject({ restSec: 120, pinnedNote: 'Pins at 7' });

  await expect(savePinnedNote(merged, 'a'.repeat(201), 4)).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await savePinnedNote(merged, null, 5);
  expect((await getTraining(user)).exercisePreferences[0]).not.toHaveProperty('pinnedNote');
});
