import { expect, test } from 'vitest';
import { computeWeekVolumes } from '../history';

test('computeWeekVolumes sums Monday to Sunday, includes empty weeks and ignores other dates', () => {
  const entries = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-11', '2027-01-18'].map(
    (date) => ({ workoutId: date, startedAt: 0, date, volumeKg: 500 }),
  );
  expect(computeWeekVolumes(entries, '2026-12-28', 3)).toEqual([
    { weekStart: '2026-12-28', volumeKg: 1000, workoutCount: 2 },
    { weekStart: '2027-01-04', volumeKg: 0, workoutCount: 0 },
    { weekStart: '2027-01-11', volumeKg: 500, workoutCount: 1 },
  ]);
});
