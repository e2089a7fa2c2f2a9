import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { trainingRoutes, type HistorySnapshot } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { deleteBlock } from '@rackmates/core/rules/editing/blocks';
import { finishWorkout } from '@rackmates/core/rules/editing/workouts';
import { countDoneSets, getDurationSec } from '@rackmates/core/rules/workoutStats';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import {
  buildCustomExercise,
  EMPTY_TRAINING_BOOTSTRAP,
} from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createMemoryServer, type MemoryServer } from '../../../../../test/fakes/memoryServer';
import { createMemoryStorage } from '../../../../../test/fakes/memoryStorage';
import { editSet } from '../../../../../test/support/workouts';
import { openAccountStorage } from '../../accountStorage';
import { computeRetryDelayMs } from '../../backoff';
import { NetworkError } from '../../networkError';
import { createOutbox } from '../../outbox/outbox';
import { createTrainingSync } from '../trainingSync';
import { getSavedWorkout } from '../workoutKind';

const getNow = () => TEST_START_TIME;
/** Covers a chain of zero-delay timers, each of which takes 1 ms of fake time, and no backoff. */
const runScheduledSends = () => jest.advanceTimersByTimeAsync(10);
let server: MemoryServer;
beforeEach(() => void (server = createMemoryServer(getNow)));
afterEach(() => void jest.clearAllTimers());

const buildActiveWorkout = () =>
  buildWorkout({
    status: 'active',
    blocks: ['bench-press', 'dip'].map((id) => buildBlock(id, Array(3).fill({ done: false }))),
  });

async function startDevice(storage = createMemoryStorage()) {
  const connection = server.createConnection();
  const outbox = createOutbox(await openAccountStorage(storage, 'alex'));
  const training = createTrainingSync({
    ...connection,
    outbox,
    getNow,
    getRetryDelayMs: computeRetryDelayMs,
    storePerformances: jest.fn(),
    requestBootstrap: jest.fn(),
  });
  const getWorkout = (id: string) => getSavedWorkout(training.workouts.getRecords()[id]?.entity)!;
  return {
    ...training,
    connection,
    outbox,
    storage,
    getWorkout,
    listItems: () => outbox.statusStore.getState().items,
    tickSet: (id: string, setIndex: number) =>
      training.saveWorkout(editSet(getWorkout(id), { done: true }, { setIndex })),
    applyHistory: (history: HistorySnapshot) =>
      training.applyBootstrap({ ...EMPTY_TRAINING_BOOTSTRAP, history }),
    async syncWorkout(workout: Workout) {
      training.saveWorkout(workout);
      await runScheduledSends();
      return getWorkout(workout.id);
    },
  };
}

test('three ticks survive a kill in the same tick, and sync after the restart', async () => {
  const killed = await startDevice();
  const { id } = await killed.syncWorkout(buildActiveWorkout());
  for (const setIndex of [0, 1, 2]) killed.tickSet(id, setIndex);
  killed.outbox.stopQueues();

  const restarted = await startDevice(killed.storage);
  expect(countDoneSets(restarted.getWorkout(id))).toBe(3);
  await restarted.outbox.flushQueues();
  expect(server.listWorkouts().map(countDoneSets)).toEqual([3]);
});

test('a tick sends one set in one request, and its acknowledgement replaces no block', async () => {
  const device = await startDevice();
  const { id } = await device.syncWorkout(buildActiveWorkout());
  device.connection.requests = [];

  device.tickSet(id, 1);
  const { blocks } = device.getWorkout(id);
  await runScheduledSends();

  expect(device.connection.requests).toMatchObject([
    { route: trainingRoutes.saveWorkoutDelta, body: { blocks: [{ sets: [blocks[0]!.sets[1]] }] } },
  ]);
  expect(device.getWorkout(id).blocks).toBe(blocks);
  expect(server.listWorkouts()).toEqual([device.getWorkout(id)]);
});

