import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { formatHistoryCsv } from '@rackmates/core/import/historyExport';
import type { Exercise } from '@rackmates/core/models/exercises';
import { exportRoutes } from '@rackmates/core/models/exports';
import { importRoutes, type ImportBatch } from '@rackmates/core/models/imports';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { generateJsonExport } from '@rackmates/mobile/src/services/jsonExport';
import { randomUUID } from 'node:crypto';
import { json as readJson, text as readText } from 'node:stream/consumers';
import { afterAll, expect, test, vi } from 'vitest';
import { buildStrongCsv } from '../../../../../test/factories/history';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import {
  buildCustomExercise,
  buildSplit,
  buildSplitDay,
} from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { getBootstrap } from '../../../../../test/support/accounts';
import { createCrew } from '../../../../../test/support/crews';
import { getProfile, importHistory } from '../../../../../test/support/history';
import { listCrewPosts, sendMessage } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import {
  deleteWorkout,
  editSet,
  saveCustomExercise,
  saveSplit,
  saveWorkout,
} from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

const CSV_TEXT = buildStrongCsv({ workoutCount: 4 });
const JSON_EXPORT_DEFAULTS = { now: TEST_START_TIME, unsyncedWorkouts: [], deletedWorkoutIds: [] };

const listWorkouts = async (user: TestUser) => (await getBootstrap(user)).training.history.workouts;
const listCustomExercises = async (user: TestUser) =>
  (await getBootstrap(user)).training.customExercises;
const undoImport = (user: TestUser, importId: string) =>
  user.callRoute(importRoutes.undoImport, { params: { importId } });

async function exportCsv(user: TestUser): Promise<string> {
  const customExercises = await listCustomExercises(user);
  const getExercise = (exerciseId: string) =>
    (findCatalogExercise(exerciseId) ??
      customExercises.find(({ id }) => id === exerciseId)) as Exercise;
  const pieces = generateJsonExport({ ...JSON_EXPORT_DEFAULTS, apiClient: user });
  const { workouts } = (await readJson(pieces)) as { workouts: Workout[] };
  return formatHistoryCsv(workouts, getExercise, 'kg');
}

test('an import feeds last-time numbers, records and ranks, and neither posts nor earns a drop', async () => {
  const user = await server.createUser();
  const crew = await createCrew(user, [await server.createUser()], { weeklyGoal: 1 });
  await importHistory(user, CSV_TEXT);

  const { performances } = (await getBootstrap(user)).training.history;
  const lastBenchPress = performances.find(
    (entry) => entry.exerciseId === 'bench-press' && entry.startedAt === TEST_START_TIME - DAY_MS,
  );
  expect(lastBenchPress?.blocks[0]?.[0]).toMatchObject({ weightKg: 87.5, reps: 5 });
  expect((await getProfile(user)).ranks[1]).toMatchObject({ lift: 'bench', tier: 4 });

  for (const workout of await listWorkouts(user))
    await saveWorkout(user, editSet(workout, { reps: 12 }));
  expect(await listCrewPosts(user, crew.id)).toEqual([]);
  expect((await user.callRoute(exportRoutes.exportAccount)).sections.drops).toEqual([]);
});

test('a repeated import adds nothing, in any time zone, except a workout that was deleted', async () => {
  const user = await server.createUser();
  const importId = randomUUID();
  await Promise.all([
    importHistory(user, CSV_TEXT, importId),
    importHistory(user, CSV_TEXT, importId),
  ]);
  const repeated = await importHistory({ ...user, timeZone: 'Pacific/Auckland' }, CSV_TEXT);
  expect(repeated.workoutCount).toBe(0);
  expect(await user.callRoute(importRoutes.listImports)).toMatchObject([
    { id: importId, workoutCount: 4 },
  ]);

  const [{ id = '' } = {}] = await listWorkouts(user);
  await deleteWorkout(user, id);
  expect((await importHistory(user, CSV_TEXT)).workoutCount).toBe(1);
  expect(await listCustomExercises(user)).toMatchObject([{ name: 'Garage Band Press' }]);
});

