import type { Split, SplitDay, SplitPosition } from '@rackmates/core/models/splits';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { selectDayWeekId } from '@rackmates/core/rules/plannedWorkouts/plannedDays';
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

/** Returns the position of `day` in the split's current week. */
export function findDayPosition(split: Split, day: SplitDay): SplitPosition | undefined {
  const next = getNextPosition(split);
  return next && { ...next, dayId: day.id, weekId: selectDayWeekId(split, day, next.weekId) };
}
