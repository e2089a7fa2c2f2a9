import { useWorkoutsStore } from '../stores/workoutsStore';

export function useIsWorkoutUnsynced(workoutId: string): boolean {
  return useWorkoutsStore(({ unsyncedWorkouts }) =>
    unsyncedWorkouts.some(({ id }) => id === workoutId),
  );
}
