import { createIncrement, DEFAULT_RULES } from '../../rules/progression/ruleDefaults';
import {
  defineBodyweightItem,
  defineLinearItem,
  defineRangeItem,
  type StarterGroup,
  type StarterItem,
  type StarterSplit,
} from './definition';

/** A percentage of the training max, reps, and any other fields of the group. */
type PercentSet = readonly [percent: number, reps: number, fields?: Partial<StarterGroup>];

const AMRAP = { isAmrap: true };

function defineGroups(...sets: PercentSet[]): StarterGroup[] {
  return sets.map(([percent, reps, fields]) => ({
    count: 1,
    reps,
    load: { type: 'trainingMax', percent },
    ...fields,
  }));
}

function defineWaveItem(exerciseId: string, incrementKg: number): StarterItem {
  const warmups = defineGroups([40, 5], [50, 5], [60, 3]).map((group) => ({
    ...group,
    isWarmup: true,
  }));
  return {
    exerciseId,
    groups: [...warmups, ...defineGroups([65, 5], [75, 5], [85, 5, AMRAP])],
    groupsByWeek: {
      'Week 2': [...warmups, ...defineGroups([70, 3], [80, 3], [90, 3, AMRAP])],
      'Week 3': [...warmups, ...defineGroups([75, 5], [85, 3], [95, 1, AMRAP])],
      Deload: defineGroups([40, 5], [50, 5], [60, 5]),
    },
    rule: { type: 'trainingMaxCycle', increment: createIncrement(incrementKg) },
    isHeavy: true,
  };
}

export const WAVE_531: StarterSplit = {
  name: '5/3/1',
  description: '3 or 4 days a week. Slow, steady strength in four-week waves.',
  method:
    'Weights are percentages of a training max: three heavier weeks, then an easy one. Get your minimum reps and the max rises for the next cycle.',
  credit: "After Jim Wendler's 5/3/1.",
  experience: ['intermediate'],
  daysPerWeek: [2, 3, 4],
  equipment: 'barbell',
  weekNames: ['Week 1', 'Week 2', 'Week 3', 'Deload'],
  itemsByDayName: {
    'Press day': [
      defineWaveItem('overhead-press', 2.5),
      defineRangeItem('chin-up', 3, 5, 10),
      defineRangeItem('dip', 3, 8, 15),
    ],
    'Deadlift day': [
      defineWaveItem('deadlift', 5),
      defineRangeItem('good-morning', 3, 10, 12),
      defineBodyweightItem('hanging-leg-raise', 3, 10, 15),
    ],
    'Bench day': [
      defineWaveItem('bench-press', 2.5),
      defineRangeItem('barbell-row', 3, 8, 12),
      defineBodyweightItem('push-up', 3, 10, 20),
    ],
    'Squat day': [
      defineWaveItem('squat', 5),
      defineRangeItem('romanian-deadlift', 3, 8, 10),
      defineRangeItem('barbell-lunge', 3, 8, 12),
    ],
  },
};

function defineVolumeDay(
  exerciseId: string,
  incrementKg: number,
  assistance: StarterItem,
): StarterItem[] {
  return [
    defineWaveItem(exerciseId, incrementKg),
    { exerciseId, groups: defineGroups([50, 10, { count: 5 }]) },
    assistance,
  ];
}

export const WAVE_531_VOLUME: StarterSplit = {
  ...WAVE_531,
  name: '5/3/1 with 5×10',
  description: '4 days a week. The same waves, plus light sets for size.',
  method: `${WAVE_531.method} Five sets of ten at half the max follow each main lift.`,
  credit: "After Jim Wendler's Boring But Big.",
  daysPerWeek: [4],
  itemsByDayName: {
    'Press day': defineVolumeDay('overhead-press', 2.5, defineRangeItem('chin-up', 3, 5, 10)),
    'Deadlift day': defineVolumeDay(
      'deadlift',
      5,
      defineBodyweightItem('hanging-leg-raise', 3, 10, 15),
    ),
    'Bench day': defineVolumeDay('bench-press', 2.5, defineRangeItem('barbell-row', 3, 8, 12)),
    'Squat day': defineVolumeDay('squat', 5, defineRangeItem('romanian-deadlift', 3, 8, 10)),
  },
};

/** Three sets up to the test set, then one set for each of `backOffReps`, from 90% down in steps of 5. */
function defineTestedItem(exerciseId: string, backOffReps: readonly number[]): StarterItem {
  const backOffSets = backOffReps.map((reps, index): PercentSet => [
    90 - 5 * index,
    reps,
    index === backOffReps.length - 1 ? AMRAP : {},
  ]);
  return {
    exerciseId,
    groups: defineGroups([75, 5], [85, 3], [95, 1, { ...AMRAP, isTestSet: true }], ...backOffSets),
    rule: DEFAULT_RULES.trainingMaxReps,
    isHeavy: true,
  };
}

