import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { findMainLift } from '@rackmates/core/catalog/mainLifts';
import { comparisonRoutes } from '@rackmates/core/models/comparisons';
import type { TrendRange } from '@rackmates/core/models/profiles';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { buildStrongCsv } from '../../../../../test/factories/history';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildCustomExercise } from '../../../../../test/factories/training';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import { createCrew } from '../../../../../test/support/crews';
import { importHistory } from '../../../../../test/support/history';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveCustomExercise, saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

function logSets(user: TestUser, daysAgo: number, sets: Record<string, SetSpecification>) {
  const blocks = Object.entries(sets).map(([exerciseId, set]) => buildBlock(exerciseId, [set]));
  return saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - daysAgo * DAY_MS, blocks }));
}

async function createPair() {
  const [viewer, mate] = [await server.createUser(), await server.createUser()];
  await createCrew(viewer, [mate]);
  const params = { userId: mate.id };
  return {
    viewer,
    mate,
    listChanges: async (range: TrendRange) =>
      (await viewer.callRoute(comparisonRoutes.listLiftChanges, { params, query: { range } }))
        .lifts,
    listSharedIds: async () =>
      (await viewer.callRoute(comparisonRoutes.listSharedExercises, { params })).exerciseIds,
    async compareExercise(exerciseId: string) {
      const input = { params: { ...params, exerciseId }, query: { range: 'all' } } as const;
      return (await viewer.callRoute(comparisonRoutes.getExerciseComparison, input)).metrics;
    },
  };
}

test("a lift's change starts before the period or else at its first session, and a deload is no loss", async () => {
  const { viewer, mate, listChanges } = await createPair();
  await logSets(viewer, 300, { squat: [60, 6] });
  await logSets(viewer, 100, { squat: [115, 6] });
  await logSets(viewer, 8, { 'low-bar-squat': [120, 6], deadlift: [150, 6] });
  await logSets(viewer, 1, { squat: [70, 6] });
  await logSets(mate, 60, { squat: [46, 6], deadlift: [100, 6] });
  await logSets(mate, 2, { squat: [49, 6], deadlift: [95, 6] });

  expect(await listChanges('3m')).toEqual([
    { lift: 'squat', ownPercent: 4.3, matePercent: 6.5 },
    { lift: 'bench', ownPercent: null, matePercent: null },
    { lift: 'deadlift', ownPercent: null, matePercent: -5 },
    { lift: 'overheadPress', ownPercent: null, matePercent: null },
  ]);
  expect((await listChanges('all'))[0]).toMatchObject({ ownPercent: 100 });
});

test('reps and time are compared in their own measure, whatever the bodyweight', async () => {
  const { viewer, mate, compareExercise } = await createPair();
  const buildHold = (durationSec: number) => ({ weightKg: 0, reps: 0, durationSec });
  await logSets(viewer, 40, { 'pull-up': [0, 8], plank: buildHold(60) });
  await logSets(viewer, 2, { 'pull-up': [0, 10], plank: buildHold(90) });
  await logSets(viewer, 1, { 'pull-up': [10, 5] });
  await logSets(mate, 1, { 'pull-up': [0, 12], plank: buildHold(120) });

  const pullUps = await compareExercise('pull-up');
  expect(pullUps).toMatchObject([
    { metric: 'reps', own: { value: 10, percent: 25 }, mate: { value: 12, percent: null } },
    { metric: 'weight', own: { value: 10 }, mate: { value: null, points: [] } },
  ]);
  expect(await compareExercise('plank')).toMatchObject([
    { metric: 'duration', own: { value: 90, percent: 50 }, mate: { value: 120 } },
  ]);
  await updateProfile(mate, { bodyweightKg: 61.37 });
  expect(await compareExercise('pull-up')).toEqual(pullUps);
});

test('custom exercises match by name and tracking type, and what only one has logged stays private', async () => {
  const { viewer, mate, compareExercise, listSharedIds } = await createPair();
  const addExercise = async (user: TestUser, name: string, trackingType: 'distance' | 'weighted') =>
    (await saveCustomExercise(user, buildCustomExercise({ name, trackingType }))).id;
  const ownLoopId = await addExercise(viewer, 'Canal Loop', 'distance');
  const mateLoopId = await addExercise(mate, 'canal loop', 'distance');
  const ownYokeId = await addExercise(viewer, 'Garden Yoke', 'weighted');
  const mateYokeId = await addExercise(mate, 'Garden Yoke', 'distance');
  const run = { weightKg: 0, reps: 0, distanceM: 5000, durationSec: 1500 };
  await logSets(viewer, 1, { [ownLoopId]: run, [ownYokeId]: [50, 5] });
  await logSets(mate, 1, {
    [mateLoopId]: { ...run, distanceM: 6000 },
    [mateYokeId]: run,
    'pull-up': [0, 5],
  });

  expect(await listSharedIds()).toEqual([ownLoopId]);
  expect(await compareExercise(ownLoopId)).toMatchObject([
    { metric: 'distance', own: { value: 5000 }, mate: { value: 6000 } },
    { metric: 'pace', own: { value: 300 }, mate: { value: 250 } },
    { metric: 'duration', own: { value: 1500 }, mate: { value: 1500 } },
  ]);
  for (const exerciseId of [ownYokeId, mateLoopId, 'pull-up']) {
    expect(await compareExercise(exerciseId)).toEqual([]);
  }
});

test('a long history gives at most 97 points, from its first session on', async () => {
  const { viewer, mate, compareExercise } = await createPair();
  await importHistory(
    mate,
    buildStrongCsv({ workoutCount: 400, endTime: TEST_START_TIME - DAY_MS }),
  );
  await logSets(mate, 3000, { 'bench-press': [20, 6] });
  await logSets(viewer, 1, { 'bench-press': [50, 6] });

  const { points } = (await compareExercise('bench-press'))[0]!.mate;
  expect(points.length).toBeGreaterThan(48);
  expect(points.length).toBeLessThanOrEqual(97);
  expect(points[0]).toEqual({ startedAt: TEST_START_TIME - 3000 * DAY_MS, value: 24 });
});

test("a crew-mate's imported workouts count toward the best and the change, and are no points of the graph", async () => {
  const { viewer, mate, compareExercise, listSharedIds } = await createPair();
  const csv = buildStrongCsv({ workoutCount: 20, endTime: TEST_START_TIME - 5 * DAY_MS });
  for (const user of [viewer, mate]) await importHistory(user, csv);
  const exerciseId = (await listSharedIds()).find(
    (id) => !findMainLift(id) && findCatalogExercise(id)?.trackingType === 'weighted',
  );

  const [imported] = await compareExercise(exerciseId);
  expect(imported.own.points).not.toEqual([]);
  expect(imported.mate).toEqual({ ...imported.own, points: [] });

  await logSets(mate, 1, { [exerciseId]: [20, 6] });
  expect((await compareExercise(exerciseId))[0].mate.points).toEqual([
    { startedAt: TEST_START_TIME - DAY_MS, value: 24 },
  ]);
});
