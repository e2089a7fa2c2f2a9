import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { findCatalogExercise } from '../../catalog/exercises';
import { computeVolumeKg, findTopSet, isCountedWorkout } from '../workoutStats';

test('computeVolumeKg counts done sets of every type, and no assistance', () => {
  const blocks = [
    buildBlock('squat', [[100, 5], { type: 'warmup', weightKg: 40, reps: 10 }, { done: false }]),
    buildBlock('assisted-dip', [[30, 8]]),
  ];
  expect(computeVolumeKg({ blocks }, findCatalogExercise)).toBe(900);
});

test.each([
  [
    'weighted',
    [
      [180, 0],
      [100, 3],
      [100, 5],
      [90, 10],
    ],
    2,
  ],
  [
    'bodyweight',
    [
      [0, 8],
      [0, 10],
      [0, 6],
    ],
    1,
  ],
  [
    'assisted',
    [
      [40, 8],
      [30, 10],
    ],
    1,
  ],
  [
    'timed',
    [
      { reps: 0, durationSec: 45 },
      { reps: 0, durationSec: 60 },
    ],
    1,
  ],
])('findTopSet of %s sets %j is at index %i', (trackingType, specifications, expectedIndex) => {
  const { sets } = buildBlock('squat', specifications);
  expect(findTopSet(sets, trackingType)).toBe(sets[expectedIndex]);
});

test.each([
  [600, 3, true],
  [599, 3, false],
  [600, 2, false],
])('isCountedWorkout with %i s and %i done sets is %s', (durationSec, setCount, expected) => {
  const blocks = [buildBlock('squat', [...Array(setCount).fill({}), { done: false }])];
  expect(
    isCountedWorkout(buildWorkout({ startedAt: 0, endedAt: durationSec * 1000, blocks })),
  ).toBe(expected);
});
