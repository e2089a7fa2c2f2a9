import type { Workout } from '@rackmates/core/models/workouts';
import { useMemo } from 'react';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';

interface WorkoutItem {
  workoutId: string;
  startedAt: number;
}

/**
 * Merges the device's workouts into a server list, newest first: deleted ones disappear, unsynced
 * ones replace their server version, and recent ones stand in while the list is stale or absent.
 * Synced workouts before `minStartedAt` are left to the server. Keep `buildItems` stable.
 */
export function useWorkoutOverlay<Item extends WorkoutItem>(
  serverItems: readonly Item[] | undefined,
  buildItems: (workout: Workout) => Item[],
  minStartedAt = 0,
): Item[] {
  const finishedWorkouts = useWorkoutsStore((state) => state.finishedWorkouts);
  const unsyncedWorkouts = useWorkoutsStore((state) => state.unsyncedWorkouts);
  const deletedWorkoutIds = useWorkoutsStore((state) => state.deletedWorkoutIds);
  return useMemo(() => {
    const changedIds = new Set([...deletedWorkoutIds, ...unsyncedWorkouts.map(({ id }) => id)]);
    const validItems = (serverItems ?? []).filter(({ workoutId }) => !changedIds.has(workoutId));
    const listedIds = new Set(validItems.map(({ workoutId }) => workoutId));
    const localItems = finishedWorkouts
      .filter(({ id }) => !listedIds.has(id))
      .filter(({ id, startedAt }) => changedIds.has(id) || startedAt >= minStartedAt)
      .flatMap(buildItems);
    return [...validItems, ...localItems].sort((left, right) => right.startedAt - left.startedAt);
  }, [
    buildItems,
    deletedWorkoutIds,
    finishedWorkouts,
    minStartedAt,
    serverItems,
    unsyncedWorkouts,
  ]);
}
