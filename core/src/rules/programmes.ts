import type { Programme, SplitDay, SplitItem } from '../models/splits';
import { copyDay } from './splitEditing';

interface ProgrammeDays {
  days: readonly SplitDay[];
}

export function listItems({ days }: ProgrammeDays): SplitItem[] {
  return days.flatMap(({ items }) => items);
}

/** Returns the exercise whose training max the item's percentages refer to. */
export function getTrainingMaxExerciseId(item: SplitItem): string {
  return item.trainingMaxExerciseId ?? item.exerciseId;
}

export function usesTrainingMax({ setGroups = [] }: SplitItem): boolean {
  return setGroups.some(({ load }) => load?.type === 'trainingMax');
}

/** Returns the exercises that need a training max, in order of first use. */
export function listTrainingMaxExerciseIds(programme: ProgrammeDays): string[] {
  return [...new Set(listItems(programme).filter(usesTrainingMax).map(getTrainingMaxExerciseId))];
}

/** Returns every exercise that the programme refers to. */
export function listExerciseIds(programme: ProgrammeDays): string[] {
  const ids = listItems(programme).flatMap((item) => [
    item.exerciseId,
    getTrainingMaxExerciseId(item),
  ]);
  return [...new Set(ids)];
}

export function removeItemWeights({ startWeightKg: _, ...item }: SplitItem): SplitItem {
  const setGroups = item.setGroups?.map((group) =>
    group.load?.type === 'fixed' ? { ...group, load: null } : group,
  );
  return setGroups ? { ...item, setGroups } : item;
}

/** Returns a split without its owner's fixed loads, starting weights, training maxes and position. */
export function extractProgramme({ name, weeks, days }: Programme): Programme {
  return {
    name,
    ...(weeks && { weeks }),
    days: days.map((day) => ({ ...day, items: day.items.map(removeItemWeights) })),
  };
}

/** Gives the days and items new ids. Week and set group ids are local to their split and item. */
export function copyProgramme(
  { name, weeks, days }: Programme,
  generateId: () => string,
): Programme {
  return { name, ...(weeks && { weeks }), days: days.map((day) => copyDay(day, generateId)) };
}
