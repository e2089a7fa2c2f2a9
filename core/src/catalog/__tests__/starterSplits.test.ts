import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Unit } from '../../models/primitives';
import type { SetEntry, WorkoutBlock } from '../../models/workouts';
import { listItems } from '../../rules/programmes';
import { performSets, SimulatedLifter } from '../../../../test/support/simulatedLifter';
import { getDisplayWeight } from '../../rules/units';
import { findCatalogExercise } from '../exercises';
import { createStarterProgramme, recommendStarterSplit, STARTER_SPLITS } from '../starterSplits';

const TRAINING_MAXES = { squat: 140, 'bench-press': 100, deadlift: 180, 'overhead-press': 60 };

interface Simulation {
  daysPerWeek: number;
  unit?: Unit;
  /** By exercise and its session number from 1: the reps of the last set, where they differ from the plan. */
  lastSetReps?: Record<string, Record<number, number>>;
  /** The reps of every other set. */
  getReps?: (set: SetEntry, block: WorkoutBlock) => number;
}

/** Returns each exercise's blocks as they were planned. Every weight starts at 50. */
function simulateTwelveWeeks(
  name: string,
  { daysPerWeek, unit = 'kg', lastSetReps = {}, getReps }: Simulation,
) {
  const [programme] = STARTER_SPLITS.filter((starter) => starter.name === name).map((starter) =>
    createStarterProgramme(starter, randomUUID),
  );
  for (const item of listItems(programme)) {
    if (unit === 'kg' && findCatalogExercise(item.exerciseId)?.trackingType === 'weighted')
      item.startWeightKg = 50;
  }
  const lifter = new SimulatedLifter(programme, TRAINING_MAXES, unit);
  const blocksById: Record<string, WorkoutBlock[]> = {};
  for (let count = 0; count < 12 * daysPerWeek; count += 1) {
    lifter.logWorkout((block) => {
      const sessionNumber = (blocksById[block.exerciseId] ??= []).push(block);
      const reps = block.sets.map((set) => getReps?.(set, block) ?? set.reps);
      reps[reps.length - 1] =
        lastSetReps[block.exerciseId]?.[sessionNumber] ?? reps[reps.length - 1];
      return performSets(block, ...reps.map((value) => ({ reps: value })));
    });
  }
  return {
    listSets: (id: string) => blocksById[id].map((block) => lifter.formatSets(block)),
    listWeights: (id: string) =>
      blocksById[id].map(({ sets }) => getDisplayWeight(sets[sets.length - 1].weightKg, unit)),
    listTrainingMaxes: (id: string) =>
      blocksById[id].map(({ plan }) => getDisplayWeight(plan?.trainingMaxKg ?? 0, unit)),
  };
}

function takeEvery<Value>(values: Value[], interval: number, offset = 0): Value[] {
  return values.filter((_, index) => index % interval === offset);
}

/** One rep more than last time, and the minimum under a new weight. */
const addOneRep: Simulation['getReps'] = ({ reps, target }, { plan }) =>
  plan?.reason?.type === 'rangeIncomplete' ? Math.min(reps + 1, target?.maxReps ?? reps) : reps;

test.each(STARTER_SPLITS)('$name presets no rest, and needs only its equipment', (starter) => {
  const barTypes = {
    gym: ['barbell', 'dumbbell', 'machine'],
    barbell: ['barbell'],
    dumbbells: ['dumbbell'],
    bodyweight: [],
  }[starter.equipment];
  for (const { exerciseId, restSec } of listItems(createStarterProgramme(starter, randomUUID))) {
    expect([...barTypes, 'body'], exerciseId).toContain(findCatalogExercise(exerciseId)?.barType);
    expect(restSec).toBeUndefined();
  }
});

