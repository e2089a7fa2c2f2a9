import { expect, test } from 'vitest';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../test/factories/workouts';
import { findCatalogExercise } from '../../catalog/exercises';
import type { ExerciseLookup } from '../../models/exercises';
import { computeRecordProgression, listRecordCandidates, listWorkoutPrs } from '../records';
import { estimateOneRepMax } from '../recordValues';
import { convertToKg } from '../units';

const getExercise = findCatalogExercise as ExerciseLookup;

function buildExerciseWorkout(
  startedAt: number,
  sets: SetSpecification[],
  exerciseId = 'bench-press',
) {
  return buildWorkout({ startedAt, blocks: [buildBlock(exerciseId, sets)] });
}

test('estimateOneRepMax applies Epley from 1 to 12 reps', () => {
  expect(estimateOneRepMax(100, 1)).toBeCloseTo(103.33);
  expect(estimateOneRepMax(100, 12)).toBe(140);
  expect([estimateOneRepMax(100, 0), estimateOneRepMax(100, 13)]).toEqual([null, null]);
});

test.each<[string, string, SetSpecification, SetSpecification, string[]]>([
  ['a heavier set', 'bench-press', [60, 10], [80, 5], ['e1rm', 'weight']],
  ['a heavier set with an equal e1rm', 'bench-press', [70, 10], [80, 5], ['weight']],
  ['more reps at the same weight', 'bench-press', [80, 5], [80, 6], ['e1rm']],
  ['an equal set', 'bench-press', [80, 5], [80, 5], []],
  ['100 kg after 220.46 lb', 'bench-press', [convertToKg(220.46, 'lb'), 5], [100, 5], []],
  ['an e1rm that is 0.04 kg higher', 'bench-press', [36.25, 1], [31.25, 6], ['e1rm']],
  ['a set with 0 reps', 'bench-press', [80, 5], [180, 0], []],
  ['a set that is not done', 'bench-press', [80, 5], { weightKg: 90, done: false }, []],
  ['a heavier set of 13 reps', 'bench-press', [60, 5], [65, 13], ['weight']],
  ['the first e1rm, at a lighter weight', 'bench-press', [60, 15], [40, 10], []],
  ['the first unloaded set', 'bench-press', [60, 5], [0, 10], []],
  ['more unloaded reps', 'pull-up', [0, 8], [0, 10], ['reps']],
  ['the first added load', 'pull-up', [0, 8], [10, 6], ['weight']],
  ['more assistance', 'assisted-dip', [30, 8], [40, 8], []],
  ['a longer timed set', 'plank', { durationSec: 30 }, { durationSec: 60 }, []],
])('listWorkoutPrs evaluates %s', (_, exerciseId, earlierSet, laterSet, expectedTypes) => {
  const history = listRecordCandidates(
    buildExerciseWorkout(1, [earlierSet], exerciseId),
    getExercise,
  );
  const prs = listWorkoutPrs(buildExerciseWorkout(2, [laterSet], exerciseId), getExercise, history);
  expect(prs.map(({ type }) => type)).toEqual(expectedTypes);
});

test('the first workout with an exercise sets records and no PR', () => {
  const workout = buildExerciseWorkout(
    1,
    [
      [0, 8],
      [0, 10],
      [10, 5],
    ],
    'pull-up',
  );
  const records = computeRecordProgression(listRecordCandidates(workout, getExercise));
  expect(records.map(({ type, reps }) => `${type} ${reps}`)).toEqual([
    'e1rm 5',
    'weight 5',
    'reps 10',
  ]);
  expect(listWorkoutPrs(workout, getExercise, [])).toEqual([]);
});

test('the first of equal sets holds the record', () => {
  const workout = buildExerciseWorkout(1, [
    [80, 3],
    [80, 5],
    [80, 5],
  ]);
  const setIds = listRecordCandidates(workout, getExercise).map(({ setId }) => setId);
  expect(new Set(setIds)).toEqual(new Set([workout.blocks[0]?.sets[1]?.id]));
});

test('computeRecordProgression orders by start time and links each record to its successor', () => {
  const candidates = [
    [30, 90],
    [10, 70],
    [20, 60],
  ].flatMap(([startedAt = 0, weightKg = 0]) =>
    listRecordCandidates(buildExerciseWorkout(startedAt, [[weightKg, 20]]), getExercise),
  );
  expect(computeRecordProgression(candidates)).toMatchObject([
    { value: 70, previousValue: null, supersededAt: 30 },
    { value: 90, previousValue: 70, supersededAt: null },
  ]);
});

test('the weight record shows the most reps that were lifted at its weight', () => {
  const candidates = [6, 8, 7].flatMap((reps, startedAt) =>
    listRecordCandidates(buildExerciseWorkout(startedAt, [[107.5, reps]]), getExercise),
  );
  const progression = computeRecordProgression(candidates);
  expect(progression.filter(({ type }) => type === 'weight')).toMatchObject([
    { reps: 6, supersededAt: 1 },
    { reps: 8, supersededAt: null },
  ]);
});
