import { expect, test } from 'vitest';
import type { ChallengeState } from '../../models/challenges';
import { isCrewGoalReached, rankChallenge } from '../challengeScores';
import { convertToKg } from '../units';

function buildFinishedGain(values: [baseline: number, current: number][]): ChallengeState {
  const entries = values.map(([baseline, current]) => ({ user: null, baseline, current }));
  return {
    type: 'lift_gain',
    status: 'finished',
    closeReason: 'window_ended',
    target: null,
    entries,
  } as ChallengeState;
}

test('gains that differ only by a unit conversion share the win, and the next position is skipped', () => {
  const { entries } = rankChallenge(
    buildFinishedGain([
      [100, 101],
      [convertToKg(225, 'lb'), convertToKg(235, 'lb')],
      [60, 64.54],
    ]),
  );
  expect(entries.map(({ position, isWinner }) => `${position} ${isWinner}`)).toEqual([
    '1 true',
    '1 true',
    '3 false',
  ]);
});

test.each([
  { gainsKg: [11.74, 11.66], display: '+11.7 kg each', expectedPositions: [1, 1] },
  { gainsKg: [11.66, 11.64], display: '+25.7 lb each', expectedPositions: [1, 1] },
  { gainsKg: [11.7, 11.6], display: '+11.7 and +11.6 kg', expectedPositions: [1, 2] },
])(
  'gains that display as $display get positions $expectedPositions',
  ({ gainsKg, expectedPositions }) => {
    const { entries } = rankChallenge(
      buildFinishedGain(gainsKg.map((gainKg) => [100, 100 + gainKg])),
    );
    expect(entries.map(({ position }) => position)).toEqual(expectedPositions);
  },
);

test('a loss or a gain that displays as +0 kg scores 0, and then nobody wins', () => {
  const { entries } = rankChallenge(
    buildFinishedGain([
      [100, 90],
      [100, 100.04],
    ]),
  );
  expect(entries).toMatchObject(Array(2).fill({ score: 0, isWinner: false }));
});

test('a crew goal without participants is not reached', () => {
  expect(isCrewGoalReached({ ...buildFinishedGain([]), type: 'crew_goal', target: 1 })).toBe(false);
});

test.each<{ title: string; values: [number, number][]; expected: string[] }>([
  {
    title: '+6.5% beats +4.3% with fewer kg',
    values: [
      [140, 146],
      [62, 66],
    ],
    expected: ['1 6.5 true', '2 4.3 false'],
  },
  {
    title: 'equal displayed values tie',
    values: [
      [100, 105.04],
      [200, 209.92],
      [100, 104.94],
    ],
    expected: ['1 5 true', '1 5 true', '3 4.9 false'],
  },
  {
    title: 'equal ratios on an exact half tie',
    values: [1, 2, 4, 5, 7].map((reps) => [80 * (1 + reps / 30), 85 * (1 + reps / 30)]),
    expected: Array<string>(5).fill('1 6.3 true'),
  },
  {
    title: 'no baseline, no set, a loss and +0.0% win nothing',
    values: [
      [0, 0],
      [100, 0],
      [100, 90],
      [300, 300.1],
    ],
    expected: Array<string>(4).fill('1 0 false'),
  },
])('in percent, $title', ({ values, expected }) => {
  const { entries } = rankChallenge({ ...buildFinishedGain(values), scoring: 'percent' });
  expect(
    entries.map((entry) => `${entry.position} ${entry.scorePercent} ${entry.isWinner}`),
  ).toEqual(expected);
});
