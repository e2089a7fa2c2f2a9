import { findCatalogExercise } from '../../catalog/exercises';
import { findMainLift, MAIN_LIFTS } from '../../catalog/mainLifts';
import type { MainLift } from '../../models/exercises';
import type { Programme, SplitItem } from '../../models/splits';
import type { SplitSnapshot } from '../../models/splitSnapshots';
import { getTrainingMaxExerciseId, listItems } from '../programmes';

export const ANONYMOUS_NAME = 'Crew split';
const MIN_SUGGESTED_DAYS_PER_WEEK = 3;
const MAX_SUGGESTED_DAYS_PER_WEEK = 6;

/**
 * Every copy of a crew programme's split has the same day ids. A workout names its day by id, so it
 * keeps counting when the copy is edited, deleted or taken again.
 */
export function findProgrammeCopy<Copy extends Programme>(
  splits: readonly Copy[],
  dayIds: readonly string[],
): Copy | undefined {
  return splits.find(({ days }) => days.some(({ id }) => dayIds.includes(id)));
}

/** Returns the main lifts that the split trains, or all of them when it trains none. */
export function listScoredLifts(programme: Programme): MainLift[] {
  const trainedLifts = listItems(programme).map(({ exerciseId }) => findMainLift(exerciseId));
  const lifts = MAIN_LIFTS.filter((lift) => trainedLifts.includes(lift));
  return lifts.length > 0 ? lifts : MAIN_LIFTS;
}

/** Counts the split's weekdays when all of its days are tied to some, else about one pass a week. */
export function suggestDaysPerWeek({ days }: Programme): number {
  if (days.length > 0 && days.every(({ weekdays }) => weekdays?.length)) {
    return new Set(days.flatMap(({ weekdays }) => weekdays)).size;
  }
  return Math.min(Math.max(days.length, MIN_SUGGESTED_DAYS_PER_WEEK), MAX_SUGGESTED_DAYS_PER_WEEK);
}

function usesCatalogOnly(item: SplitItem): boolean {
  return [item.exerciseId, getTrainingMaxExerciseId(item)].every((id) => findCatalogExercise(id));
}

/** Removes all text of a deleted author: names, notes, and the items of their custom exercises. */
export function anonymizeSnapshot({ weeks = [], days }: SplitSnapshot): SplitSnapshot {
  return {
    name: ANONYMOUS_NAME,
    weeks: weeks.map(({ id }, index) => ({ id, name: `Week ${index + 1}` })),
    days: days.map(({ id, items }, index) => ({
      id,
      name: `Day ${index + 1}`,
      items: items.filter(usesCatalogOnly).map(({ note: _, ...item }) => item),
    })),
    customExercises: [],
  };
}
