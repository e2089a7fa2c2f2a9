import {
  defineBodyweightItem,
  defineLinearItem,
  defineRangeItem,
  defineTimedItem,
  shareProgress,
  type StarterSplit,
} from './definition';

const RANGE_METHOD =
  'Add reps until every set is at the top of its range. Then the weight goes up and the reps start again.';
const RANGE_CREDIT = 'Our own exercises, with the traditional double progression.';

export const FULL_BODY: StarterSplit = {
  name: 'Full Body',
  description: '3 days a week. The best start for new lifters.',
  method: 'Start light. Get all your reps and the weight goes up a little next time.',
  credit: 'Our own exercises, with the traditional linear progression.',
  experience: ['beginner'],
  daysPerWeek: [2, 3],
  equipment: 'gym',
  itemsByDayName: {
    'Full body A': [
      defineLinearItem('squat', 3, 5),
      defineLinearItem('bench-press', 3, 8),
      defineRangeItem('seated-cable-row', 3, 10),
      defineRangeItem('lateral-raise', 2, 12, 15),
      defineTimedItem('plank', 3, 30),
    ],
    'Full body B': [
      defineLinearItem('deadlift', 2, 5, 5),
      defineLinearItem('overhead-press', 3, 8),
      defineRangeItem('lat-pulldown', 3, 10),
      defineRangeItem('lunge', 2, 10),
      defineRangeItem('dumbbell-curl', 2, 10, 12),
    ],
    'Full body C': [
      defineRangeItem('leg-press', 3, 10),
      defineRangeItem('incline-dumbbell-press', 3, 10),
      defineRangeItem('dumbbell-row', 3, 10),
      defineRangeItem('lying-leg-curl', 2, 10, 12),
      defineRangeItem('triceps-pushdown', 2, 10, 12),
    ],
  },
};

export const PUSH_PULL_LEGS: StarterSplit = {
  name: 'Push Pull Legs',
  description: '3 to 6 days a week. A classic for size.',
  method: RANGE_METHOD,
  credit: RANGE_CREDIT,
  experience: ['beginner', 'novice', 'intermediate'],
  daysPerWeek: [5, 6],
  equipment: 'gym',
  itemsByDayName: {
    'Push day': [
      defineRangeItem('bench-press', 4, 6, 8),
      defineRangeItem('overhead-press', 3, 8, 10),
      defineRangeItem('dip', 3, 8, 12),
      defineRangeItem('lateral-raise', 3, 12, 15),
      defineRangeItem('triceps-pushdown', 3, 10, 12),
    ],
    'Pull day': [
      defineLinearItem('deadlift', 2, 5, 5),
      defineRangeItem('pull-up', 3, 6, 10),
      defineRangeItem('barbell-row', 3, 8, 10),
      defineRangeItem('face-pull', 3, 12, 15),
      defineRangeItem('dumbbell-curl', 3, 10, 12),
    ],
    'Leg day': [
      defineRangeItem('squat', 4, 6, 8),
      defineRangeItem('romanian-deadlift', 3, 8, 10),
      defineRangeItem('leg-press', 3, 10, 12),
      defineRangeItem('seated-leg-curl', 3, 10, 12),
      defineRangeItem('standing-calf-raise', 4, 10, 15),
    ],
  },
};