test('a lost response is retried and creates no second workout or revision', async () => {
  const device = await startDevice();
  jest
    .spyOn(device.connection, 'interceptResponse')
    .mockRejectedValueOnce(new NetworkError('lost'));
  const workout = await device.syncWorkout(buildWorkout());
  expect(device.listItems()).toMatchObject([
    { description: 'Workout: Push day', status: 'pending' },
  ]);

  await jest.runAllTimersAsync();

  expect(device.listItems()).toEqual([]);
  expect(server.listWorkouts()).toEqual([{ ...workout, revision: 1 }]);
});

test('an offline tick survives the deletion of its exercise, and both devices show it', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const { id, blocks } = await phone.syncWorkout(buildActiveWorkout());
  phone.connection.isOnline = false;
  phone.tickSet(id, 0);
  await tablet.syncWorkout(deleteBlock(tablet.getWorkout(id), blocks[0]!.id));

  phone.connection.isOnline = true;
  phone.applyHistory(server.getHistorySnapshot());
  await jest.runAllTimersAsync();

  expect(phone.getWorkout(id).blocks[0]).toMatchObject({
    exerciseId: 'bench-press',
    sets: [{ done: true }],
  });
  expect(tablet.getWorkout(id)).toEqual(phone.getWorkout(id));
});

test('a workout finished offline returns to the device that discarded its empty copy', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const { id } = await phone.syncWorkout(buildActiveWorkout());
  phone.connection.isOnline = false;
  phone.tickSet(id, 0);
  phone.saveWorkout(finishWorkout(phone.getWorkout(id), getNow(), getNow()));
  tablet.deleteWorkout(id);
  await runScheduledSends();

  phone.connection.isOnline = true;
  phone.applyHistory(server.getHistorySnapshot());
  await jest.runAllTimersAsync();

  expect([tablet.getWorkout(id).status, countDoneSets(tablet.getWorkout(id))]).toEqual([
    'finished',
    1,
  ]);
  expect(phone.getWorkout(id)).toEqual(tablet.getWorkout(id));
});

test("a deletion removes the device's own tick although its response was lost", async () => {
  const device = await startDevice();
  const { id } = await device.syncWorkout(buildActiveWorkout());
  jest
    .spyOn(device.connection, 'interceptResponse')
    .mockRejectedValueOnce(new NetworkError('lost'));
  device.tickSet(id, 0);
  await device.syncWorkout(finishWorkout(device.getWorkout(id), getNow(), getNow()));
  device.deleteWorkout(id);
  await jest.runAllTimersAsync();
  expect(server.listWorkouts()).toEqual([]);
});

test('two devices that each started a workout offline both keep their sets', async () => {
  const devices = [await startDevice(), await startDevice()];
  for (const device of devices) {
    device.connection.isOnline = false;
    device.tickSet((await device.syncWorkout(buildActiveWorkout())).id, 0);
  }
  for (const { connection } of devices) connection.isOnline = true;
  await jest.runAllTimersAsync();

  const workouts = server.listWorkouts();
  expect(workouts.map(countDoneSets)).toEqual([1, 1]);
  for (const device of devices) {
    expect(workouts.map(({ id }) => device.getWorkout(id))).toEqual(workouts);
  }
});

test("another device's tick during a request in flight arrives after the response", async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const { id, blocks } = await phone.syncWorkout(buildActiveWorkout());
  phone.connection.interceptResponse = () => new Promise((resolve) => setTimeout(resolve, 1000));

  phone.tickSet(id, 0);
  await runScheduledSends();
  tablet.tickSet(id, 1);
  await jest.runAllTimersAsync();

  expect(countDoneSets(phone.getWorkout(id))).toBe(2);
  expect(phone.getWorkout(id)).toEqual(tablet.getWorkout(id));
  expect(phone.getWorkout(id).blocks[1]).toBe(blocks[1]);
});

