import { type PlanDraft } from '@rackmates/core/models/planDrafts';
import { getServices } from '../../services/appServices';
import { findOrCreateExercise } from '../../stores/exercises/exercisesStore';
import { discardPlanDraft } from '../../stores/plan-import/planImportStore';
import { activateSplit } from '../../stores/splits/splitsStore';
import { checkSplitLimit, createSplit } from '../splits/splitActions';

/** Saves the draft as the active split, with the new exercises that it still uses. Returns `false` at the limit. */
export function savePlanDraft({ name, weeks, days, annotations }: PlanDraft): boolean {
  if (!checkSplitLimit()) return false;
  const savedDays = days.map((day) => ({
    ...day,
    items: day.items.map((item) => {
      const newExercise = annotations.newExercisesById[item.exerciseId];
      return newExercise ? { ...item, exerciseId: findOrCreateExercise(newExercise).id } : item;
    }),
  }));
  const splitId = getServices().generateId();
  createSplit(splitId, { name, weeks, days: savedDays });
  activateSplit(splitId);
  discardPlanDraft();
  return true;
}
