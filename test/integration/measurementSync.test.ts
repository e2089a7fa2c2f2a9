import { IMPORTED_UPDATED_AT } from '@rackmates/core/models/measurements';
import { addDays, DAY_MS } from '@rackmates/core/rules/calendar';
import { listGoalPoints } from '@rackmates/mobile/src/services/history/reads/goalReads';
import {
  listLatestMeasurements,
  listMeasurements,
} from '@rackmates/mobile/src/services/history/reads/measurementReads';
import { afterAll, expect, test } from 'vitest';
import { buildGoal, buildMeasurement, TEST_START_DATE } from '../factories/body';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { startHistoryDevice, type HistoryDevice } from '../support/historyDevice';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function startDevices() {
  const user = await server.createUser({ bodyweightKg: null });
  return {
    user,
    phone: await startHistoryDevice(server.url, user),
    tablet: await startHistoryDevice(server.url, user),
  };
}

const listWeights = async (device: HistoryDevice) =>
  (await device.readHistory(listMeasurements, 'bodyweight')).map(({ value }) => value);

const saveChanges = (device: HistoryDevice, ...changes: object[]) =>
  device.history.measurements.saveChanges(changes.map(buildMeasurement));

test('offline entries show at once, and two devices merge by metric and day', async () => {
  const { phone, tablet } = await startDevices();
  phone.network.remainingRequestCount = 0;
  saveChanges(phone, { date: '2027-01-04', value: 82 }, { date: '2027-01-05', value: 81 });
  saveChanges(phone, { value: 79 }, { metric: 'waist', value: 85 });
  expect(await listWeights(phone)).toEqual([82, 81, 79]);

  const updatedAt = TEST_START_TIME + 1;
  saveChanges(tablet, { value: 80, updatedAt }, { date: '2027-01-05', value: null, updatedAt });
  await tablet.syncDevice();
  phone.network.remainingRequestCount = Infinity;

  for (const device of [phone, tablet]) {
    await device.syncDevice();
    expect(await listWeights(device)).toEqual([82, 80]);
    expect(await device.readHistory(listLatestMeasurements)).toMatchObject([
      { metric: 'bodyweight', value: 80 },
      { metric: 'waist', value: 85 },
    ]);
  }
});

test('years of imported weights replace no entry, and grow neither storage nor bootstrap', async () => {
  const { user, phone, tablet } = await startDevices();
  saveChanges(phone, { value: 70 }, { date: '2027-01-05', value: null });
  await phone.syncDevice();
  const initialKeys = phone.storage.listKeys('');
  const initialLength = JSON.stringify(await getBootstrap(user)).length;
  const imported = Array.from({ length: 1100 }, (_, index) => ({
    date: addDays(TEST_START_DATE, -index),
    updatedAt: IMPORTED_UPDATED_AT,
  }));

  saveChanges(phone, ...imported, ...imported.slice(0, 10));
  for (const device of [phone, tablet]) {
    await device.syncDevice();
    expect(await listWeights(device)).toEqual([...Array(1098).fill(80), 70]);
  }
  expect(phone.storage.listKeys('')).toEqual(initialKeys);
  expect(JSON.stringify(await getBootstrap(user))).toHaveLength(initialLength);
});

test('a goal counts the done sets of its exercise, weight and period', async () => {
  const { phone } = await startDevices();
  const saveWorkout = (ageDays: number, exerciseId: string, sets: object[]) =>
    phone.training.workouts.saveEntity(
      buildWorkout({
        startedAt: TEST_START_TIME - ageDays * DAY_MS,
        blocks: [buildBlock(exerciseId, sets)],
      }),
    );
  saveWorkout(400, 'bench-press', [{ weightKg: 120, reps: 20 }]);
  saveWorkout(2, 'bench-press', [
    { weightKg: 20, reps: 15 },
    { weightKg: 60, reps: 9 },
    { weightKg: 95, reps: 1 },
    { weightKg: 100, reps: 1, done: false },
  ]);
  saveWorkout(1, 'pull-up', [
    { weightKg: 0, reps: 12 },
    { weightKg: 10, reps: 5 },
  ]);
  const listPoints = (overrides: object) => phone.readHistory(listGoalPoints, buildGoal(overrides));

  expect(await listPoints({})).toEqual([{ date: '2027-01-04', value: 95 }]);
  expect(await listPoints({ type: 'reps', minWeightKg: 60 })).toMatchObject([{ value: 9 }]);
  expect(await listPoints({ type: 'reps', exerciseId: 'pull-up' })).toMatchObject([{ value: 12 }]);
});
