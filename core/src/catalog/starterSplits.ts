import type { ExerciseLookup } from '../models/exercises';
import type { SplitDay } from '../models/splits';
import { createSplitItem } from '../rules/splitEditing';

/** `target` is reps, or seconds for a timed exercise. */
type StarterItem = readonly [exerciseId: string, sets: number, target: number, maxReps?: number];

export interface StarterSplit {
  name: string;
  description: string;
  itemsByDayName: Readonly<Record<string, readonly StarterItem[]>>;
}

export const STARTER_SPLITS: readonly StarterSplit[] = [
  {
    name: 'Full Body',
    description: '3 days a week. The best start for new lifters.',
    itemsByDayName: {
      'Full body A': [
        ['squat', 3, 5],
        ['bench-press', 3, 8],
        ['seated-cable-row', 3, 10],
        ['lateral-raise', 2, 12, 15],
        ['plank', 3, 30],
      ],
      'Full body B': [
        ['deadlift', 2, 5],
        ['overhead-press', 3, 8],
        ['lat-pulldown', 3, 10],
        ['lunge', 2, 10],
        ['dumbbell-curl', 2, 10, 12],
      ],
      'Full body C': [
        ['leg-press', 3, 10],
        ['incline-dumbbell-press', 3, 10],
        ['dumbbell-row', 3, 10],
        ['lying-leg-curl', 2, 10, 12],
        ['triceps-pushdown', 2, 10, 12],
      ],
    },
  },
  {
    name: 'Push Pull Legs',
    description: '3 to 6 days a week. A classic for size.',
    itemsByDayName: {
      'Push day': [
        ['bench-press', 4, 6, 8],
        ['overhead-press', 3, 8, 10],
        ['dip', 3, 8, 12],
        ['lateral-raise', 3, 12, 15],
        ['triceps-pushdown', 3, 10, 12],
      ],
      'Pull day': [
        ['deadlift', 2, 5],
        ['pull-up', 3, 6, 10],
        ['barbell-row', 3, 8, 10],
        ['face-pull', 3, 12, 15],
        ['dumbbell-curl', 3, 10, 12],
      ],
      'Leg day': [
        ['squat', 4, 6, 8],
        ['romanian-deadlift', 3, 8, 10],
        ['leg-press', 3, 10, 12],
        ['seated-leg-curl', 3, 10, 12],
        ['standing-calf-raise', 4, 10, 15],
      ],
    },
  },
  {
    name: 'Upper Lower',
    description: '4 days a week. Heavy days and volume days.',
    itemsByDayName: {
      'Upper heavy': [
        ['bench-press', 4, 4, 6],
        ['barbell-row', 4, 6, 8],
        ['overhead-press', 3, 6, 8],
        ['chin-up', 3, 6, 8],
        ['skull-crusher', 2, 8, 10],
      ],
      'Lower heavy': [
        ['squat', 4, 4, 6],
        ['deadlift', 2, 3, 5],
        ['lying-leg-curl', 3, 8, 10],
        ['standing-calf-raise', 3, 8, 12],
        ['hanging-leg-raise', 3, 10],
      ],
      'Upper volume': [
        ['incline-dumbbell-press', 3, 8, 12],
        ['lat-pulldown', 3, 10, 12],
        ['cable-fly', 3, 12, 15],
        ['chest-supported-row', 3, 10, 12],
        ['lateral-raise', 3, 12, 20],
        ['hammer-curl', 3, 10, 12],
      ],
      'Lower volume': [
        ['hack-squat', 3, 8, 12],
        ['romanian-deadlift', 3, 8, 12],
        ['bulgarian-split-squat', 2, 10, 12],
        ['hip-thrust', 3, 10, 12],
        ['seated-calf-raise', 3, 12, 20],
      ],
    },
  },
  {
    name: 'Barbell 5×5',
    description: '3 days a week. Two workouts in turn.',
    itemsByDayName: {
      'Workout A': [
        ['squat', 5, 5],
        ['bench-press', 5, 5],
        ['barbell-row', 5, 5],
      ],
      'Workout B': [
        ['squat', 5, 5],
        ['overhead-press', 5, 5],
        ['deadlift', 1, 5],
      ],
    },
  },
];

export function createStarterDays(
  { itemsByDayName }: StarterSplit,
  getExercise: ExerciseLookup,
  generateId: () => string,
): SplitDay[] {
  return Object.entries(itemsByDayName).map(([name, items]) => ({
    id: generateId(),
    name,
    items: items.map(([exerciseId, sets, target, maxReps]) =>
      createSplitItem(generateId(), getExercise(exerciseId), {
        sets,
        reps: target,
        durationSec: target,
        maxReps,
      }),
    ),
  }));
}
