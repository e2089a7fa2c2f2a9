import type { SplitPosition } from '../../models/splits';
import { listItems, listTrainingMaxExerciseIds } from '../programmes';
import { hasRecords } from '../recordValues';
import { updateItems } from '../splitEditing';
import { hasWholeLoad, type ProgressionContext } from './context';
import { listUnloadedSets } from './itemLoad';
import { listItemSessions, listLinkedItems } from './itemSessions';
import { prescribeItem } from './prescription';
import {
  enterTrainingMax,
  findTrainingMax,
  proposeTrainingMaxKg,
  type PersonalProgramme,
} from './trainingMaxes';

/** A personal number that a programme starts from. */
export interface StartingWeight {
  kind: 'trainingMax' | 'item';
  /** The exercise's id for a training max, else the item's. */
  id: string;
  exerciseId: string;
  dayName?: string;
  weightKg: number | null;
  /** The weight was estimated from the user's history. */
  isProposal: boolean;
}

/** Returns every training max, and the first weight of each item that has not been done yet. */
export function listStartingWeights(
  context: ProgressionContext,
  split: PersonalProgramme,
  { weekId, cycle }: Omit<SplitPosition, 'dayId'>,
): StartingWeight[] {
  const { performances } = context;
  const trainingMaxes = listTrainingMaxExerciseIds(split).map((exerciseId): StartingWeight => {
    const current = findTrainingMax(context, split, exerciseId, cycle);
    const weightKg = current?.weightKg ?? proposeTrainingMaxKg(context, split, exerciseId) ?? null;
    return {
      kind: 'trainingMax',
      id: exerciseId,
      exerciseId,
      weightKg,
      isProposal: !current && weightKg !== null,
    };
  });
  const itemWeights = split.days.flatMap((day) =>
    day.items.flatMap((item): StartingWeight | [] => {
      const { id, exerciseId, startWeightKg = null } = item;
      const exercise = context.getExercise(exerciseId);
      const linkedItems = listLinkedItems(split, item);
      if (!hasWholeLoad(exercise) || !hasRecords(exercise.trackingType) || linkedItems[0] !== item)
        return [];
      if (listItemSessions(performances, split, linkedItems).length > 0) return [];
      const [set] = listUnloadedSets(
        prescribeItem(context, split, { dayId: day.id, weekId, cycle }, item).sets,
      );
      if (!set) return [];
      const isProposal =
        startWeightKg === null && performances.some((entry) => entry.exerciseId === exerciseId);
      return {
        kind: 'item',
        id,
        exerciseId,
        dayName: day.name,
        weightKg: set.weightKg || startWeightKg,
        isProposal,
      };
    }),
  );
  return [...trainingMaxes, ...itemWeights];
}

/** Stores `weights` in the split. A `null` weight removes the entered one. */
export function applyStartingWeights<Value extends PersonalProgramme>(
  split: Value,
  weights: readonly StartingWeight[],
  now: number,
): Value {
  return weights.reduce((next, { kind, id, exerciseId, weightKg }) => {
    if (kind === 'trainingMax') {
      const trainingMaxes =
        weightKg === null
          ? next.trainingMaxes?.filter((entry) => entry.exerciseId !== exerciseId)
          : enterTrainingMax(next, { exerciseId, weightKg, setAt: now });
      return { ...next, trainingMaxes };
    }
    const linkedIds = listItems(next)
      .filter((item) => item.id === id)
      .flatMap((item) => listLinkedItems(next, item))
      .map((item) => item.id);
    return {
      ...next,
      days: updateItems(next.days, linkedIds, (item) => ({ ...item, startWeightKg: weightKg })),
    };
  }, split);
}
