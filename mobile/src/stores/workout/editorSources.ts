import { workoutSchema, type Workout } from '@rackmates/core/models/workouts';
import { recordActivity } from '@rackmates/core/rules/editing/workouts';
import { addImpliedTombstones } from '@rackmates/core/rules/tickReceipts';
import { mergeWorkouts } from '@rackmates/core/rules/workoutMerge';
import { z } from 'zod';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { getNow } from '../../services/appServices';
import { omitKey } from '../../utils/omitKey';
import { createAccountStore } from '../account/accountStore';
import { findActiveWorkout } from './activeWorkout';
import type { WorkoutSource } from './editor';
import { saveWorkout, useWorkoutsStore } from './workoutsStore';

export function createActiveWorkoutSource(workoutId: string): WorkoutSource {
  return {
    getWorkout: () => findActiveWorkout(workoutId),
    saveWorkout: (workout) => saveWorkout(recordActivity(workout, getNow())),
    subscribe: useWorkoutsStore.subscribe,
  };
}

/**
 * Edits to a past workout stay here until Save, so that a half-typed number changes no record and
 * posts nothing. A draft that a restart interrupted resumes when its editor next opens.
 */
const useWorkoutDraftsStore = createAccountStore<Record<string, Workout>>(
  {},
  { key: UNFINISHED_WORK_KEYS.workoutDrafts, getSchema: () => z.record(z.string(), workoutSchema) },
);

export function createDraftSource(draftKey: string, baseWorkout: Workout): WorkoutSource {
  const draft = useWorkoutDraftsStore.getState()[draftKey] ?? baseWorkout;
  // A resumed draft shows what has synced since, so that the user does not enter those sets again.
  let workout =
    draft.id === baseWorkout.id
      ? mergeWorkouts(baseWorkout, addImpliedTombstones({ workout: baseWorkout }, draft))
      : draft;
  return {
    getWorkout: () => workout,
    saveWorkout(editedWorkout) {
      workout = editedWorkout;
      useWorkoutDraftsStore.setState({ [draftKey]: workout });
    },
    subscribe: useWorkoutDraftsStore.subscribe,
  };
}

export function listWorkoutDrafts(): Workout[] {
  return Object.values(useWorkoutDraftsStore.getState());
}

export function hasWorkoutDraft(draftKey: string): boolean {
  return draftKey in useWorkoutDraftsStore.getState();
}

export function removeWorkoutDraft(draftKey: string): void {
  useWorkoutDraftsStore.setState((drafts) => omitKey(drafts, draftKey), true);
}
