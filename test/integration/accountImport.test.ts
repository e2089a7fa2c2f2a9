import { collectExportContents } from '@rackmates/core/import/account/exportContents';
import { exportRoutes } from '@rackmates/core/models/exports';
import { importRoutes } from '@rackmates/core/models/imports';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { importAccount } from '@rackmates/mobile/src/services/accountImport/accountImport';
import { readExportEntries } from '@rackmates/mobile/src/services/accountImport/exportReader';
import { generateJsonExport } from '@rackmates/mobile/src/services/jsonExport';
import { listUnsyncedRows } from '@rackmates/mobile/src/services/unsyncedRows';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { buildGoal, buildMeasurement } from '../factories/body';
import { TEST_START_TIME } from '../factories/time';
import { buildCustomExercise, buildSplit } from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { addProgressPhoto, getMeasurementValues, saveGoal, saveMeasurement } from '../support/body';
import { startHistoryDevice } from '../support/historyDevice';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { saveCustomExercise } from '../support/workouts';
import { FIRST_VERSION, getFixturePaths, listFixtureVersions } from '../upgrade/fixturePaths';
import {
  AUTHOR_BODYWEIGHT_KG,
  createScenario,
  createScenarioCrew,
  PRIVATE_TEXT,
  SHARED_TEXT,
} from './support/scenario';

/** Small and odd, so that chunks end inside characters and numbers. */
const CHUNK_BYTES = 1021;

const server = await startTestServer();
afterAll(() => server.close());

const scenario = await createScenario(await createScenarioCrew(server));
const { author } = scenario.users;
await saveGoal(author, { exerciseId: scenario.exercise.id, targetValue: 70 });

async function exportAccount(apiClient: TestUser, unsyncedChanges = {}): Promise<string> {
  const context = { apiClient, now: TEST_START_TIME, unsyncedWorkouts: [], deletedWorkoutIds: [] };
  return (await Array.fromAsync(generateJsonExport({ ...context, ...unsyncedChanges }))).join('');
}

const exportText = await exportAccount(author);
const readExportFixture = (version: string) =>
  readFile(getFixturePaths(version).jsonExport, 'utf8');

async function* splitIntoChunks(text: string): AsyncGenerator<Uint8Array> {
  const bytes = new TextEncoder().encode(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES)
    yield bytes.slice(offset, offset + CHUNK_BYTES);
}

const readEntries = (text: string) => readExportEntries(splitIntoChunks(text), () => undefined);

async function importText(user: TestUser, text: string, importId = randomUUID()) {
  const device = await startHistoryDevice(server.url, user);
  await device.syncDevice();
  const images: Buffer[] = [];
  const contents = await collectExportContents(readEntries(text));
  const options = {
    ...device,
    importId,
    fileName: 'export.json',
    assertActive: () => undefined,
    async addPhoto(photo, jpegBase64: string) {
      images.push(Buffer.from(jpegBase64, 'base64'));
      await device.training.photoFiles.saveFile('photo', () => undefined, photo.id);
      device.training.personalEntities.progressPhoto.saveEntity(photo);
    },
  };
  const addedCount = await importAccount(options, contents, readEntries(text));
  device.history.measurements.saveChanges(contents.measurements);
  await device.syncDevice();
  expect(device.outbox.statusStore.getState().items).toEqual([]);
  return { addedCount, contents, images };
}

const listWorkouts = async (user: TestUser) =>
  (await user.callRoute(exportRoutes.exportWorkouts, { query: {} })).items;

const describeWorkout = ({ name, note, startedAt, endedAt, blocks }) => ({
  name,
  note,
  startedAt,
  endedAt,
  blocks: blocks.map((block) => ({ note: block.note, sets: block.sets })),
});

test('an export is copied into a new account once, while its own account stays whole', async () => {
  const originalWorkouts = await listWorkouts(author);
  const user = await server.createUser();

  const { addedCount, contents, images } = await importText(user, exportText);
  expect(addedCount).toBe(3);
  expect((await importText(user, exportText)).addedCount).toBe(0);
  expect((await importText(author, exportText)).addedCount).toBe(0);

  const workouts = await listWorkouts(user);
  expect(workouts.map(describeWorkout)).toEqual(originalWorkouts.map(describeWorkout));
  expect(await listWorkouts(author)).toEqual(originalWorkouts);
  expect((await getBootstrap(author)).training.splits.splits).toHaveLength(2);

  const { training, personalEntities } = await getBootstrap(user);
  expect(training.customExercises).toHaveLength(2);
  const exerciseId = training.customExercises.find(({ note }) => note === PRIVATE_TEXT).id;
  expect(training.exercisePreferences).toMatchObject([
    { id: exerciseId, restSec: 120, pinnedNote: PRIVATE_TEXT },
  ]);
  const { splitDayId, blocks } = workouts.find((workout) => workout.splitDayId);
  expect(blocks[1].exerciseId).toBe(exerciseId);
  expect(training.splits.splits).toMatchObject([
    { days: [{ id: splitDayId, items: [{ exerciseId }] }] },
    { name: SHARED_TEXT },
  ]);
  expect(training.splits.splits.filter(({ profileSharing }) => profileSharing)).toEqual([]);
  expect(personalEntities.gym.entities).toMatchObject([{ name: PRIVATE_TEXT }]);
  expect(personalEntities.goal.entities.map((goal) => goal.exerciseId).sort()).toEqual(
    ['bench-press', exerciseId].sort(),
  );
  expect(contents.measurements).toMatchObject([
    { metric: 'bodyweight', date: '2027-01-06', value: AUTHOR_BODYWEIGHT_KG },
    { metric: 'waist', date: '2027-01-06', value: AUTHOR_BODYWEIGHT_KG },
  ]);
  expect(await Promise.all(images.map((image) => sharp(image).metadata()))).toMatchObject([
    { format: 'jpeg' },
  ]);
});

