import { layOutHighlight } from '../highlightText';

test.each([
  ['weighted', { weightKg: 100, reps: 5 }, '100', 'kg × 5'],
  ['bodyweight', { weightKg: 10, reps: 8 }, '+10', 'kg × 8'],
  ['bodyweight', { reps: 12 }, '12', 'reps'],
  ['timed', { durationSec: 90 }, '1:30', 'min'],
] as const)(
  'a %s set of %j is shown as %s %s',
  (trackingType, values, expectedValue, expectedSuffix) => {
    const set = { weightKg: 0, reps: 0, durationSec: 0, ...values };
    const { value, suffix } = layOutHighlight(
      { name: 'Exercise', trackingType, set, isRecord: false },
      'kg',
    );
    expect([value, suffix.trim()]).toEqual([expectedValue, expectedSuffix]);
  },
);
