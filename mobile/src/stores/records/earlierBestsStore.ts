import type { Workout } from '@rackmates/core/models/workouts';
import {
  listNewBests,
  type BestsByExerciseId,
  type NewBest,
} from '@rackmates/core/statistics/bests';
import { createAccountStore } from '../account/accountStore';
import { getExercise } from '../exercises/exercisesStore';

/** The bests from before one workout, in memory so that neither a tick nor Finish reads SQLite. */
export const useEarlierBestsStore = createAccountStore<{
  workoutId: string | null;
  bests: BestsByExerciseId;
}>({
  workoutId: null,
  bests: {},
});

/** Empty until `EarlierBestsLoader` has read the bests before `workout`. */
export function getNewBests(workout: Workout, state = useEarlierBestsStore.getState()): NewBest[] {
  return state.workoutId === workout.id ? listNewBests(workout, getExercise, state.bests) : [];
}
