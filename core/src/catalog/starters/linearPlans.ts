import { createIncrement, DEFAULT_RULES } from '../../rules/progression/ruleDefaults';
import {
  createLinearRule,
  defineLinearItem,
  shareProgress,
  type StarterItem,
  type StarterSplit,
} from './definition';

export const BARBELL_5X5: StarterSplit = {
  name: 'Barbell 5×5',
  description: '3 days a week. Two workouts in turn.',
  method:
    'Get all your reps and the weight goes up next time. Miss three times in a row and it drops by a tenth.',
  credit: 'After the 5×5 of Reg Park and Bill Starr, as Mehdi Hadim arranged it for StrongLifts.',
  experience: ['beginner'],
  daysPerWeek: [3],
  equipment: 'barbell',
  itemsByDayName: {
    'Workout A': [
      shareProgress(defineLinearItem('squat', 5, 5)),
      defineLinearItem('bench-press', 5, 5),
      defineLinearItem('barbell-row', 5, 5),
    ],
    'Workout B': [
      shareProgress(defineLinearItem('squat', 5, 5)),
      defineLinearItem('overhead-press', 5, 5),
      defineLinearItem('deadlift', 1, 5, 5),
    ],
  },
};

function defineThreeLiftDay(pressExerciseId: string): StarterItem[] {
  return [
    shareProgress(defineLinearItem('squat', 3, 5)),
    defineLinearItem(pressExerciseId, 3, 5),
    shareProgress(defineLinearItem('deadlift', 1, 5, 5)),
  ];
}

export const BARBELL_3X5: StarterSplit = {
  ...BARBELL_5X5,
  name: 'Barbell 3×5',
  description: '2 or 3 days a week. Short sessions of three lifts.',
  credit: "After the first phase of Mark Rippetoe's Starting Strength.",
  daysPerWeek: [2, 3],
  itemsByDayName: {
    'Workout A': defineThreeLiftDay('overhead-press'),
    'Workout B': defineThreeLiftDay('bench-press'),
  },
};

function defineGreyskullItem(exerciseId: string, count: number, incrementKg: number): StarterItem {
  return {
    exerciseId,
    groups: [{ count, reps: 5, isAmrap: true }],
    rule: { ...createLinearRule(incrementKg), failureLimit: 1, doubleIncrementReps: 10 },
    isHeavy: true,
  };
}

export const GREYSKULL: StarterSplit = {
  name: 'Greyskull-style',
  description: '3 days a week. Go all out on the last set.',
  method:
    'Five or more on every set adds a little weight, and ten on the last set adds twice as much. A miss takes off a tenth.',
  credit: "After John Sheaffer's Greyskull LP, in Phrakture's variant.",
  experience: ['beginner', 'novice'],
  daysPerWeek: [2, 3],
  equipment: 'barbell',
  itemsByDayName: {
    'Workout A': [
      defineGreyskullItem('overhead-press', 3, 1.25),
      defineGreyskullItem('chin-up', 3, 1.25),
      defineGreyskullItem('squat', 3, 2.5),
    ],
    'Workout B': [
      defineGreyskullItem('bench-press', 3, 1.25),
      defineGreyskullItem('barbell-row', 3, 1.25),
      defineGreyskullItem('deadlift', 1, 2.5),
    ],
  },
};

function defineTieredDay(firstId: string, secondId: string, thirdId: string): StarterItem[] {
  const defineRule = (exerciseId: string): typeof DEFAULT_RULES.stages => ({
    ...DEFAULT_RULES.stages,
    increment: createIncrement(['squat', 'deadlift'].includes(exerciseId) ? 5 : 2.5),
  });
  const volumeStages = [10, 8, 6].map((reps) => ({ sets: 3, reps, isAmrap: false }));
  return [
    {
      exerciseId: firstId,
      groups: [{ count: 5, reps: 3 }],
      rule: defineRule(firstId),
      isHeavy: true,
    },
    {
      exerciseId: secondId,
      groups: [{ count: 3, reps: 10 }],
      rule: { ...defineRule(secondId), stages: volumeStages },
    },
    shareProgress({
      exerciseId: thirdId,
      groups: [
        { count: 2, reps: 15 },
        { count: 1, reps: 15, maxReps: 25, isAmrap: true },
      ],
      rule: DEFAULT_RULES.double,
    }),
  ];
}

export const GZCLP: StarterSplit = {
  name: 'GZCLP',
  description: '3 or 4 days a week. A heavy, a medium and a light lift.',
  method:
    'A success adds weight. A miss keeps the weight and moves to shorter sets; missing the shortest starts over lighter. The light lift goes up at 25 reps on its last set.',
  credit: "After Cody Lefever's GZCL method.",
  experience: ['novice'],
  daysPerWeek: [3, 4],
  equipment: 'gym',
  itemsByDayName: {
    'Squat day': defineTieredDay('squat', 'bench-press', 'lat-pulldown'),
    'Press day': defineTieredDay('overhead-press', 'deadlift', 'dumbbell-row'),
    'Bench day': defineTieredDay('bench-press', 'squat', 'lat-pulldown'),
    'Deadlift day': defineTieredDay('deadlift', 'overhead-press', 'dumbbell-row'),
  },
};
