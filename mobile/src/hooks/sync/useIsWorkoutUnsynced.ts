import { useWorkoutsStore } from '../../stores/workout/workoutsStore';

export function useIsWorkoutUnsynced(workoutId: string): boolean {
  return useWorkoutsStore(({ unsyncedWorkouts }) =>
    unsyncedWorkouts.some(({ id }) => id === workoutId),
  );
}
