import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../../test/factories/workouts';
import { findCatalogExercise } from '../../../catalog/exercises';
import type { SetEntry, WorkoutStatus } from '../../../models/workouts';
import { addSet, convertPendingSets } from '../sets';
import { changeSetValue, NO_VALUE_EDITS } from '../valueCarryOver';

const context = { now: 5000, generateId: randomUUID };

function appendSet(status: WorkoutStatus, exerciseId: string, sets: SetSpecification[]): SetEntry {
  const block = buildBlock(exerciseId, sets);
  const newSet = {
    block,
    isWarmup: false,
    lastTimeSets: [],
    exercise: findCatalogExercise(exerciseId)!,
  };
  return addSet(buildWorkout({ status, blocks: [block] }), newSet, context).blocks[0]!.sets.at(-1)!;
}

test.each([
  ['a warm-up', 0, [40, 40, 0, 0, 0, 0]],
  ['a working set', 2, [0, 0, 40, 0, 40, 0]],
  ['a drop set', 3, [0, 0, 0, 40, 0, 40]],
])('the weight of %s carries only to sets of its kind', (_, setIndex, expectedWeights) => {
  const types = ['warmup', 'warmup', 'normal', 'dropSet', 'failure', 'dropSet'] as const;
  const block = buildBlock(
    'squat',
    types.map((type) => ({ type, weightKg: 0, done: false })),
  );
  const change = { setId: block.sets[setIndex]!.id, field: 'weightKg', value: 40 } as const;
  const { workout } = changeSetValue(buildWorkout({ blocks: [block] }), change, NO_VALUE_EDITS, 2);
  expect(workout.blocks[0]!.sets.map(({ weightKg }) => weightKg)).toEqual(expectedWeights);
});

test('a set added after a drop set repeats the full set', () => {
  const set = appendSet('active', 'squat', [[100, 5], { type: 'dropSet', weightKg: 70 }]);
  expect(set).toMatchObject({ type: 'normal', weightKg: 100, reps: 5, done: false });
});

test('a set added to a timed carry is timed', () => {
  const set = appendSet('active', 'farmers-carry', [{ weightKg: 40, reps: 0, durationSec: 45 }]);
  expect(set).toMatchObject({ weightKg: 40, durationSec: 45, distanceM: undefined });
});

test('a set added to a past workout is done only when it repeats logged numbers', () => {
  expect(appendSet('finished', 'squat', [])).toMatchObject({ weightKg: 0, reps: 8, done: false });
  expect(appendSet('finished', 'push-up', [[0, 20]])).toMatchObject({ reps: 20, done: true });
});

test('convertPendingSets changes the measure of the sets that are not done', () => {
  const carry = { weightKg: 40, reps: 0, distanceM: 25 };
  const block = buildBlock('farmers-carry', [carry, { ...carry, done: false }]);
  const exercise = findCatalogExercise('farmers-carry')!;
  const conversion = { blockId: block.id, exercise, measure: 'durationSec' } as const;
  expect(
    convertPendingSets(buildWorkout({ blocks: [block] }), conversion, 2).blocks[0]!.sets,
  ).toMatchObject([
    { weightKg: 40, distanceM: 25, durationSec: null },
    { weightKg: 40, distanceM: null, durationSec: 30 },
  ]);
});
