import { describe, expect, test } from 'vitest';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../test/factories/workouts';
import { findCatalogExercise as getExercise } from '../../catalog/exercises';
import { DAY_MS } from '../../rules/calendar';
import { listPerformances } from '../../rules/lastTime';
import { listNewBests, listRepRecords } from '../bests';
import { computeSessionMetrics } from '../metrics';
import { computeMuscleSets } from '../muscleSets';
import { computePersonalStreak } from '../personalGoal';
import { computeLiftProgress, computeStrengthPercent } from '../strength';
import { compareWithLastTime, listMilestones } from '../workoutComparison';

const NOW = 1000 * DAY_MS;
const createLookup = (trackingType: string) => (id: string) => ({ id, trackingType });
const buildRun = (distanceM: number, durationSec: number) => ({
  weightKg: 0,
  reps: 0,
  distanceM,
  durationSec,
});

describe('strength over 90 days', () => {
  /** Each session is `ageDays:weightKg×reps`, optionally followed by `×distanceM×durationSec`. */
  function computeProgress(log: string, trackingType = 'weighted') {
    const sessions = log.split(' ').map((session) => {
      const [ageDays, weightKg, reps, distanceM, durationSec] = session.split(/[:×]/).map(Number);
      return {
        startedAt: NOW - ageDays * DAY_MS,
        ...computeSessionMetrics([{ weightKg, reps, distanceM, durationSec }], trackingType),
      };
    });
    return computeLiftProgress({ id: 'lift', trackingType }, sessions, {
      since: NOW - 90 * DAY_MS,
      now: NOW,
    });
  }

  test.each([
    ['a light day at either end is ignored', '100:100×6 92:60×6 8:110×6 1:70×6', 132, 12],
    ['a new lift starts at its first workout', '20:50×6 10:55×6 1:60×6', 72, 12],
    ['an old peak is not the baseline', '400:150×6 95:100×6 1:90×6', 108, -12],
    ['sets above 12 reps are compared by weight', '95:10×15 1:12.5×15', 12.5, 2.5],
  ])('%s', (_, log, expectedValue, expectedDifference) => {
    const { value, change } = computeProgress(log);
    expect([value, change.difference]).toEqual([
      expect.closeTo(expectedValue),
      expect.closeTo(expectedDifference),
    ]);
  });

  test('one workout has no change, and none has no entry', () => {
    expect(computeProgress('1:100×5').change).toBeNull();
    expect(computeProgress('91:100×5')).toBeNull();
  });

  test('less assistance is a gain, and only whole loads enter the percentage', () => {
    const assisted = computeProgress('95:40×8 1:20×8', 'assisted');
    const addedLoad = computeProgress('95:5×8 1:10×8', 'bodyweight');
    const lifts = [computeProgress('95:100×6 1:110×6'), computeProgress('95:50×6 1:60×6')];
    expect(assisted.change).toEqual({ difference: -20, percent: -50, direction: 1 });
    expect(computeStrengthPercent([assisted, addedLoad, ...lifts])).toBe(15);
  });

  test.each([
    ['1:100×5', true],
    ['1:100×6', false],
    ['1:100×13', false],
    ['1:105×1', false],
  ])('after five weeks of 100×5, %s gives isStalled %s', (lastSession, expected) => {
    expect(computeProgress(`50:100×5 30:100×5 20:100×5 10:100×5 ${lastSession}`).isStalled).toBe(
      expected,
    );
  });

  test.each([
    ['a heavier carry', 'weightedDistance', '30×0×20', '40×0×20', 'weight', 10],
    ['a heavier plank', 'timed', '5×0×0×60', '10×0×0×60', 'weight', 5],
    ['a longer plank', 'timed', '0×0×0×60', '0×0×0×90', 'duration', 30],
    ['a faster 5 km', 'distance', '0×0×5000×1500', '0×0×5000×1400', 'pace', -20],
    ['more reps with the same assistance', 'assisted', '20×5', '20×9', 'reps', 4],
    ['more reps with the same added weight', 'bodyweight', '10×5', '10×8', 'reps', 3],
    ['more reps above 12', 'weighted', '10×15', '10×20', 'reps', 5],
  ])('%s is a gain and no stall', (_, trackingType, usualSet, latestSet, metric, difference) => {
    const log = [95, 50, 30, 20, 10].map((ageDays) => `${ageDays}:${usualSet}`).join(' ');
    expect(computeProgress(`${log} 1:${latestSet}`, trackingType)).toMatchObject({
      metric,
      change: { difference, direction: 1 },
      isStalled: false,
    });
    expect(computeProgress(`${log} 1:${usualSet}`, trackingType)).toMatchObject({
      change: { direction: 0 },
      isStalled: true,
    });
  });

  test('a lift that is rarely trained has not stalled', () => {
    expect(computeProgress('50:100×5 1:100×5').isStalled).toBe(false);
  });
});

