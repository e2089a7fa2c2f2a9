import { expect, test } from 'vitest';
import { computeRanks, getRankProgress, getRankTier } from '../ranks';

test.each([
  ['bench', [50, 75, 100, 125, 150, 175, 200]],
  ['squat', [75, 110, 140, 175, 210, 240, 275]],
  ['deadlift', [100, 135, 165, 200, 240, 285, 325]],
  ['overheadPress', [35, 50, 65, 80, 100, 115, 135]],
] as const)(
  'getRankTier starts each %s tier within 0.005 kg of its ratio',
  (lift, thresholdsKg) => {
    const getTiers = (shortfallKg: number): number[] =>
      thresholdsKg.map((kg) => getRankTier({ lift, e1rmKg: kg - shortfallKg, bodyweightKg: 100 }));
    expect(getTiers(0.004)).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(getTiers(0.006)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  },
);

test('getRankTier assumes 80 kg without a bodyweight', () => {
  expect(getRankTier({ lift: 'bench', e1rmKg: 80, bodyweightKg: null })).toBe(3);
  expect(getRankTier({ lift: 'bench', e1rmKg: 79.9, bodyweightKg: null })).toBe(2);
});

test.each([
  [0, { nextTier: 1, remainingKg: 40, fraction: 0 }],
  [85, { nextTier: 4, remainingKg: 15, fraction: 0.25 }],
  [160, null],
])('getRankProgress measures %d kg against the next threshold', (e1rmKg, expected) => {
  expect(getRankProgress({ lift: 'bench', e1rmKg, bodyweightKg: 80 })).toEqual(expected);
});

test('computeRanks counts sumo deadlift and low-bar squat, and no other variant', () => {
  const records = Object.entries({
    deadlift: 100,
    'sumo-deadlift': 160,
    'low-bar-squat': 60,
    'front-squat': 200,
    'incline-bench-press': 200,
  }).map(([exerciseId, value]) => ({ exerciseId, value, type: 'e1rm' as const }));
  expect(computeRanks(records, 80)).toEqual([
    { lift: 'squat', tier: 1, e1rmKg: 60 },
    { lift: 'deadlift', tier: 4, e1rmKg: 160 },
  ]);
});

test.each([
  { lift: 'bench', bodyweightKg: 60, goldKg: 39 },
  { lift: 'overheadPress', bodyweightKg: 60, goldKg: 25.35 },
  { lift: 'squat', bodyweightKg: 60, goldKg: 63 },
  { lift: 'deadlift', bodyweightKg: 60, goldKg: 74.25 },
  { lift: 'bench', bodyweightKg: null, goldKg: 42.25 },
] as const)(
  "women's Gold in $lift at bodyweight $bodyweightKg starts at $goldKg kg",
  ({ goldKg, ...lifter }) => {
    const input = { ...lifter, standard: 'womens' } as const;
    expect(getRankTier({ ...input, e1rmKg: goldKg })).toBe(3);
    const progress = getRankProgress({ ...input, e1rmKg: goldKg - 1 });
    expect(progress?.nextTier).toBe(3);
    expect(progress?.remainingKg).toBeCloseTo(1);
  },
);
