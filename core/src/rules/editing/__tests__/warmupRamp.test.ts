import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { findCatalogExercise } from '../../../catalog/exercises';
import type { Workout } from '../../../models/workouts';
import { updateSets, type SetChanges } from '../sets';
import { addWarmupRamp, canAddWarmupRamp, updateWarmupRamp } from '../warmupRamp';

const SETTINGS = { unit: 'kg', loads: { weightStep: 2.5, minWeight: 20 } } as const;

const getSets = (workout: Workout) => workout.blocks[0]!.sets;
const formatSets = (workout: Workout): string =>
  getSets(workout)
    .map(({ type, weightKg, reps }) => `${type === 'warmup' ? 'W' : ''}${weightKg}×${reps}`)
    .join(' ');
const changeSet = (workout: Workout, index: number, changes: SetChanges): Workout =>
  updateSets(workout, [getSets(workout).at(index)!.id], changes, 2);
const addRamp = (workout: Workout): Workout =>
  addWarmupRamp(
    workout,
    { ...SETTINGS, blockId: workout.blocks[0]!.id },
    { now: 1, generateId: randomUUID },
  );

function buildRampedWorkout(weightKg: number): Workout {
  const blocks = [buildBlock('squat', [{ weightKg, reps: 5, done: false }])];
  return addRamp(buildWorkout({ status: 'active', blocks }));
}

function enterWorkingWeights(initial: Workout, weights: number[], editedIndex?: number): Workout {
  const isEdited = (setId: string) => setId === getSets(initial)[editedIndex ?? -1]?.id;
  return weights.reduce(
    (workout, weightKg) =>
      updateWarmupRamp(
        changeSet(workout, -1, { weightKg }),
        { ...SETTINGS, previousBlock: workout.blocks[0]!, isEdited },
        2,
      ),
    initial,
  );
}

test.each([
  [100, 'W40×5 W60×3 W80×2 100×5'],
  [30, 'W20×5 W25×2 30×5'],
  [22.5, 'W20×5 22.5×5'],
  [20, '20×5'],
])('addWarmupRamp leads to %d kg, once', (weightKg, expectedSets) => {
  expect(formatSets(addRamp(buildRampedWorkout(weightKg)))).toBe(expectedSets);
});

test('the ramp follows a working weight that is typed digit by digit', () => {
  expect(formatSets(enterWorkingWeights(buildRampedWorkout(100), [0, 1, 14, 140]))).toBe(
    'W55×5 W85×3 W112.5×2 140×5',
  );
});

test('the ramp stays once a warm-up is done', () => {
  const workout = changeSet(buildRampedWorkout(100), 0, { done: true });
  expect(formatSets(enterWorkingWeights(workout, [140]))).toBe('W40×5 W60×3 W80×2 140×5');
});

test("a warm-up keeps the user's weight or reps while the others follow", () => {
  const workout = changeSet(changeSet(buildRampedWorkout(100), 2, { weightKg: 90 }), 0, {
    reps: 10,
  });
  expect(formatSets(enterWorkingWeights(workout, [110], 2))).toBe('W45×10 W65×3 W90×2 110×5');
});

test("the user's own warm-ups do not follow", () => {
  const workout = changeSet(buildRampedWorkout(100), 0, { weightKg: 20 });
  expect(formatSets(enterWorkingWeights(workout, [140]))).toBe('W20×5 W60×3 W80×2 140×5');
});

test.each([
  ['squat', { weightKg: 60, done: false }, true],
  ['squat', { weightKg: 0, done: false }, false],
  ['squat', { weightKg: 60, done: true }, false],
  ['dip', { weightKg: 20, done: false }, false],
  ['plank', { weightKg: 20, done: false }, false],
])('canAddWarmupRamp for %s with %j is %s', (exerciseId, set, expected) => {
  expect(canAddWarmupRamp(buildBlock(exerciseId, [set]), findCatalogExercise(exerciseId)!)).toBe(
    expected,
  );
});
