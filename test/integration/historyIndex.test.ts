import { findCatalogExercise as getExercise } from '@rackmates/core/catalog/exercises';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { computeRecordProgression, listRecordCandidates } from '@rackmates/core/rules/records';
import { createHistoryReplica } from '@rackmates/mobile/src/services/history/historyReplica';
import { storeEntities } from '@rackmates/mobile/src/services/history/historyWriter';
import {
  addProvisionalRecords,
  parseRecord,
  removeProvisionalRecords,
} from '@rackmates/mobile/src/services/history/indexing/recordIndex';
import { WORKOUT_TABLES } from '@rackmates/mobile/src/services/history/indexing/workoutRows';
import { getExerciseBests } from '@rackmates/mobile/src/services/history/reads/bestReads';
import {
  getMetricGraph,
  listRecentWorkouts,
  listRepMaxes,
} from '@rackmates/mobile/src/services/history/reads/exerciseReads';
import { getRecap } from '@rackmates/mobile/src/services/history/reads/recapReads';
import { listLiftProgress } from '@rackmates/mobile/src/services/history/reads/strengthReads';
import {
  getPersonalStreak,
  listExerciseTotals,
  listTotals,
} from '@rackmates/mobile/src/services/history/reads/totalsReads';
import {
  getWorkoutDetail,
  searchHistoryEntries,
} from '@rackmates/mobile/src/services/history/reads/workoutReads';
import type { EntitiesByKind } from '@rackmates/mobile/src/services/history/schema';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout, type SetSpecification } from '../factories/workouts';
import { createMemorySqlite } from '../fakes/memorySqlite';

const exerciseId = 'bench-press';

function openReplica(sqliteDriver = createMemorySqlite()) {
  const { runRead, runWrite } = createHistoryReplica({ userId: 'user', sqliteDriver, getExercise });
  return {
    runRead,
    storeWorkouts: (...entities: EntitiesByKind['workout'][]) =>
      runWrite((context) =>
        storeEntities(context, 'workout', {
          serverCopies: entities.map((entity) => ({ entity, epoch: '' })),
        }),
      ),
    storeWeighIns: (valuesByDate: Record<string, number | null>) =>
      runWrite((context) =>
        storeEntities(context, 'measurement', {
          serverCopies: Object.entries(valuesByDate).map(([date, value]) => ({
            entity: {
              id: `bodyweight:${date}`,
              metric: 'bodyweight',
              date,
              value,
              updatedAt: 1,
              revision: 1,
            },
            epoch: '',
          })),
        }),
      ),
    readTables: () =>
      runRead(({ database }) =>
        Promise.all(
          ['records', 'totals', ...WORKOUT_TABLES].map(async (table) => {
            const rows = await database.selectFrom(table).selectAll().execute();
            return new Set(table === 'records' ? rows.map(parseRecord) : rows);
          }),
        ),
      ),
  };
}

function buildWorkoutOn(
  date: string,
  sets: SetSpecification[],
  overrides: Partial<Workout> = {},
): Workout {
  return buildWorkout({
    startedAt: Date.parse(date),
    blocks: [buildBlock(exerciseId, sets)],
    ...overrides,
  });
}