test('undo restores the earlier state and refuses a late batch', async () => {
  const user = await server.createUser();
  await saveWorkout(user, buildWorkout());
  const profile = await getProfile(user);
  const { id } = await importHistory(user, CSV_TEXT);
  await undoImport(user, id);
  await undoImport(user, id);

  const { records, ...summary } = await getProfile(user);
  expect(profile).toMatchObject(summary);
  expect(new Set(records)).toEqual(new Set(profile.records));
  expect(await listCustomExercises(user)).toMatchObject([{ isArchived: true }]);
  await expect(importHistory(user, CSV_TEXT, id)).rejects.toMatchObject({ code: 'conflict' });
  expect((await importHistory(user, CSV_TEXT)).workoutCount).toBe(4);
});

test('undo wins over sets that another device added, also to a workout deleted before', async () => {
  const user = await server.createUser();
  const { id } = await importHistory(user, CSV_TEXT);
  const workouts = await listWorkouts(user);
  await deleteWorkout(user, workouts[0]!.id);
  await undoImport(user, id);
  for (const workout of workouts) {
    await saveWorkout(user, { ...workout, blocks: buildWorkout().blocks });
  }
  expect(await listWorkouts(user)).toEqual([]);
});

test('an undo that fails after its first batch stays listed, and the job completes it', async () => {
  const user = await server.createUser();
  const { id } = await importHistory(user, buildStrongCsv({ workoutCount: 280 }));
  const { imports, workouts } = server.services;
  const { deleteImportedWorkouts } = workouts;
  vi.spyOn(workouts, 'deleteImportedWorkouts')
    .mockImplementationOnce(deleteImportedWorkouts)
    .mockRejectedValueOnce(new Error('Injected failure'));
  await expect(imports.undoImport(user.id, id)).rejects.toThrow('Injected failure');
  expect((await getProfile(user)).workoutCount).toBe(30);
  expect(await user.callRoute(importRoutes.listImports)).toMatchObject([{ id }]);

  await server.runJobs();
  expect(await getProfile(user)).toMatchObject({ workoutCount: 0, records: [] });
  expect(await user.callRoute(importRoutes.listImports)).toEqual([]);
});

test('undo keeps a custom exercise that a split uses', async () => {
  const user = await server.createUser();
  const { id } = await importHistory(user, CSV_TEXT);
  const exerciseIds = (await listCustomExercises(user)).map((exercise) => exercise.id);
  await saveSplit(user, buildSplit({ days: [buildSplitDay('Push', exerciseIds)] }));
  await undoImport(user, id);
  expect(await listCustomExercises(user)).toMatchObject([{ isArchived: false }]);
});

test("another user's importId is not found", async () => {
  const [owner, other] = [await server.createUser(), await server.createUser()];
  const { id } = await importHistory(owner, CSV_TEXT);
  await expect(importHistory(other, CSV_TEXT, id)).rejects.toMatchObject({ code: 'not_found' });
  await expect(undoImport(other, id)).rejects.toMatchObject({ code: 'not_found' });
  expect((await getProfile(owner)).workoutCount).toBe(4);
});

test.each([
  ['invalid_input', [], 0],
  ['exercise_not_found', [randomUUID()], 0],
  ['timestamp_in_future', ['squat'], TEST_START_TIME + 2 * DAY_MS],
])('an invalid batch is refused with %s and stores nothing', async (code, exercises, endedAt) => {
  const user = await server.createUser();
  const blocks = [
    { exerciseIndex: 0, note: '', supersetGroup: null, sets: [{ weightKg: 60, reps: 5 }] },
  ];
  const body: ImportBatch = {
    fileName: 'history.csv',
    source: 'strong',
    exercises,
    workouts: [{ name: 'Legs', note: '', startedAt: 0, endedAt, timeZone: 'UTC', blocks }],
  };
  const params = { importId: randomUUID() };
  await expect(user.callRoute(importRoutes.importBatch, { params, body })).rejects.toMatchObject({
    code,
  });
  expect(await listWorkouts(user)).toEqual([]);
});