test('a tick on an outdated copy sends the whole workout and receives the merge', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const { id } = await phone.syncWorkout(buildActiveWorkout());
  phone.connection.isOnline = false;
  tablet.tickSet(id, 0);
  await runScheduledSends();
  phone.connection.isOnline = true;

  phone.tickSet(id, 1);
  await runScheduledSends();

  expect([phone, tablet].map((device) => countDoneSets(device.getWorkout(id)))).toEqual([2, 2]);
});

test('a snapshot evicts what it lacks, except pending workouts and those written after it', async () => {
  const device = await startDevice();
  const old = await device.syncWorkout(buildWorkout());
  const edited = await device.syncWorkout(buildWorkout());
  const snapshot = { ...server.getHistorySnapshot(), workouts: [] };
  const later = await device.syncWorkout(buildActiveWorkout());
  device.saveWorkout(editSet(edited, { reps: 9 }));

  device.applyHistory(snapshot);
  device.workouts.applyServerCopies([old]);

  expect(Object.keys(device.workouts.getRecords())).toEqual([edited.id, later.id]);
  expect(await device.storage.getAllKeys()).toHaveLength(2);
});

test('neither a late snapshot nor an older copy revives a deleted workout', async () => {
  const device = await startDevice();
  const workout = await device.syncWorkout(buildWorkout());
  const lateSnapshot = server.getHistorySnapshot();
  device.deleteWorkout(workout.id);
  await runScheduledSends();

  device.applyHistory(lateSnapshot);
  device.workouts.applyServerCopies([workout]);

  expect(device.workouts.getRecords()).toEqual({});
});

test("Discard of a refused edit restores the server's version", async () => {
  const device = await startDevice();
  const workout = await device.syncWorkout(buildWorkout());
  await device.syncWorkout({ ...workout, endedAt: 1 });

  device.outbox.discardItem(device.listItems()[0]!);

  expect(device.getWorkout(workout.id)).toEqual(workout);
});

test('Retry syncs a workout that was logged with the clock days ahead', async () => {
  const device = await startDevice();
  await device.syncWorkout(buildWorkout({ startedAt: TEST_START_TIME + 3 * DAY_MS }));
  expect(device.listItems()).toMatchObject([
    { status: 'failed', errorCode: 'timestamp_in_future' },
  ]);

  device.outbox.retryItem(device.listItems()[0]!);
  await runScheduledSends();

  const [workout] = server.listWorkouts();
  expect([workout!.endedAt, getDurationSec(workout!)]).toEqual([TEST_START_TIME, 45 * 60]);
});

test('Retry sends a stand-in for a lost custom exercise before its workout', async () => {
  const device = await startDevice();
  const blocks = [buildBlock(buildCustomExercise().id), buildBlock('dip')];
  await device.syncWorkout(buildWorkout({ blocks, startedAt: TEST_START_TIME + 3 * DAY_MS }));
  device.connection.requests = [];

  device.outbox.retryItem(device.listItems()[0]!);
  await runScheduledSends();

  expect(device.connection.requests.slice(0, 2)).toMatchObject([
    { body: { name: 'Custom exercise', updatedAt: 0 } },
    { body: { name: 'Push day' } },
  ]);
});

test('a workout that breaks an input limit is still there after a restart', async () => {
  const killed = await startDevice();
  const workout = editSet(buildWorkout({ name: '', note: 'Cut emoji \uD83D' }), { reps: 101 });
  killed.saveWorkout(workout);
  killed.outbox.stopQueues();
  expect((await startDevice(killed.storage)).getWorkout(workout.id)).toEqual(workout);
});

test('a late save does not replace a pending deletion', async () => {
  const device = await startDevice();
  const workout = await device.syncWorkout(buildWorkout());
  device.deleteWorkout(workout.id);
  await device.syncWorkout(editSet(workout, { reps: 9 }));
  expect(server.listWorkouts()).toEqual([]);
});