test.each(listFixtureVersions())(
  "%s's export imports, and again after an undo",
  async (version) => {
    const text = await readExportFixture(version);
    const expected = JSON.parse(text);
    const user = await server.createUser();
    const importId = randomUUID();
    await importText(user, text, importId);
    await user.callRoute(importRoutes.undoImport, { params: { importId } });
    const { contents, images } = await importText(user, text);

    expect(contents.user).toMatchObject({ unit: 'kg', bodyweightKg: 83.217 });
    expect((await listWorkouts(user)).reverse().map(describeWorkout)).toMatchObject(
      expected.workouts.map(describeWorkout),
    );
    const { training, personalEntities } = await getBootstrap(user);
    const listNames = (entities: { name: string }[]) => entities.map(({ name }) => name).sort();
    expect(listNames(training.splits.splits)).toEqual(listNames(expected.splits));
    expect(listNames(training.customExercises)).toEqual(listNames(expected.customExercises));
    expect(training.exercisePreferences).toHaveLength(expected.exercisePreferences.length);
    if (version === FIRST_VERSION) return;

    expect(personalEntities).toMatchObject({
      gym: { entities: [{ name: PRIVATE_TEXT }] },
      goal: { entities: [{ targetValue: 83.217 }] },
      pinnedLift: { entities: [{ exerciseId: 'bench-press' }] },
      weeklyGoal: { entities: [{ workoutCount: 4 }] },
    });
    expect(contents.measurements.map(({ metric }) => metric)).toEqual(['bodyweight', 'waist']);
    expect(images).toHaveLength(1);
  },
);

test('an undo removes what the import added and nothing else, and the file then imports whole again', async () => {
  const user = await server.createUser();
  await saveGoal(user, { targetValue: 333 });
  // As if from an earlier import, on a date that the file also has.
  await saveMeasurement(user, { metric: 'waist', value: 99, updatedAt: 0 });
  async function summarizeAccount() {
    const { training, personalEntities } = await getBootstrap(user);
    return {
      workoutCount: (await listWorkouts(user)).length,
      splitCount: training.splits.splits.length,
      exerciseCount: training.customExercises.filter(({ isArchived }) => !isArchived).length,
      pinnedNotes: training.exercisePreferences.flatMap(({ pinnedNote }) => pinnedNote ?? []),
      gymCount: personalEntities.gym.entities.length,
      photoCount: personalEntities.progressPhoto.entities.length,
      goalTargets: personalEntities.goal.entities.map(({ targetValue }) => targetValue).sort(),
      measurements: await getMeasurementValues(user),
    };
  }
  const file = JSON.parse(exportText);
  file.bodyMeasurements.push({ metric: 'neck', date: '2027-01-02', value: 40 });
  const before = await summarizeAccount();

  for (const importId of [randomUUID(), randomUUID()]) {
    await importText(user, JSON.stringify(file), importId);
    await importText(user, JSON.stringify(file));
    expect(await summarizeAccount()).toMatchObject({
      workoutCount: 3,
      splitCount: 2,
      exerciseCount: 2,
      pinnedNotes: [PRIVATE_TEXT],
      gymCount: 1,
      photoCount: 1,
      measurements: { 'neck:2027-01-02': 40, 'waist:2027-01-06': 99 },
    });
    await user.callRoute(importRoutes.undoImport, { params: { importId } });
    expect(await summarizeAccount()).toEqual(before);
    expect(await user.callRoute(importRoutes.listImports)).toEqual([]);
  }
});

test("an import without workouts can be undone, which spares another user's entities that it names", async () => {
  const { training, personalEntities } = await getBootstrap(author);
  const entities = [
    { kind: 'split', id: training.splits.splits[0].id },
    { kind: 'gym', id: personalEntities.gym.entities[0].id },
  ];
  const additions = {
    exerciseIds: [scenario.exercise.id],
    preferenceIds: [],
    entities,
    measurements: [],
  };
  const user = await server.createUser();
  const params = { importId: randomUUID() };
  const body = { fileName: 'export.json', source: 'rackmates', workouts: [], additions };
  await user.callRoute(importRoutes.restoreWorkouts, { params, body });
  expect(await user.callRoute(importRoutes.listImports)).toMatchObject([{ additionCount: 3 }]);
  await user.callRoute(importRoutes.undoImport, { params });
  expect(await user.callRoute(importRoutes.listImports)).toEqual([]);
  expect(await getBootstrap(author)).toMatchObject({ training, personalEntities });
});

