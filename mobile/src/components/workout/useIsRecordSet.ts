import { useHistorySummary } from '../../stores/history/summaryStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';

/** Re-renders the caller only when the result changes. */
export function useIsRecordSet(workoutId: string, setId: string): boolean {
  return useHistorySummary(() => {
    const workout = getWorkout(workoutId);
    return workout !== undefined && getWorkoutPrs(workout).some((pr) => pr.setId === setId);
  });
}
