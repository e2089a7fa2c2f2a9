import { expect, test } from '@jest/globals';
import type { TrackingType } from '@rackmates/core/models/exercises';
import type { SetValues } from '@rackmates/core/models/workouts';
import { formatSet } from '../format';

test.each<[TrackingType, Partial<SetValues>, string]>([
  ['weighted', { weightKg: 60, reps: 8 }, '60×8'],
  ['assisted', { weightKg: 20, reps: 8 }, '−20×8'],
  ['timed', { durationSec: 30 }, '0:30'],
  ['timed', { weightKg: 10, durationSec: 30 }, '10 kg · 0:30'],
  ['timed', { weightKg: 40, reps: 12 }, '40×12'],
  ['weighted', { weightKg: 40, durationSec: 30 }, '40 kg · 0:30'],
  ['weightedDistance', { weightKg: 40, durationSec: 30 }, '40 kg · 0:30'],
  ['weightedDistance', { weightKg: 40, distanceM: 20 }, '40 kg · 20 m'],
  ['distance', { weightKg: 10, durationSec: 1800 }, '10 kg · 30:00'],
  ['distance', { distanceM: 500, durationSec: 110 }, '500 m · 1:50'],
  ['distance', { distanceM: 5000, durationSec: 0 }, '5 km'],
])('a %s set %j reads %s', (trackingType, values, expectedText) => {
  const set = { weightKg: 0, reps: 0, durationSec: null, ...values };
  expect(formatSet(set, trackingType, 'kg')).toBe(expectedText);
});