export const UPPER_LOWER: StarterSplit = {
  name: 'Upper Lower',
  description: '4 days a week. Heavy days and volume days.',
  method: RANGE_METHOD,
  credit: RANGE_CREDIT,
  experience: ['beginner', 'novice', 'intermediate'],
  daysPerWeek: [4],
  equipment: 'gym',
  itemsByDayName: {
    'Upper heavy': [
      defineRangeItem('bench-press', 4, 4, 6),
      defineRangeItem('barbell-row', 4, 6, 8),
      defineRangeItem('overhead-press', 3, 6, 8),
      defineRangeItem('chin-up', 3, 6, 8),
      defineRangeItem('skull-crusher', 2, 8, 10),
    ],
    'Lower heavy': [
      defineRangeItem('squat', 4, 4, 6),
      defineRangeItem('deadlift', 2, 3, 5),
      defineRangeItem('lying-leg-curl', 3, 8, 10),
      defineRangeItem('standing-calf-raise', 3, 8, 12),
      defineBodyweightItem('hanging-leg-raise', 3, 10, 15),
    ],
    'Upper volume': [
      defineRangeItem('incline-dumbbell-press', 3, 8, 12),
      defineRangeItem('lat-pulldown', 3, 10, 12),
      defineRangeItem('cable-fly', 3, 12, 15),
      defineRangeItem('chest-supported-row', 3, 10, 12),
      defineRangeItem('lateral-raise', 3, 12, 20),
      defineRangeItem('hammer-curl', 3, 10, 12),
    ],
    'Lower volume': [
      defineRangeItem('hack-squat', 3, 8, 12),
      defineRangeItem('romanian-deadlift', 3, 8, 12),
      defineRangeItem('bulgarian-split-squat', 2, 10, 12),
      defineRangeItem('hip-thrust', 3, 10, 12),
      defineRangeItem('seated-calf-raise', 3, 12, 20),
    ],
  },
};

export const DUMBBELLS: StarterSplit = {
  name: 'Dumbbells Only',
  description: '2 to 4 days a week. A pair of dumbbells and a bench.',
  method: RANGE_METHOD,
  credit: RANGE_CREDIT,
  experience: ['beginner', 'novice', 'intermediate'],
  daysPerWeek: [2, 3, 4],
  equipment: 'dumbbells',
  itemsByDayName: {
    'Workout A': [
      defineRangeItem('goblet-squat', 3, 8, 12),
      defineRangeItem('dumbbell-bench-press', 3, 8, 12),
      shareProgress(defineRangeItem('dumbbell-row', 3, 8, 12)),
      defineRangeItem('lateral-raise', 2, 12, 20),
      defineRangeItem('dumbbell-curl', 2, 10, 15),
    ],
    'Workout B': [
      defineRangeItem('dumbbell-romanian-deadlift', 3, 8, 12),
      defineRangeItem('dumbbell-shoulder-press', 3, 8, 12),
      shareProgress(defineRangeItem('dumbbell-row', 3, 8, 12)),
      defineRangeItem('bulgarian-split-squat', 2, 8, 12),
      defineRangeItem('dumbbell-skull-crusher', 2, 10, 15),
    ],
  },
};

export const BODYWEIGHT: StarterSplit = {
  name: 'Bodyweight Only',
  description: '3 days a week. All you need is something to hang from.',
  method:
    'Build from three sets of five to three sets of eight. Then swap the exercise for the harder one in its note.',
  credit: 'After the Recommended Routine of the r/bodyweightfitness community.',
  experience: ['beginner', 'novice', 'intermediate'],
  daysPerWeek: [2, 3],
  equipment: 'bodyweight',
  itemsByDayName: {
    'Whole body': [
      defineBodyweightItem('negative-pull-up', 3, 5, 8, 'Harder: Pull-up.'),
      defineBodyweightItem('bodyweight-squat', 3, 5, 8, 'Harder: a lunge, then Pistol Squat.'),
      defineBodyweightItem('bench-dip', 3, 5, 8, 'Harder: Dip.'),
      defineBodyweightItem('single-leg-glute-bridge', 3, 5, 8, 'Harder: Nordic Curl.'),
      defineBodyweightItem('inverted-row', 3, 5, 8, 'Harder: raise your feet.'),
      defineBodyweightItem('push-up', 3, 5, 8, 'Harder: Diamond Push-up.'),
      defineTimedItem('plank', 3, 30),
      defineTimedItem('side-plank', 3, 30),
      defineBodyweightItem('superman', 3, 8, 12, 'Harder: Back Extension.'),
    ],
  },
};