test('a secondary muscle counts half, cardio does not count, and a week off does not lower the usual', () => {
  const weekStarts = ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'];
  const rows = [
    { startDate: '2026-12-14', exerciseId: 'bench-press', workingSetCount: 4 },
    { startDate: '2026-12-28', exerciseId: 'bench-press', workingSetCount: 8 },
    { startDate: '2027-01-04', exerciseId: 'bench-press', workingSetCount: 3 },
    { startDate: '2027-01-04', exerciseId: 'running', workingSetCount: 1 },
  ];
  const muscles = computeMuscleSets(rows, weekStarts, getExercise);
  expect(
    muscles.map(({ muscle, setCount, usualSetCount }) => [muscle, setCount, usualSetCount]),
  ).toEqual([
    ['chest', 3, 6],
    ['shoulders', 1.5, 3],
    ['triceps', 1.5, 3],
  ]);
});

describe('the personal streak', () => {
  const counts = { '2026-12-14': 2, '2026-12-21': 3, '2026-12-28': 4, '2027-01-04': 2 };
  const buildGoal = (workoutCount: number, updatedAt = 1) => ({
    weekStart: '2027-01-04',
    workoutCount,
    updatedAt,
  });

  test.each([
    ['is not ended by the unfinished week', [], 2],
    ['survives a higher goal', [buildGoal(5)], 2],
    ['includes earlier weeks under a low first goal', [buildGoal(2)], 4],
    ["follows the later of two devices' goals", [buildGoal(2), buildGoal(5, 2)], 2],
  ])('%s', (_, goals, expectedWeekCount) => {
    expect(computePersonalStreak(counts, goals, '2027-01-04')).toBe(expectedWeekCount);
  });
});

describe('bests', () => {
  const repMaxes = [
    { reps: 3, weightKg: 100 },
    { reps: 5, weightKg: 80 },
    { reps: 8, weightKg: 85 },
  ];

  function listMarks(sets: SetSpecification[], earlierBests: object, trackingType = 'weighted') {
    const workout = { blocks: [buildBlock('lift', sets)] };
    return listNewBests(workout, createLookup(trackingType), { lift: earlierBests }).map(
      ({ metric, set }) => `${metric} in set ${set.order + 1}`,
    );
  }

  test('a set also holds the records for fewer reps, up to 20', () => {
    expect(listRepRecords(repMaxes).map(({ set }) => set.weightKg)).toEqual([
      100, 100, 100, 85, 85, 85, 85, 85,
    ]);
    expect(listRepRecords([{ reps: 30, weightKg: 20 }])).toHaveLength(20);
  });

  test.each([
    ['82.5×5', []],
    ['85.003×5', []],
    ['87.5×5 90×5 90×5', ['weight in set 2']],
    ['85×9', ['weight in set 1']],
    ['40×15', []],
  ])('%s marks %j', (text, expectedMarks) => {
    const sets = text.split(' ').map((set) => set.split('×').map(Number));
    expect(listMarks(sets, { repMaxes })).toEqual(expectedMarks);
  });

  test('session volume is marked on the set that passes it, and a first workout has no mark', () => {
    const bests = [
      { metric: 'sessionVolume', value: 900 },
      { metric: 'setVolume', value: 480 },
    ];
    expect(listMarks([{}, {}, {}], { bests })).toEqual(['sessionVolume in set 2']);
    expect(listMarks([{}, {}, {}], {})).toEqual([]);
  });

  test('135 lb × 10 is no volume best after the same set, imported as 61.23 kg', () => {
    const bests = ['setVolume', 'sessionVolume'].map((metric) => ({ metric, value: 612.3 }));
    expect(listMarks([[135 * 0.45359237, 10]], { bests })).toEqual([]);
  });

  test('a slower run over the same distance is not a longest time', () => {
    const bests = [{ metric: 'duration', value: 1500, set: buildRun(5000, 1500) }];
    expect(listMarks([buildRun(5000, 1600)], { bests }, 'distance')).toEqual([]);
    expect(listMarks([buildRun(5500, 1600)], { bests }, 'distance')).toEqual(['duration in set 1']);
  });

  test.each([
    ['a faster 5 km', 5000, 1450, ['pace in set 1']],
    ['a faster 3.1 miles', 4989, 1450, ['pace in set 1']],
    ['a slower 5 km', 5000, 1550, []],
    ['a slower sprint', 100, 16, []],
    ['a first 10 km at a slower pace', 10_000, 3200, []],
  ])(
    'after a sprint and a 5 km, %s is compared with its own distance',
    (_, distanceM, durationSec, expectedMarks) => {
      const bests = [
        { metric: 'pace', value: 150, set: buildRun(100, 15) },
        { metric: 'pace', value: 300, set: buildRun(5000, 1500) },
      ];
      expect(listMarks([buildRun(distanceM, durationSec)], { bests }, 'distance')).toEqual(
        expectedMarks,
      );
    },
  );

  test('pace and assistance improve downwards, time and distance upwards', () => {
    const bests = Object.entries({ duration: 1500, distance: 5000, pace: 300, assistance: 20 }).map(
      ([metric, value]) => ({ metric, value }),
    );
    expect(listMarks([buildRun(6000, 1900), buildRun(1000, 280)], { bests }, 'distance')).toEqual([
      'duration in set 1',
      'distance in set 1',
      'pace in set 2',
    ]);
    expect(listMarks([{ weightKg: 25 }, { weightKg: 0 }], { bests }, 'assisted')).toEqual([
      'assistance in set 2',
    ]);
  });
});

