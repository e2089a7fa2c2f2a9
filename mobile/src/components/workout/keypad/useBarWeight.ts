import { DEFAULT_BAR_WEIGHTS } from '@rackmates/core/rules/plates';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import { useUnit } from '../../../stores/account/authStore';
import { useExercisePreference } from '../../../stores/exercises/exercisesStore';

/** Returns the weight of the bar that the user selected for the exercise, in their unit. */
export function useBarWeight(exerciseId: string): number {
  const unit = useUnit();
  const { barWeightKg } = useExercisePreference(exerciseId);
  return barWeightKg === null ? DEFAULT_BAR_WEIGHTS[unit] : getDisplayWeight(barWeightKg, unit);
}
