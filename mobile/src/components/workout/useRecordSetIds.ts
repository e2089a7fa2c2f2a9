import { useShallow } from 'zustand/shallow';
import { useHistorySummary } from '../../stores/history/summaryStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';

/** Returns the sets of the workout that hold a record. Re-renders the caller only when they change. */
export function useRecordSetIds(workoutId: string): ReadonlySet<string> {
  return useHistorySummary(
    useShallow(() => {
      const workout = getWorkout(workoutId);
      return new Set(workout && getWorkoutPrs(workout).map(({ setId }) => setId));
    }),
  );
}