test('a CSV export adds nothing to its own account and reproduces itself in another', async () => {
  const user = await server.createUser();
  await importHistory(user, buildStrongCsv({ workoutCount: 205 }));
  const custom = await saveCustomExercise(user, buildCustomExercise({ name: '=Keg, "full"' }));
  const blocks = [buildBlock(custom.id, [{ rpe: 8.5 }, { done: false }], { note: '-2 s\npause' })];
  await saveWorkout(user, buildWorkout({ blocks, timeZone: 'Asia/Kathmandu' }));
  const csvText = await exportCsv(user);

  expect((await importHistory(user, csvText)).workoutCount).toBe(0);
  const otherUser = await server.createUser({ timeZone: 'America/Denver' });
  expect((await importHistory(otherUser, csvText)).workoutCount).toBe(206);
  expect(await exportCsv(otherUser)).toBe(csvText);
});

test("the JSON export has a section per table of user data, and no credential or crew-mate's text", async () => {
  const user = await server.createUser({ password: 'a long password' });
  const mate = await server.createUser();
  const crew = await createCrew(user, [mate]);
  await sendMessage(user, crew.id, 'Own text');
  await sendMessage(mate, crew.id, 'Foreign text');
  await saveWorkout(user, buildWorkout({ note: 'Synced' }));
  const unsyncedWorkouts = [buildWorkout({ note: 'Unsynced' })];
  const text = await readText(
    generateJsonExport({ ...JSON_EXPORT_DEFAULTS, apiClient: user, unsyncedWorkouts }),
  );
  const data = JSON.parse(text) as object;

  expect(data).toMatchObject({
    user: { email: user.email },
    workouts: [{ note: 'Synced' }, { note: 'Unsynced' }],
    messages: [{ body: 'Own text' }, { kind: 'rank' }],
    memberships: [{ crewName: 'Dawn Patrol' }],
  });
  expect(text).not.toMatch(new RegExp(`Foreign text|${mate.email}|argon2|hash`, 'i'));

  const { rows } = await server.services.pool.query<{ name: string }>(
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid = 'users'::regclass ORDER BY name`,
  );
  const sectionNames = Object.keys(data).map((name) => name.toLowerCase());
  const omittedTables = rows
    .map(({ name }) => name)
    .filter((name) => !sectionNames.includes(name.replaceAll('_', '')));
  expect(omittedTables).toEqual([
    'field_change_logs',
    'history_revisions',
    'history_summaries',
    'personal_entities',
  ]);
  // The last has a section per kind.
  expect(data).toMatchObject({ gyms: [], goals: [], progressPhotos: [] });
});

test('the JSON export has each section whole, and orders unsynced workouts among those of several pages', async () => {
  const user = await server.createUser();
  await importHistory(user, buildStrongCsv({ workoutCount: 205 }));
  await saveWorkout(user, buildWorkout({ status: 'active', note: '"],💪' }));
  const [{ id: deletedId = '' } = {}] = (await listWorkouts(user)).filter(
    ({ importId }) => importId,
  );
  const unsyncedWorkouts = [0, 9000, 20].map((dayCount) =>
    buildWorkout({ startedAt: TEST_START_TIME - dayCount * DAY_MS }),
  );
  const context = { ...JSON_EXPORT_DEFAULTS, unsyncedWorkouts, deletedWorkoutIds: [deletedId] };
  const { workouts, ...data } = (await readJson(
    generateJsonExport({ ...context, apiClient: user }),
  )) as {
    workouts: { startedAt: number }[];
  };

  const account = await user.callRoute(exportRoutes.exportAccount);
  const header = { formatVersion: 1, exportedAt: TEST_START_TIME };
  expect(data).toEqual({ ...header, user: account.user, messages: [], ...account.sections });
  const startTimes = workouts.map(({ startedAt }) => startedAt);
  expect(startTimes).toHaveLength(207);
  expect(startTimes).toEqual(startTimes.toSorted((left, right) => left - right));
});

test('the JSON export fails when the download ends early', async () => {
  const user = await server.createUser();
  const openStream = async () => new Blob(['{"user":{},"sections":{"ranks":[]']).stream();
  const pieces = generateJsonExport({
    ...JSON_EXPORT_DEFAULTS,
    apiClient: { ...user, openStream },
  });
  await expect(readText(pieces)).rejects.toThrow('ended before its JSON did');
});
