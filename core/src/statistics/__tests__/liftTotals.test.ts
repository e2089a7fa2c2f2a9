import { expect, test } from 'vitest';
import type { MainLift } from '../../models/exercises';
import type { Rank } from '../../models/records';
import { computeLiftTotals, computeMeanChanges } from '../liftTotals';

const buildRank = (lift: MainLift, e1rmKg: number): Rank => ({ lift, e1rmKg, tier: 1 });

test('a total adds the displayed values of the lifts that both users have', () => {
  const ownRanks = [
    buildRank('squat', 100.04),
    buildRank('bench', 80.04),
    buildRank('deadlift', 150),
  ];
  const mateRanks = [buildRank('squat', 60), buildRank('bench', 40)];
  expect(computeLiftTotals(ownRanks, mateRanks, 'kg')).toEqual({
    liftCount: 2,
    own: 180,
    mate: 100,
  });
  expect(computeLiftTotals(ownRanks, mateRanks, 'lb')?.mate).toBe(220.5);
  expect(computeLiftTotals(ownRanks, [], 'kg')).toBeNull();
});

test('the mean change leaves out a lift for which either user has none', () => {
  const unshared = { lift: 'deadlift', ownPercent: 50, matePercent: null } as const;
  expect(computeMeanChanges([unshared])).toBeNull();
  expect(
    computeMeanChanges([
      { lift: 'squat', ownPercent: 10, matePercent: -2 },
      { lift: 'bench', ownPercent: 0, matePercent: 5 },
      unshared,
    ]),
  ).toEqual({ liftCount: 2, own: 5, mate: 1.5 });
});
