import {
  exercisePerformanceSchema,
  type ExercisePerformance,
  type PerformedSet,
} from '@rackmates/core/models/training';
import { findLastPerformance, listPerformances } from '@rackmates/core/rules/lastTime';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { createAccountStore } from '../account/accountStore';
import { useWorkoutsStore } from './workoutsStore';

const NO_BLOCKS: PerformedSet[][] = [];

const useServerPerformancesStore = createAccountStore<{ performances: ExercisePerformance[] }>(
  { performances: [] },
  { key: 'lastTime', schema: z.object({ performances: z.array(exercisePerformanceSchema) }) },
);

/** The device's copy of a workout, or its deletion, is never older than the server's numbers. */
function overlayLocalWorkouts(): { performances: ExercisePerformance[] } {
  const { finishedWorkouts, deletedWorkoutIds } = useWorkoutsStore.getState();
  const overlaidIds = new Set([...finishedWorkouts.map(({ id }) => id), ...deletedWorkoutIds]);
  const serverPerformances = useServerPerformancesStore
    .getState()
    .performances.filter(({ workoutId }) => !overlaidIds.has(workoutId));
  return { performances: [...finishedWorkouts.flatMap(listPerformances), ...serverPerformances] };
}

const useLastTimeStore = create(overlayLocalWorkouts);
const refreshOverlay = (): void => useLastTimeStore.setState(overlayLocalWorkouts());

useServerPerformancesStore.subscribe(refreshOverlay);
useWorkoutsStore.subscribe((state, previous) => {
  if (
    state.finishedWorkouts !== previous.finishedWorkouts ||
    state.deletedWorkoutIds !== previous.deletedWorkoutIds
  ) {
    refreshOverlay();
  }
});

export function storePerformances(performances: ExercisePerformance[]): void {
  useServerPerformancesStore.setState((state) => replaceEqualDeep(state, { performances }));
}

/** Returns last time's done sets, one list for each block of the exercise; empty without history. */
export function getLastTimeBlocks(exerciseId: string, splitDayId: string | null): PerformedSet[][] {
  const { performances } = useLastTimeStore.getState();
  return findLastPerformance(performances, exerciseId, splitDayId)?.blocks ?? NO_BLOCKS;
}

export function useLastTimeBlocks(exerciseId: string, splitDayId: string | null): PerformedSet[][] {
  return useLastTimeStore(() => getLastTimeBlocks(exerciseId, splitDayId));
}

/** Returns the latest performances of every exercise that the user has done, in no order. */
export function usePerformances(): readonly ExercisePerformance[] {
  return useLastTimeStore(({ performances }) => performances);
}
