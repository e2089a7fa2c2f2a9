import { useSyncExternalStore } from 'react';
import { getWorkoutPrs, subscribeToRecords } from '../../stores/records/recordsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';

/** Re-renders the caller only when the result changes. */
export function useIsRecordSet(workoutId: string, setId: string): boolean {
  return useSyncExternalStore(subscribeToRecords, () => {
    const workout = getWorkout(workoutId);
    return workout !== undefined && getWorkoutPrs(workout).some((pr) => pr.setId === setId);
  });
}
