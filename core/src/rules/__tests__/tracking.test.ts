import { expect, test } from 'vitest';
import { buildBlock, type SetSpecification } from '../../../../test/factories/workouts';
import type { TrackingType } from '../../models/exercises';
import { canMoveSets, getSetFields } from '../tracking';
import { findTopSet } from '../workoutStats';

const buildEffort = (weightKg: number, durationSec: number | null, distanceM?: number) => ({
  weightKg,
  reps: 0,
  durationSec,
  distanceM,
});

test.each<[TrackingType, SetSpecification, string[]]>([
  ['weighted', [60, 0], ['weightKg', 'reps']],
  ['distance', buildEffort(0, 600), ['distanceM', 'durationSec']],
  ['weightedDistance', buildEffort(40, null, 0), ['weightKg', 'distanceM']],
  ['weightedDistance', buildEffort(40, 30), ['weightKg', 'durationSec']],
  ['timed', [40, 12], ['weightKg', 'reps']],
  ['distance', [40, 12], ['weightKg', 'reps']],
])('a %s set %j has the fields %j', (trackingType, set, expectedFields) => {
  expect(getSetFields(trackingType, buildBlock('dip', [set]).sets[0])).toEqual(expectedFields);
});

test.each<[SetSpecification, TrackingType, TrackingType, boolean]>([
  [[20, 8], 'weighted', 'weighted', true],
  [[20, 8], 'bodyweight', 'assisted', false],
  [[20, 8], 'assisted', 'weighted', false],
  [[60, 8], 'weighted', 'bodyweight', false],
  [[0, 8], 'bodyweight', 'assisted', true],
  [[0, 8], 'bodyweight', 'timed', false],
  [buildEffort(0, 600, 0), 'distance', 'timed', true],
  [buildEffort(0, 600, 2000), 'distance', 'timed', false],
  [buildEffort(40, null, 20), 'weightedDistance', 'distance', false],
])('canMoveSets of %j from %s to %s is %s', (set, sourceType, targetType, expected) => {
  expect(canMoveSets(buildBlock('dip', [set]).sets, sourceType, targetType)).toBe(expected);
});

test.each<[string, TrackingType, SetSpecification[], number]>([
  [
    'the least assisted',
    'assisted',
    [
      [40, 8],
      [30, 8],
      [20, 8],
    ],
    2,
  ],
  [
    'the fastest of the longest',
    'distance',
    [
      buildEffort(0, null, 5000),
      buildEffort(0, 1600, 5000),
      buildEffort(0, 1500, 5000),
      buildEffort(0, 200, 1000),
    ],
    2,
  ],
  ['the longest without a distance', 'distance', [buildEffort(0, 600), buildEffort(0, 900)], 1],
  ['the heaviest', 'weightedDistance', [buildEffort(40, null, 40), buildEffort(50, null, 20)], 1],
])('the top set is %s for %s', (_, trackingType, specifications, expectedIndex) => {
  const { sets } = buildBlock('dip', specifications);
  expect(findTopSet(sets, trackingType)).toBe(sets[expectedIndex]);
});