test('an export holds the additions, edits and deletions that have not synced', async () => {
  const user = await server.createUser({ bodyweightKg: null });
  const [editedGoal, deletedPhoto] = [await saveGoal(user), await addProgressPhoto(user)];
  await saveMeasurement(
    user,
    { metric: 'waist', value: 80 },
    { metric: 'neck', value: 40 },
    { metric: 'hips', value: 95 },
  );
  const { training, history, fileStore, network, syncDevice } = await startHistoryDevice(
    server.url,
    user,
  );
  await syncDevice();
  network.remainingRequestCount = 0;
  const { goal, progressPhoto } = training.personalEntities;
  const updatedAt = TEST_START_TIME + 1;
  goal.saveEntity({ ...editedGoal, targetValue: 150, updatedAt });
  goal.saveEntity(buildGoal({ targetValue: 160 }));
  progressPhoto.saveEntity(createTombstone(deletedPhoto));
  const photo = { id: randomUUID(), date: '2027-01-05', updatedAt, revision: 0 };
  await training.photoFiles.saveFile('photo', () => progressPhoto.saveEntity(photo), photo.id);
  training.splits.saveEntity(buildSplit({ name: 'Unsynced' }));
  history.measurements.saveChanges(
    [
      { metric: 'bodyweight', value: 82 },
      { metric: 'waist', value: 79, updatedAt },
      { metric: 'neck', value: null, updatedAt },
      { metric: 'hips', value: 99, updatedAt: 1 },
    ].map(buildMeasurement),
  );

  const unsyncedRows = listUnsyncedRows({
    training,
    fileStore,
    measurements: history.measurements,
  });
  const text = await exportAccount(user, { unsyncedRows, unsyncedProfile: { unit: 'lb' } });
  const { contents, images } = await importText(await server.createUser(), text);
  expect(contents).toMatchObject({
    user: { unit: 'lb' },
    splits: [{ name: 'Unsynced' }],
    imageCount: 1,
    personalEntities: {
      goal: [{ targetValue: 150 }, { targetValue: 160 }],
      progressPhoto: [photo],
    },
    measurements: [
      { metric: 'bodyweight', value: 82 },
      { metric: 'hips', value: 95 },
      { metric: 'waist', value: 79 },
    ],
  });
  const bytes = await fileStore.readBytes(training.photoFiles.getFileName(photo.id));
  expect(images.map((image) => image.equals(bytes))).toEqual([true]);
});

test('a custom exercise that the user already has is reused, and leaves the archive', async () => {
  const user = await server.createUser();
  const own = await saveCustomExercise(
    user,
    buildCustomExercise({ name: scenario.exercise.name, isArchived: true }),
  );
  await importText(user, exportText);
  const { training } = await getBootstrap(user);
  expect(training.customExercises).toHaveLength(2);
  expect(training.splits.splits[0].days[0].items[0].exerciseId).toBe(own.id);
  expect(training.customExercises.find(({ id }) => id === own.id).isArchived).toBe(false);
});

test('workouts that exceed one request are sent in several, and a later import adds those that an interruption left out', async () => {
  const workouts = Array.from({ length: 260 }, (_, index) =>
    buildWorkout({ startedAt: TEST_START_TIME - (300 - index) * DAY_MS, note: '💪'.repeat(1000) }),
  );
  const text = JSON.stringify({ ...JSON.parse(await readExportFixture('1.0.0')), workouts });
  const user = await server.createUser();
  const partialText = JSON.stringify({ ...JSON.parse(text), workouts: workouts.slice(0, 255) });
  expect((await importText(user, partialText)).addedCount).toBe(255);
  expect((await importText(user, text)).addedCount).toBe(5);
  expect((await listWorkouts(user))[0].note).toBe(workouts[0].note);
});

test.each([
  ['an empty file', () => '', 'not_export'],
  ['a CSV file', () => 'Date,Exercise\n', 'not_export'],
  ["another app's JSON", () => '{"workouts":[{"title":"Push"}]}', 'not_export'],
  ['an array', () => '[1,2]', 'not_export'],
  [
    'a newer format',
    () => exportText.replace('"formatVersion":1', '"formatVersion":2'),
    'newer_version',
  ],
  ['a truncated export', () => exportText.slice(0, -10), 'damaged'],
  ['a negative rep count', () => exportText.replaceAll('"reps":5', '"reps":-5'), 'damaged'],
  ['an oversized entry', () => `{"formatVersion":1,${' '.repeat(9e6)}"user":{}}`, 'damaged'],
])('%s is refused before anything is imported', async (_, getText, code) => {
  await expect(collectExportContents(readEntries(getText()))).rejects.toMatchObject({ code });
});