function defineSecondItem(
  exerciseId: string,
  percent: number,
  firstReps: number,
  trainingMaxExerciseId?: string,
): StarterItem {
  const topSets = [3, 5, 7, 4, 6, 8].map((reps): PercentSet => [percent, reps]);
  return {
    exerciseId,
    trainingMaxExerciseId,
    groups: defineGroups([percent - 20, firstReps], [percent - 10, 5], ...topSets),
  };
}

export const NSUNS: StarterSplit = {
  name: 'nSuns-style',
  description: '5 days a week. Lots of heavy sets, and weekly jumps.',
  method:
    'Weights are percentages of a training max. One all-out set a week decides how far it rises: two reps add a little, six or more add the most.',
  credit: 'After the linear 5/3/1 variant by the Reddit user nSuns.',
  experience: ['intermediate'],
  daysPerWeek: [5],
  equipment: 'barbell',
  itemsByDayName: {
    'Volume bench day': [
      {
        exerciseId: 'bench-press',
        groups: defineGroups(
          [65, 8],
          [75, 6],
          [85, 4, { count: 3 }],
          [80, 5],
          [75, 6],
          [70, 7],
          [65, 8, AMRAP],
        ),
        isHeavy: true,
      },
      defineSecondItem('overhead-press', 70, 6),
      defineRangeItem('barbell-row', 3, 8, 12),
    ],
    'Squat day': [
      defineTestedItem('squat', [3, 3, 3, 5, 5, 5]),
      defineSecondItem('sumo-deadlift', 70, 5, 'deadlift'),
    ],
    'Press day': [
      defineTestedItem('overhead-press', [3, 3, 3, 5, 5, 5]),
      defineSecondItem('incline-bench-press', 60, 6, 'bench-press'),
      defineRangeItem('chin-up', 3, 5, 10),
    ],
    'Deadlift day': [
      defineTestedItem('deadlift', [3, 3, 3, 3, 3, 3]),
      defineSecondItem('front-squat', 55, 5, 'squat'),
    ],
    'Heavy bench day': [
      defineTestedItem('bench-press', [3, 5, 3, 5, 3, 5]),
      defineSecondItem('close-grip-bench-press', 60, 6, 'bench-press'),
      defineRangeItem('barbell-curl', 3, 8, 12),
    ],
  },
};

function defineWeeklyItem(exerciseId: string, set: PercentSet, skippedWeek?: string): StarterItem {
  return {
    exerciseId,
    groups: defineGroups(set),
    ...(skippedWeek && { groupsByWeek: { [skippedWeek]: [] } }),
    ...(set[2]?.isTestSet && {
      rule: { type: 'trainingMaxReps', table: [{ minReps: 5, increment: createIncrement(2.5) }] },
    }),
    isHeavy: true,
  };
}

const VOLUME_SETS: PercentSet = [90, 5, { count: 5 }];
const LIGHT_PRESS_SETS: PercentSet = [81, 5, { count: 3 }];
const RECORD_SET: PercentSet = [100, 5, { isTestSet: true }];

function defineAlternatingItems(set: PercentSet): StarterItem[] {
  return [
    defineWeeklyItem('squat', set),
    defineWeeklyItem('bench-press', set, 'Press week'),
    defineWeeklyItem('overhead-press', set, 'Bench week'),
  ];
}

export const WEEKLY: StarterSplit = {
  name: 'Volume, Light, Heavy',
  description: '3 days a week. For when you can no longer add weight every time.',
  method:
    'Your training max is the set of five that ends the week. Get it and next week is heavier. Bench and press take turns.',
  credit: 'After the Texas Method of Glenn Pendlay and Mark Rippetoe.',
  experience: ['intermediate'],
  daysPerWeek: [3],
  equipment: 'barbell',
  weekNames: ['Bench week', 'Press week'],
  itemsByDayName: {
    'Volume day': [...defineAlternatingItems(VOLUME_SETS), defineLinearItem('deadlift', 1, 5)],
    'Light day': [
      defineWeeklyItem('squat', [72, 5, { count: 2 }]),
      defineWeeklyItem('overhead-press', LIGHT_PRESS_SETS, 'Press week'),
      defineWeeklyItem('bench-press', LIGHT_PRESS_SETS, 'Bench week'),
      defineRangeItem('chin-up', 3, 5, 12),
    ],
    'Heavy day': [...defineAlternatingItems(RECORD_SET), defineLinearItem('power-clean', 5, 3)],
  },
};
