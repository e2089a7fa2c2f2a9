import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { findCatalogExercise, listCatalogExercises } from '../../catalog/exercises';
import type { ExerciseLookup } from '../../models/exercises';
import { computeCardStats, listCardBlocks } from '../cardStats';

const getExercise: ExerciseLookup = (exerciseId) => findCatalogExercise(exerciseId)!;

const workout = buildWorkout({
  startedAt: Date.parse('2027-01-06T23:30:00Z'),
  timeZone: 'Europe/Berlin',
  blocks: [
    buildBlock('deadlift', [[160, 3], [180, 0], { weightKg: 200, done: false }]),
    buildBlock('assisted-dip', [[30, 8]]),
    buildBlock('squat', [{ done: false }]),
    buildBlock('deadlift', [[160, 5]]),
  ],
});

test('computeCardStats lists each exercise once with its top set, and counts only done load', () => {
  expect(computeCardStats(workout, getExercise, [workout.blocks[3]!.sets[0]!.id])).toMatchObject({
    date: '2027-01-07',
    durationSec: 2700,
    volumeKg: 1280,
    setCount: 4,
    exerciseCount: 2,
    exercises: [
      { id: 'deadlift', topSet: { weightKg: 160, reps: 5 }, isRecord: true },
      { id: 'assisted-dip', topSet: { weightKg: 30, reps: 8 }, isRecord: false },
    ],
  });
});

test('computeCardStats lists 8 of 100 exercises, the one with a PR included, and counts all of them', () => {
  const blocks = listCatalogExercises()
    .slice(0, 100)
    .map(({ id }) => buildBlock(id));
  const stats = computeCardStats(buildWorkout({ blocks }), getExercise, [blocks[99]!.sets[0]!.id]);
  const expectedIds = [...blocks.slice(0, 7), blocks[99]!].map(({ exerciseId }) => exerciseId);
  expect(stats.exercises.map(({ id }) => id)).toEqual(expectedIds);
  expect([stats.exerciseCount, stats.setCount]).toEqual([100, 300]);
});

test("the highlight is the PR set, even below the top set, and otherwise a main lift's top set", () => {
  const row = buildBlock('barbell-row', [
    [100, 1],
    [90, 10],
  ]);
  const blocks = [
    buildBlock('squat', [[180, 0]]),
    row,
    buildBlock('bench-press', [
      [60, 8],
      [70, 2],
    ]),
  ];
  const getHighlight = (recordSetIds: string[]) =>
    computeCardStats(buildWorkout({ blocks }), getExercise, recordSetIds).highlight;
  expect(getHighlight([row.sets[1]!.id])).toMatchObject({
    name: 'Barbell Row',
    set: { weightKg: 90, reps: 10 },
    isRecord: true,
  });
  expect(getHighlight([])).toMatchObject({
    name: 'Bench Press',
    set: { weightKg: 70, reps: 2 },
    isRecord: false,
  });
});

test('listCardBlocks keeps repeated blocks apart and omits those without a done set', () => {
  const setCounts = listCardBlocks(workout, getExercise, []).map(
    ({ exercise, sets }) => `${exercise.id} ${sets.length}`,
  );
  expect(setCounts).toEqual(['deadlift 2', 'assisted-dip 1', 'deadlift 1']);
});

test.each([
  ['running', undefined, 'timed'],
  ['running', 5000, 'distance'],
  ['farmers-carry', undefined, 'timed'],
  ['farmers-carry', 40, 'weightedDistance'],
])('a card describes %s with the distance %s as %s', (exerciseId, distanceM, trackingType) => {
  const blocks = [buildBlock(exerciseId, [{ weightKg: 0, reps: 0, durationSec: 90, distanceM }])];
  const cardWorkout = buildWorkout({ blocks });
  expect(computeCardStats(cardWorkout, getExercise, [])).toMatchObject({
    exercises: [{ trackingType }],
    highlight: { trackingType },
  });
  expect(listCardBlocks(cardWorkout, getExercise, [])).toMatchObject([
    { exercise: { id: exerciseId, trackingType } },
  ]);
});