describe('Finish', () => {
  function compareSets(
    sets: SetSpecification[],
    lastSets: SetSpecification[],
    trackingType = 'weighted',
  ) {
    const [last, current] = [lastSets, sets].map((specifications, index) =>
      buildWorkout({ startedAt: NOW + index, blocks: [buildBlock('lift', specifications)] }),
    );
    return compareWithLastTime(
      current,
      [last, current].flatMap(listPerformances),
      createLookup(trackingType),
      [],
    )[0].change;
  }

  test.each([
    [[[62.5, 5]], { field: 'weightKg', difference: 2.5, isBetter: true }],
    [[[60, 7]], { field: 'reps', difference: -1, isBetter: false }],
    [[{}, { reps: 6 }], { field: 'totalReps', difference: 6, isBetter: true }],
    [[{ type: 'warmup', weightKg: 20 }, {}], null],
  ])('%j after 60×8 differs by %j', (sets, expectedChange) => {
    expect(compareSets(sets, [[60, 8]])).toEqual(expectedChange);
  });

  test('the same distance in less time is better', () => {
    expect(compareSets([buildRun(5000, 1440)], [buildRun(5000, 1500)], 'distance')).toEqual({
      field: 'durationSec',
      difference: -60,
      isBetter: true,
    });
  });

  test.each([
    [1, 5000, 'kg', [1]],
    [2, 10_000, 'kg', []],
    [150, 2_001_000, 'kg', [150, 2_000_000]],
    [151, 2_006_000, 'kg', []],
    [11, 46_000, 'lb', [100_000]],
  ])(
    'workout %i at a total of %i kg reaches, in %s, %j',
    (workoutCount, volumeKg, unit, expected) => {
      const milestones = listMilestones({ workoutCount, volumeKg, workoutVolumeKg: 5000 }, unit);
      expect(milestones.map(({ value }) => value)).toEqual(expected);
    },
  );
});

test('sprints, alone or after a run, do not stand for the pace of the usual distance', () => {
  const sprint = buildRun(100, 15);
  const sessions = [[buildRun(5000, 1500)], [sprint], [buildRun(5000, 1400), sprint]].map(
    (sets, index) => ({ ...computeSessionMetrics(sets, 'distance'), startedAt: NOW - 3 + index }),
  );
  const exercise = { id: 'running', trackingType: 'distance' } as const;
  expect(computeLiftProgress(exercise, sessions, { since: NOW - 3, now: NOW })).toMatchObject({
    metric: 'pace',
    value: 280,
    change: { difference: -20 },
  });
});
