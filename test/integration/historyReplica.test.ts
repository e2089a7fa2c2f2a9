import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
import { importRoutes } from '@rackmates/core/models/imports';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { trainingRoutes } from '@rackmates/core/models/training';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { listHistoryDepths } from '@rackmates/core/rules/progression/itemSessions';
import {
  getMetricGraph,
  listExerciseSessions,
} from '@rackmates/mobile/src/services/history/reads/exerciseReads';
import {
  countWorkouts,
  listLatestPerformances,
  listRecentRecords,
} from '@rackmates/mobile/src/services/history/reads/summaryReads';
import {
  getWorkoutDetail,
  listActivity,
  listHistoryEntries,
} from '@rackmates/mobile/src/services/history/reads/workoutReads';
import loadEngine from 'sql.js';
import { afterAll, expect, test, vi } from 'vitest';
import { buildStrongCsv } from '../factories/history';
import { TEST_START_TIME } from '../factories/time';
import { buildCustomExercise, buildSplit } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard } from '../support/cards';
import { getProfile, importHistory } from '../support/history';
import { startHistoryDevice, type HistoryDevice } from '../support/historyDevice';
import { startTestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { editSet, saveCustomExercise, saveSplit, saveWorkout } from '../support/workouts';

const server = await startTestServer();
afterAll(server.close);

const exerciseId = 'bench-press';
const DATE_RANGE = { fromDate: '2026-11-01', toDate: '2027-01-31' };

function buildBenchWorkout(ageDays: number, weightKg: number, splitDayId: string | null = null) {
  const blocks = [buildBlock(exerciseId, [[weightKg, 5]])];
  return buildWorkout({ startedAt: TEST_START_TIME - ageDays * DAY_MS, blocks, splitDayId });
}

async function readServerHistory(user: TestUser) {
  const params = { exerciseId, userId: user.id };
  const { records, workoutCount } = await getProfile(user);
  const entries = await user.callRoute(profileRoutes.listHistory, { params, query: {} });
  const query = { cursor: entries.nextCursor ?? undefined };
  return {
    workoutCount,
    entries,
    olderEntries: await user.callRoute(profileRoutes.listHistory, { params, query }),
    records: new Set(records),
    activity: new Set(await user.callRoute(profileRoutes.listActivity, { query: DATE_RANGE })),
    sessions: await user.callRoute(profileRoutes.listExerciseSessions, { params, query: {} }),
    trend: await user.callRoute(profileRoutes.getExerciseTrend, {
      params,
      query: { type: 'e1rm', range: 'all' },
    }),
    performances: new Set((await user.callRoute(trainingRoutes.getHistorySnapshot)).performances),
  };
}

async function readDeviceHistory({ readHistory }: HistoryDevice) {
  const { listHistory, listExerciseSessions: listSessions } = profileRoutes;
  const entries = listHistory.response.parse(await readHistory(listHistoryEntries, null));
  const records = await readHistory(listRecentRecords);
  return {
    workoutCount: await readHistory(countWorkouts),
    entries,
    olderEntries: listHistory.response.parse(
      await readHistory(listHistoryEntries, null, entries.nextCursor ?? undefined),
    ),
    records: new Set(records.filter(({ supersededAt }) => supersededAt === null)),
    activity: new Set(await readHistory(listActivity, DATE_RANGE)),
    sessions: listSessions.response.parse(await readHistory(listExerciseSessions, exerciseId)),
    trend: (
      await readHistory(getMetricGraph, { exerciseIds: [exerciseId], type: 'e1rm', since: 0 })
    ).linePoints,
    performances: new Set(await readHistory(listLatestPerformances, listHistoryDepths([SPLIT]))),
  };
}

const SPLIT = buildSplit();

test('offline, a device reads what the server gives once its changes have synced', async () => {
  const user = await server.createUser();
  await saveSplit(user, SPLIT);
  const { id: importId } = await importHistory(user, buildStrongCsv({ workoutCount: 180 }));
  const recordWorkout = await saveWorkout(user, buildBenchWorkout(200.5, 150));
  const oldWorkout = await saveWorkout(user, buildBenchWorkout(60.5, 50, SPLIT.days[0].id));
  await postCard(user, oldWorkout.id, { caption: 'Light' });
  const device = await startHistoryDevice(server.url, user);
  await device.syncDevice();
  expect(await readDeviceHistory(device)).toEqual(await readServerHistory(user));

  device.network.remainingRequestCount = 0;
  const newWorkout = buildBenchWorkout(0.5, 120);
  device.training.deleteWorkout(recordWorkout.id);
  device.training.saveWorkout(editSet(oldWorkout, { weightKg: 110 }));
  device.training.saveWorkout(newWorkout);
  device.cards.postCard(
    { id: newWorkout.id, updatedAt: 0 },
    { ...EMPTY_DECORATION, caption: 'New' },
  );
  const offlineHistory = await readDeviceHistory(device);
  expect([...offlineHistory.records]).toContainEqual(
    expect.objectContaining({ exerciseId, type: 'weight', value: 120, previousValue: 110 }),
  );

  device.network.remainingRequestCount = Infinity;
  await device.syncDevice();
  expect(await readServerHistory(user)).toEqual(offlineHistory);
  expect(await readDeviceHistory(device)).toEqual(offlineHistory);

  await user.callRoute(importRoutes.undoImport, { params: { importId } });
  await device.syncDevice();
  expect(await readDeviceHistory(device)).toEqual({
    ...(await readServerHistory(user)),
    workoutCount: 2,
  });
});

test('an interrupted download resumes after a restart, and misses no change made in between', async () => {
  const user = await server.createUser();
  const workout = await saveWorkout(user, buildBenchWorkout(900, 60));
  await importHistory(user, buildStrongCsv({ workoutCount: 124 }));
  const device = await startHistoryDevice(server.url, user);
  device.network.remainingRequestCount = 1;
  await device.history.downloadChanges();
  expect(device.history.statusStore.getState().progress).toBe(0.8);
  await device.stopDevice();
  const editedWorkout = await saveWorkout(user, editSet(workout, { reps: 6 }));

  const restarted = await startHistoryDevice(server.url, user, device.disk);
  await restarted.history.downloadChanges();
  expect(restarted.network.requestedUrls[0]).toContain('cursor=');
  expect(restarted.history.statusStore.getState()).toMatchObject({ progress: null, error: null });
  expect(await restarted.readHistory(countWorkouts)).toBe(125);
  expect(await restarted.readHistory(getWorkoutDetail, workout.id)).toMatchObject({
    workout: editedWorkout,
  });
});

test.each([
  ['header', 0],
  ['pages', 4096],
])('a database with damaged %s is rebuilt, with the unsynced work', async (_, startOffset) => {
  const user = await server.createUser();
  await importHistory(user, buildStrongCsv({ workoutCount: 25 }));
  const device = await startHistoryDevice(server.url, user);
  await device.syncDevice();
  device.network.remainingRequestCount = 0;
  device.training.saveWorkout(buildWorkout());
  await device.stopDevice();
  const { Database } = await loadEngine();
  const { databasesByFileName } = device.sqliteDriver;
  for (const [fileName, database] of databasesByFileName) {
    databasesByFileName.set(fileName, new Database(database.export().fill(7, startOffset)));
  }

  const restarted = await startHistoryDevice(server.url, user, device.disk);
  expect(await restarted.readHistory(countWorkouts)).toBe(21);
  await expect.poll(() => restarted.readHistory(countWorkouts)).toBe(26);
});

test("discarding an unsynced edit restores the server's version without a connection", async () => {
  const user = await server.createUser();
  const workout = await saveWorkout(user, buildWorkout());
  const device = await startHistoryDevice(server.url, user);
  await device.history.downloadChanges();
  device.network.remainingRequestCount = 0;
  device.training.deleteWorkout(workout.id);
  expect(await device.readHistory(getWorkoutDetail, workout.id)).toEqual({ status: 'deleted' });

  device.outbox.discardItem({ kind: 'workout', id: workout.id });
  expect(await device.readHistory(getWorkoutDetail, workout.id)).toMatchObject({ workout });
});

test("a workout that synced before the first bootstrap follows another device's deletion", async () => {
  const user = await server.createUser();
  const device = await startHistoryDevice(server.url, user, undefined, { hasEpoch: false });
  const [deletedWorkout, laterWorkout] = [buildBenchWorkout(2, 100), buildBenchWorkout(1, 90)];
  device.training.saveWorkout(deletedWorkout);
  await device.syncDevice();

  await user.callRoute(trainingRoutes.deleteWorkout, {
    params: { workoutId: deletedWorkout.id },
    query: {},
  });
  await device.syncDevice();
  device.network.remainingRequestCount = 0;
  device.training.saveWorkout(laterWorkout);

  const { items } = await device.readHistory(listHistoryEntries, null);
  expect(items.map(({ workoutId }) => workoutId)).toEqual([laterWorkout.id]);
});

test('assistance is no volume, also when the workout arrives before its custom exercise', async () => {
  const user = await server.createUser();
  const exercise = await saveCustomExercise(
    user,
    buildCustomExercise({ trackingType: 'assisted' }),
  );
  await saveWorkout(user, buildWorkout({ blocks: [buildBlock(exercise.id)] }));
  const device = await startHistoryDevice(server.url, user);
  await device.history.downloadChanges();
  await device.syncDevice();
  expect(await device.readHistory(listActivity, DATE_RANGE)).toMatchObject([{ volumeKg: 0 }]);
  expect(await device.readHistory(listRecentRecords)).toEqual([]);
});

test('a workout that this version cannot read is downloaded after an update of the app', async () => {
  const user = await server.createUser();
  for (const ageDays of [1, 2]) await saveWorkout(user, buildBenchWorkout(ageDays, 100));
  const { history, readHistory } = await startHistoryDevice(server.url, user);
  const fetchResponse = fetch;
  const fetchSpy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
    const text = await (await fetchResponse(...request)).text();
    return new Response(text.replace('"status":"finished"', '"status":"archived"'));
  });
  await history.downloadChanges();
  fetchSpy.mockRestore();
  await history.downloadChanges();
  expect(await readHistory(countWorkouts)).toBe(1);

  await readHistory(({ database }) =>
    database
      .updateTable('feeds')
      .set({ skippedByVersion: '0.9.0' })
      .where('skippedByVersion', 'is not', null)
      .execute(),
  );
  await history.downloadChanges();
  expect(await readHistory(countWorkouts)).toBe(2);
});