test('after any edits, the tables equal those that a new index version derives from the final log', async () => {
  const setArbitrary = fc.tuple(
    fc.constantFrom(0, 20.4117, 60, 62.5),
    fc.constantFrom(0, 5, 8, 15),
  );
  const editArbitrary = fc.record({
    workoutIndex: fc.nat(5),
    ageDays: fc.nat(9),
    sets: fc.option(fc.array(setArbitrary, { maxLength: 3 })),
  });
  const batchesArbitrary = fc.array(fc.array(editArbitrary, { maxLength: 3 }), {
    minLength: 8,
    maxLength: 16,
  });
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const ids = Array.from({ length: 6 }, () => randomUUID()).sort();
      const sqliteDriver = createMemorySqlite();
      const replica = openReplica(sqliteDriver);
      const workoutsById = new Map<string, Workout>();
      let revision = 0;
      for (const edits of batches) {
        const versions = edits.map(({ workoutIndex, ageDays, sets }) => {
          const key = { id: ids[workoutIndex], revision: (revision += 1) };
          const startedAt = TEST_START_TIME - ageDays * DAY_MS;
          if (sets)
            workoutsById.set(
              key.id,
              buildWorkout({ ...key, startedAt, blocks: [buildBlock('pull-up', sets)] }),
            );
          else workoutsById.delete(key.id);
          return workoutsById.get(key.id) ?? createTombstone(key);
        });
        await replica.storeWorkouts(...versions);
      }

      const tables = await replica.readTables();
      const candidates = [...workoutsById.values()].flatMap((workout) =>
        listRecordCandidates(workout, getExercise),
      );
      expect(tables[0]).toEqual(new Set(computeRecordProgression(candidates)));
      sqliteDriver.databasesByFileName.forEach((database) =>
        database.run('PRAGMA user_version = 999'),
      );
      expect(await openReplica(sqliteDriver).readTables()).toEqual(tables);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('totals are kept per period and exercise, by the local date, with warm-ups counted apart', async () => {
  const { storeWorkouts, runRead } = openReplica();
  await storeWorkouts(
    buildWorkoutOn('2026-12-30', [{ type: 'warmup', weightKg: 20, reps: 10 }, [100, 5]]),
    buildWorkoutOn('2026-12-31T20:00Z', [[50, 10]], { timeZone: 'Asia/Tokyo' }),
  );
  const range = { fromDate: '2026-01-01', toDate: '2027-12-31' };
  expect(
    await runRead((context) => listTotals(context, { ...range, period: 'year' })),
  ).toMatchObject([
    { startDate: '2026-01-01', workoutCount: 1, volumeKg: 700, repCount: 15, durationSec: 2700 },
    { startDate: '2027-01-01', workoutCount: 1, volumeKg: 500, repCount: 10, durationSec: 2700 },
  ]);
  expect(
    await runRead((context) => listExerciseTotals(context, { ...range, period: 'week' })),
  ).toMatchObject([
    { startDate: '2026-12-28', exerciseId, workoutCount: 2, setCount: 3, workingSetCount: 2 },
  ]);
});

test('rep maxes name the first workout with the heaviest set, and recent workouts follow the split day', async () => {
  const { storeWorkouts, runRead } = openReplica();
  const splitDayId = randomUUID();
  const first = buildWorkoutOn(
    '2026-12-01',
    [
      [100, 5],
      [80, 8],
    ],
    { splitDayId },
  );
  const second = buildWorkoutOn('2026-12-02', [
    [100, 5],
    [85, 8],
  ]);
  await storeWorkouts(second, first);
  expect(await runRead((context) => listRepMaxes(context, exerciseId))).toMatchObject([
    { reps: 5, weightKg: 100, workoutId: first.id },
    { reps: 8, weightKg: 85, workoutId: second.id },
  ]);
  const filter = { exerciseId, workoutCount: 5 };
  expect(await runRead((context) => listRecentWorkouts(context, filter))).toEqual([first, second]);
  expect(
    await runRead((context) => listRecentWorkouts(context, { ...filter, splitDayId })),
  ).toEqual([first]);
});

test.each([
  ['ben', ['Push day']],
  ['DAY', ['Leg day', 'Push day']],
  ['squat knee', ['Leg day']],
  ['zurich', ['Leg day']],
  ['bench knee', []],
  ["%' OR 1 --", []],
])('a search for %s finds %j', async (text, expectedNames) => {
  const { storeWorkouts, runRead } = openReplica();
  const blocks = [buildBlock('squat', [{}], { note: 'Knees out' })];
  await storeWorkouts(
    buildWorkoutOn('2026-12-01', [{}]),
    buildWorkoutOn('2026-12-02', [], { name: 'Leg day', note: 'In Zürich', blocks }),
  );
  const { items } = await runRead((context) => searchHistoryEntries(context, text));
  expect(items.map(({ stats }) => stats.name)).toEqual(expectedNames);
});

test('six recent workouts and one that is 400 days old give seven points', async () => {
  const { storeWorkouts, runRead } = openReplica();
  await storeWorkouts(
    ...[400, 11, 9, 7, 5, 3, 1].map((ageDays) =>
      buildWorkout({ startedAt: TEST_START_TIME - ageDays * DAY_MS }),
    ),
  );
  const filter = { exerciseIds: [exerciseId], type: 'e1rm', since: 0 } as const;
  expect((await runRead((context) => getMetricGraph(context, filter))).linePoints).toHaveLength(7);
});

test('a record that is not downloaded yet prevents a PR mark, until a complete download lacks it', async () => {
  const { storeWorkouts, runRead } = openReplica();
  const workout = buildWorkoutOn('2026-12-02', [[70, 15]]);
  await storeWorkouts(buildWorkoutOn('2026-12-01', [[60, 15]]), workout);
  const records = listRecordCandidates(buildWorkoutOn('2020-01-01', [[100, 15]]), getExercise);
  await runRead(({ database }) => addProvisionalRecords(database, records));
  expect(await runRead((context) => getWorkoutDetail(context, workout.id))).toMatchObject({
    prs: [],
  });

  await runRead(({ database }) => removeProvisionalRecords(database));
  expect(await runRead((context) => getWorkoutDetail(context, workout.id))).toMatchObject({
    prs: [{ value: 70, previousValue: 60 }],
  });
});

test('a workout whose heaviest set is above 12 reps is drawn apart from the e1rm line only', async () => {
  const { storeWorkouts, runRead } = openReplica();
  await storeWorkouts(
    buildWorkoutOn('2026-12-01', [[105, 9]]),
    buildWorkoutOn('2026-12-08', [
      [80, 5],
      [92.5, 5],
      [105, 13],
    ]),
  );
  const readGraph = (type: string) =>
    runRead((context) => getMetricGraph(context, { exerciseIds: [exerciseId], type, since: 0 }));
  expect(await readGraph('e1rm')).toMatchObject({
    linePoints: [{ value: 136.5 }],
    highRepPoints: [{ value: 147, weight: 105, weightReps: 13 }],
  });
  expect(await readGraph('sessionVolume')).toMatchObject({
    linePoints: [{ value: 945 }, { value: 2227.5 }],
    highRepPoints: [],
  });
  expect((await readGraph('totalReps')).linePoints).toMatchObject([{ value: 9 }, { value: 23 }]);
});

test('bests name their first workout, ignore later ones on request, and follow a deletion', async () => {
  const { storeWorkouts, runRead } = openReplica();
  const first = buildWorkoutOn('2026-12-01', [
    [100, 5],
    [50, 12],
  ]);
  const last = buildWorkoutOn('2026-12-08', [[100, 8]]);
  await storeWorkouts(first, buildWorkoutOn('2026-12-04', [[60, 10]]), last);
  const readBests = (endTime?: number) =>
    runRead((context) => getExerciseBests(context, exerciseId, endTime));
  expect((await readBests()).bests).toMatchObject([
    { metric: 'setVolume', value: 800, workoutId: last.id },
    { metric: 'sessionVolume', value: 1100, workoutId: first.id },
  ]);
  const earlierBests = await readBests(last.startedAt);
  expect(earlierBests.bests[0]).toMatchObject({
    workoutId: first.id,
    set: { weightKg: 50, reps: 12 },
  });
  await storeWorkouts(createTombstone({ id: last.id, revision: 1 }));
  expect(await readBests()).toEqual(earlierBests);
});

test('strength lists main and pinned lifts, and the most frequent ones for a lifter without a main lift', async () => {
  const { storeWorkouts, runRead } = openReplica();
  const readLifts = (pinnedIds: string[]) =>
    runRead((context) => listLiftProgress(context, pinnedIds, { since: 0, now: TEST_START_TIME }));
  await storeWorkouts(
    ...Array.from({ length: 100 }, (_, index) =>
      buildWorkout({
        startedAt: TEST_START_TIME - 7 * index * DAY_MS,
        blocks: [buildBlock('leg-press', [[199 - index, 6]])],
      }),
    ),
  );
  expect(await readLifts([])).toMatchObject([
    { exerciseId: 'leg-press', change: { percent: expect.closeTo(99) } },
  ]);
  await storeWorkouts(buildWorkout());
  expect(await readLifts([])).toMatchObject([{ exerciseId }]);
  expect(await readLifts(['leg-press'])).toMatchObject([
    { exerciseId },
    { exerciseId: 'leg-press' },
  ]);
});

test("a recap holds its month's totals, PRs and closing records, and nothing of the next month", async () => {
  const { storeWorkouts, runRead } = openReplica();
  await storeWorkouts(
    buildWorkoutOn('2026-11-30', [[50, 6]]),
    buildWorkoutOn('2026-12-01', [[60, 6]]),
    buildWorkoutOn('2026-12-31', [[75, 6]]),
    buildWorkoutOn('2026-12-31T20:00Z', [[100, 6]], { timeZone: 'Asia/Tokyo' }),
  );
  expect(await runRead((context) => getRecap(context, '2026-12'))).toMatchObject({
    totals: { workoutCount: 2, volumeKg: 810 },
    previousTotals: { workoutCount: 1 },
    prCount: 2,
    headlineRecords: [{ weightKg: 75 }],
    initialRecords: [{ value: 60 }],
    finalRecords: [{ value: 90 }],
    favoriteExercise: { exerciseId, workingSetCount: 2 },
  });
  expect(await runRead((context) => getRecap(context, '2026-10'))).toBeNull();
});

test('a recap has the bodyweights of its own period, or the first that was logged after it', async () => {
  const { storeWorkouts, storeWeighIns, runRead } = openReplica();
  await storeWorkouts(
    buildWorkoutOn('2026-06-01', [[50, 6]]),
    buildWorkoutOn('2026-12-01', [[60, 6]]),
  );
  async function readBodyweights(recapId: string) {
    const recap = await runRead((context) => getRecap(context, recapId));
    return [recap.initialBodyweightKg, recap.finalBodyweightKg];
  }
  expect(await readBodyweights('2026-12')).toEqual([null, null]);
  await storeWeighIns({
    '2026-11-01': 70,
    '2026-11-30': 72,
    '2026-12-30': 74,
    '2026-12-31': null,
    '2027-01-01': 90,
  });
  expect(await readBodyweights('2026-12')).toEqual([72, 74]);
  expect(await readBodyweights('2026-06')).toEqual([70, 70]);
});

test('a streak of over a year is counted whole, and ends at a deleted workout', async () => {
  const { storeWorkouts, runRead } = openReplica();
  const workouts = Array.from({ length: 60 }, (_, index) =>
    buildWorkout({
      startedAt: TEST_START_TIME - 7 * (index + 1) * DAY_MS,
      blocks: [buildBlock(exerciseId, [{}, {}, {}])],
    }),
  );
  const goal = { weekStart: '2027-01-04', workoutCount: 1, updatedAt: 1 };
  const readStreak = () => runRead((context) => getPersonalStreak(context, [goal], goal.weekStart));
  await storeWorkouts(...workouts);
  expect(await readStreak()).toBe(60);
  await storeWorkouts(createTombstone({ id: workouts[5].id, revision: 1 }));
  expect(await readStreak()).toBe(5);
});

test("a run's bests come from different workouts, and a set without a time has no pace", async () => {
  const { storeWorkouts, runRead } = openReplica();
  const runs = [
    [5000, 1500],
    [10_000, 3300],
    [12_000, null],
    [null, 3600],
  ];
  await storeWorkouts(
    ...runs.map(([distanceM, durationSec]) =>
      buildWorkout({
        blocks: [buildBlock('running', [{ weightKg: 0, reps: 0, distanceM, durationSec }])],
      }),
    ),
  );
  expect((await runRead((context) => getExerciseBests(context, 'running'))).bests).toMatchObject([
    { metric: 'duration', value: 3600 },
    { metric: 'distance', value: 12_000 },
    { metric: 'pace', value: 300, set: { distanceM: 5000 } },
    { metric: 'pace', value: 330, set: { distanceM: 10_000 } },
  ]);
});

test('a sprint hides no pace record of a longer distance, and a slower shorter run is none', async () => {
  const { storeWorkouts, runRead } = openReplica();
  const runsByWorkout = [
    [
      [100, 15],
      [5000, 1500],
    ],
    [[5000, 1560]],
    [[2000, 640]],
    [[10_000, 3300]],
  ];
  await storeWorkouts(
    ...runsByWorkout.map((runs) => {
      const sets = runs.map(([distanceM, durationSec]) => ({ distanceM, durationSec }));
      return buildWorkout({ blocks: [buildBlock('running', sets)] });
    }),
  );
  const { bests } = await runRead((context) => getExerciseBests(context, 'running'));
  expect(bests.filter(({ metric }) => metric === 'pace')).toMatchObject([
    { value: 150, set: { distanceM: 100 } },
    { value: 300, set: { distanceM: 5000, durationSec: 1500 } },
    { value: 330, set: { distanceM: 10_000 } },
  ]);
});
