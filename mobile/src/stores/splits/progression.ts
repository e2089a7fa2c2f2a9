import type { Split, SplitPosition } from '@rackmates/core/models/splits';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import type { ProgressionContext } from '@rackmates/core/rules/progression/context';
import { findNextPosition } from '@rackmates/core/rules/splitRotation';
import { getNow } from '../../services/appServices';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { getCurrentUser, useUnit } from '../account/authStore';
import { getExercise, useExercisesStore } from '../exercises/exercisesStore';
import { getAvailableLoads, useCurrentGym } from '../gyms/gymsStore';
import { getHistorySummary, useHistorySummary } from '../history/summaryStore';
import { useWorkoutsStore } from '../workout/workoutsStore';

/** Reads memory only, so it waits for neither SQLite nor the network. */
export function getProgressionContext(): ProgressionContext {
  const { performances } = getHistorySummary();
  return { performances, unit: getCurrentUser().unit, getExercise, getAvailableLoads };
}

/** Re-renders when anything that the context reads changes. */
export function useProgressionContext(): ProgressionContext {
  useExercisesStore();
  useCurrentGym();
  const performances = useHistorySummary((summary) => summary.performances);
  return { performances, unit: useUnit(), getExercise, getAvailableLoads };
}

export function getNextPosition(split: Split): SplitPosition | undefined {
  const localDate = getLocalDate(getNow(), getDeviceTimeZone());
  return findNextPosition(split, useWorkoutsStore.getState().finishedWorkouts, localDate);
}
