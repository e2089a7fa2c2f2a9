import { createTombstone } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { isIdleWorkout } from '@rackmates/core/rules/autoFinish';
import { mergeWorkouts } from '@rackmates/core/rules/workoutMerge';
import type { Replica } from '../outbox/replica';
import { getSavedWorkout, isAutoFinishRequest, type WorkoutEntity } from './workoutKind';

export interface WorkoutCommands {
  /** Merges `workout` into the held copy, so that a late save undoes no edit or deletion. */
  saveWorkout: (workout: Workout) => void;
  /** Discards an active workout or deletes a finished one, which the device need not hold. */
  deleteWorkout: (workoutId: string) => void;
  /** Asks the server to finish or discard each workout that is idle as far as the device knows. */
  autoFinishIdleWorkouts: (now: number) => void;
}

export function createWorkoutCommands(workouts: Replica<WorkoutEntity>): WorkoutCommands {
  return {
    saveWorkout(workout) {
      const record = workouts.getRecords()[workout.id];
      const base = record ? getSavedWorkout(record.entity) : workout;
      if (base) workouts.saveEntity(mergeWorkouts(base, workout));
    },

    deleteWorkout(workoutId) {
      const workout = getSavedWorkout(workouts.getRecords()[workoutId]?.entity);
      // A discard carries the sets that the user saw, so that the server can protect any others.
      workouts.saveEntity(
        workout?.status === 'active'
          ? { ...workout, status: 'discarded' }
          : createTombstone(workout ?? { id: workoutId, revision: 0 }),
      );
    },

    autoFinishIdleWorkouts(now) {
      for (const { entity } of Object.values(workouts.getRecords())) {
        const workout = isAutoFinishRequest(entity) ? null : getSavedWorkout(entity);
        if (workout && isIdleWorkout(workout, now)) {
          workouts.saveEntity({ id: workout.id, revision: workout.revision, idleWorkout: workout });
        }
      }
    },
  };
}