test('longer rests apply to the heavy lifts only', () => {
  const { days } = createStarterProgramme(STARTER_SPLITS[0], randomUUID, { hasLongRests: true });
  expect(days[0].items.map(({ restSec }) => restSec)).toEqual([
    180,
    180,
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  [null, null, null, 'Full Body'],
  ['beginner', 3, 'barbell', 'Barbell 5×5'],
  ['beginner', 2, 'barbell', 'Barbell 3×5'],
  ['beginner', 4, 'gym', 'Upper Lower'],
  ['novice', 4, null, 'GZCLP'],
  [null, 6, null, 'Push Pull Legs'],
  ['intermediate', 3, 'gym', 'Volume, Light, Heavy'],
  ['intermediate', 4, 'barbell', '5/3/1'],
  ['intermediate', 5, 'gym', 'nSuns-style'],
  ['intermediate', 5, 'dumbbells', 'Dumbbells Only'],
  [null, null, 'bodyweight', 'Bodyweight Only'],
] as const)(
  'the answers %s, %s, %s recommend %s',
  (experience, daysPerWeek, equipment, expectedName) => {
    expect(recommendStarterSplit({ experience, daysPerWeek, equipment }).name).toBe(expectedName);
  },
);

describe('over 12 weeks with misses', () => {
  test('Barbell 5×5 adds to the squat every workout, and takes off 10% after three misses', () => {
    const { listWeights, listSets } = simulateTwelveWeeks('Barbell 5×5', {
      daysPerWeek: 3,
      lastSetReps: { squat: { 21: 4, 22: 3, 23: 4 }, deadlift: { 3: 4 } },
    });
    expect(listSets('squat')[1]).toBe('52.5×5 52.5×5 52.5×5 52.5×5 52.5×5');
    expect(listWeights('squat').slice(19, 25)).toEqual([97.5, 100, 100, 100, 90, 92.5]);
    expect(['squat', 'bench-press', 'deadlift'].map((id) => listWeights(id).at(-1))).toEqual([
      120, 92.5, 130,
    ]);
  });

  test('Barbell 3×5 goes from the bar in steps of 5 lb, and 10 lb for the deadlift', () => {
    const { listWeights } = simulateTwelveWeeks('Barbell 3×5', {
      daysPerWeek: 3,
      unit: 'lb',
      lastSetReps: { 'overhead-press': { 12: 4, 13: 4, 14: 4 } },
    });
    expect(listWeights('overhead-press').slice(10)).toEqual([95, 100, 100, 100, 90, 95, 100, 105]);
    expect(['squat', 'deadlift'].map((id) => listWeights(id).at(-1))).toEqual([220, 395]);
  });

  test('Greyskull-style doubles the increase at 10 reps, and resets after one miss', () => {
    const { listWeights, listSets } = simulateTwelveWeeks('Greyskull-style', {
      daysPerWeek: 3,
      lastSetReps: { squat: { 1: 10, 2: 9, 10: 4 } },
    });
    expect(listSets('squat')[0]).toBe('50×5 50×5 50×5+');
    expect(listWeights('squat')).toEqual([
      50, 55, 57.5, 60, 62.5, 65, 67.5, 70, 72.5, 75, 67.5, 70, 72.5, 75, 77.5, 80, 82.5, 85,
    ]);
  });

  test('GZCLP moves each tier through its own stages', () => {
    const { listSets, listWeights } = simulateTwelveWeeks('GZCLP', {
      daysPerWeek: 4,
      lastSetReps: {
        squat: { 13: 2, 17: 1, 21: 0, 4: 9, 8: 7 },
        'lat-pulldown': { 1: 24, 2: 25, 20: 30 },
      },
    });
    const squats = listSets('squat').map(
      (text) => `${text.split(' ').length} of ${text.split(' ').at(-1)}`,
    );
    expect(takeEvery(squats, 2).slice(5)).toEqual([
      '5 of 75×3+',
      '5 of 80×3+',
      '6 of 80×2+',
      '6 of 85×2+',
      '10 of 85×1+',
      '10 of 90×1+',
      '5 of 77.5×3+',
    ]);
    expect(takeEvery(squats, 2, 1).slice(0, 6)).toEqual([
      '3 of 50×10',
      '3 of 55×10',
      '3 of 55×8',
      '3 of 60×8',
      '3 of 60×6',
      '3 of 65×6',
    ]);
    expect([0, 1, 2, 19, 20].map((index) => listWeights('lat-pulldown')[index])).toEqual([
      50, 50, 52.5, 52.5, 55,
    ]);
  });

  test('5/3/1 runs its four weeks, and raises a max only after a cycle without a miss', () => {
    const { listSets, listTrainingMaxes } = simulateTwelveWeeks('5/3/1', {
      daysPerWeek: 4,
      lastSetReps: { 'bench-press': { 5: 4 } },
    });
    expect(listSets('bench-press').slice(0, 4)).toEqual([
      '65×5 75×5 85×5+',
      '70×3 80×3 90×3+',
      '75×5 85×3 95×1+',
      '40×5 50×5 60×5',
    ]);
    expect(takeEvery(listTrainingMaxes('bench-press'), 4)).toEqual([100, 102.5, 102.5]);
    expect(listTrainingMaxes('squat')).toEqual([
      140, 140, 140, 140, 145, 145, 145, 145, 150, 150, 150, 150,
    ]);
  });

  test('5/3/1 with 5×10 adds 10 lb and 5 lb a cycle, whatever happens in the light sets', () => {
    const { listSets, listTrainingMaxes } = simulateTwelveWeeks('5/3/1 with 5×10', {
      daysPerWeek: 4,
      unit: 'lb',
      lastSetReps: { squat: { 2: 7 }, 'bench-press': { 5: 0 } },
    });
    expect(takeEvery(listSets('squat'), 8, 1)).toEqual(
      [70, 75, 80].map((weight) => `${weight}×10 `.repeat(5).trim()),
    );
    expect(takeEvery(listTrainingMaxes('bench-press'), 8)).toEqual([100, 100, 105]);
  });

  test('nSuns-style moves a max by the reps at 95%, and its variations with it', () => {
    const { listSets, listTrainingMaxes } = simulateTwelveWeeks('nSuns-style', {
      daysPerWeek: 5,
      getReps: ({ reps, target }, { plan }) =>
        target?.isTestSet ? [1, 3, 5, 6, 0, 2][((plan?.cycle ?? 0) - 1) % 6] : reps,
    });
    expect(listSets('bench-press')[1]).toBe('75×5 85×3 95×1+ 90×3 85×5 80×3 75×5 70×3 65×5+');
    expect(listTrainingMaxes('squat')).toEqual([
      140, 140, 142.5, 147.5, 155, 155, 157.5, 157.5, 160, 165, 172.5, 172.5,
    ]);
    expect(listTrainingMaxes('sumo-deadlift')).toEqual(listTrainingMaxes('deadlift'));
  });

  test('Volume, Light, Heavy adds weight weekly, and alternates the presses', () => {
    const { listSets, listWeights } = simulateTwelveWeeks('Volume, Light, Heavy', {
      daysPerWeek: 3,
      lastSetReps: { squat: { 6: 4 } },
    });
    expect(listSets('squat').slice(0, 3)).toEqual([
      '125×5 125×5 125×5 125×5 125×5',
      '100×5 100×5',
      '140×5',
    ]);
    expect(takeEvery(listWeights('squat'), 3, 2)).toEqual([
      140, 142.5, 142.5, 145, 147.5, 150, 152.5, 155, 157.5, 160, 162.5, 165,
    ]);
    expect(listWeights('bench-press').slice(0, 5)).toEqual([90, 100, 82.5, 92.5, 102.5]);
  });

  test.each([
    ['Full Body', 3, 'squat', [50, 52.5, 55, 55, 57.5, 60, 62.5, 65, 67.5, 70, 72.5, 75]],
    ['Push Pull Legs', 3, 'bench-press', [50, 50, 50, 50, 50, 52.5, 52.5, 52.5, 55, 55, 55, 57.5]],
    ['Upper Lower', 4, 'squat', [50, 50, 50, 50, 50, 52.5, 52.5, 52.5, 55, 55, 55, 57.5]],
    [
      'Dumbbells Only',
      2,
      'goblet-squat',
      [50, 50, 50, 50, 50, 50, 50, 52.5, 52.5, 52.5, 52.5, 52.5],
    ],
  ])(
    '%s adds weight only once every set is made, after a miss in session 3',
    (name, daysPerWeek, exerciseId, expectedWeights) => {
      const { listWeights } = simulateTwelveWeeks(name, {
        daysPerWeek,
        getReps: addOneRep,
        lastSetReps: { [exerciseId]: { 3: 2 } },
      });
      expect(listWeights(exerciseId)).toEqual(expectedWeights);
    },
  );

  test('Bodyweight Only builds to 3×8 and adds no weight', () => {
    const { listSets } = simulateTwelveWeeks('Bodyweight Only', {
      daysPerWeek: 3,
      getReps: addOneRep,
      lastSetReps: { 'push-up': { 3: 2 } },
    });
    expect([0, 3, 35].map((index) => listSets('push-up')[index])).toEqual([
      '0×5 0×5 0×5',
      '0×7 0×7 0×5',
      '0×8 0×8 0×8',
    ]);
  });
});
