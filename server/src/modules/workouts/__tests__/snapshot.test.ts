import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { findLastPerformance } from '@rackmates/core/rules/lastTime';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildSplit, buildSplitDay } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { getBootstrap } from '../../../../../test/support/accounts';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import {
  deleteWorkout,
  editSet,
  saveSplit,
  saveWorkout,
} from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

const getSnapshot = (user: TestUser) => user.callRoute(trainingRoutes.getHistorySnapshot);

function buildBenchWorkout(dayCount: number, weightKg: number, overrides: Partial<Workout> = {}) {
  return buildWorkout({
    startedAt: TEST_START_TIME - dayCount * DAY_MS,
    blocks: [buildBlock('bench-press', [[weightKg, 8]])],
    ...overrides,
  });
}

async function getLastBenchWeightKg(user: TestUser, splitDayId: string | null = null) {
  const { performances } = await getSnapshot(user);
  return findLastPerformance(performances, 'bench-press', splitDayId ? [splitDayId] : [])
    ?.blocks[0]?.[0]?.weightKg;
}

async function importWorkouts(user: TestUser, workouts: Workout[]): Promise<string> {
  const importId = randomUUID();
  await server.services.runTransaction((transaction) =>
    server.services.workouts.insertImportedWorkouts(
      transaction,
      user.id,
      workouts.map((workout) => ({ ...workout, importId })),
    ),
  );
  return importId;
}

test('bootstrap holds the active workout and the 20 latest finished ones', async () => {
  const user = await server.createUser();
  const history = Array.from({ length: 50 }, (_, index) => buildBenchWorkout(index + 1, 60));
  await importWorkouts(user, history);
  const active = await saveWorkout(user, buildWorkout({ status: 'active' }));

  const { training } = await getBootstrap(user);

  const expectedIds = [active, ...history.slice(0, 20)].map(({ id }) => id);
  expect(training.history.workouts.map(({ id }) => id)).toEqual(expectedIds);
  expect(training.history.performances).toHaveLength(2);
  expect(training.history.revision).toBe(active.revision);
});

test('the snapshot holds more than 20 workouts when they are all in the current week', async () => {
  const user = await server.createUser();
  await importWorkouts(
    user,
    Array.from({ length: 25 }, (_, index) =>
      buildWorkout({ startedAt: TEST_START_TIME - (index + 1) * HOUR_MS }),
    ),
  );
  expect((await getSnapshot(user)).workouts).toHaveLength(25);
});

test('last-time numbers prefer the same split day, however old its workout is', async () => {
  const user = await server.createUser();
  const [heavyDay, lightDay] = [buildSplitDay('Heavy'), buildSplitDay('Light')];
  await saveSplit(user, buildSplit({ days: [heavyDay, lightDay] }));
  const heavy = await saveWorkout(user, buildBenchWorkout(100, 100, { splitDayId: heavyDay.id }));
  await importWorkouts(
    user,
    Array.from({ length: 30 }, (_, index) => buildBenchWorkout(index + 1, 60 - index)),
  );

  expect(await getLastBenchWeightKg(user, heavyDay.id)).toBe(100);
  expect(await getLastBenchWeightKg(user, lightDay.id)).toBe(60);
  expect((await getSnapshot(user)).workouts.at(-1)).toEqual(heavy);
});

test('last-time numbers follow an edit, a moved start and a deletion', async () => {
  const user = await server.createUser();
  await saveWorkout(user, buildBenchWorkout(3, 60));
  const middle = await saveWorkout(user, buildBenchWorkout(2, 70));
  const latest = await saveWorkout(user, buildBenchWorkout(1, 80));

  await saveWorkout(user, editSet(latest, { weightKg: 82.5 }));
  expect(await getLastBenchWeightKg(user)).toBe(82.5);
  await deleteWorkout(user, latest.id);
  expect(await getLastBenchWeightKg(user)).toBe(70);
  const { startedAt, endedAt } = buildBenchWorkout(4, 70);
  await saveWorkout(user, { ...middle, startedAt, endedAt, updatedAt: TEST_START_TIME });
  expect(await getLastBenchWeightKg(user)).toBe(60);
});

test('removing an import restores the earlier numbers, and a late edit recreates no workout', async () => {
  const user = await server.createUser();
  const own = await saveWorkout(user, buildBenchWorkout(5, 60));
  const importId = await importWorkouts(user, [buildBenchWorkout(1, 90)]);
  const [imported] = (await getSnapshot(user)).workouts;

  await server.services.runTransaction((transaction) =>
    server.services.workouts.deleteImportedWorkouts(transaction, user.id, importId, [imported!.id]),
  );
  const lateEdit = await saveWorkout(user, editSet(imported!, { reps: 9 }));

  expect(lateEdit.status).toBe('discarded');
  expect((await getSnapshot(user)).workouts).toEqual([own]);
  expect(await getLastBenchWeightKg(user)).toBe(60);
});
