import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { Workout } from '@rackmates/core/models/workouts';
import { isIdleWorkout } from '@rackmates/core/rules/autoFinish';
import { listTickIds } from '@rackmates/core/rules/ticks';
import { mergeWorkouts } from '@rackmates/core/rules/workoutMerge';
import type { Replica } from '../outbox/replica';
import {
  getSavedWorkout,
  isAutoFinishRequest,
  unwrapWorkout,
  type WorkoutEntity,
} from './workoutKind';

export interface WorkoutCommands {
  /** Merges `workout` into the held copy, so that a late save undoes no edit or deletion. */
  saveWorkout: (workout: Workout) => void;
  /**
   * As `saveWorkout`, for the start, a tick or the finish of `previous`. None adds a tombstone or
   * moves a set, so nothing needs merging while `previous` is the held copy.
   */
  saveWorkoutProgress: (workout: Workout, previous?: Workout) => void;
  /** As `saveWorkout`, for a copy with new ticks, which also outlast a discard or a synced deletion. */
  saveUnseenTicks: (workout: Workout) => void;
  /** Discards an active workout or deletes a finished one. `seenCopy` defaults to the held copy. */
  deleteWorkout: (workoutId: string, seenCopy?: Workout) => void;
  /** Asks the server to finish or discard each workout that is idle as far as the device knows. */
  autoFinishIdleWorkouts: (now: number) => void;
}

/** A discard or deletion carries what the user saw, so that the server can protect any other set. */
function createRemoval(workout: Workout): WorkoutEntity {
  if (workout.status === 'active') return { ...workout, status: 'discarded' };
  const deletedIds = [...workout.deletedIds, ...listTickIds(workout)];
  return { ...createTombstone(workout), deletedIds };
}

export function createWorkoutCommands(workouts: Replica<WorkoutEntity>): WorkoutCommands {
  function saveWorkout(workout: Workout): void {
    const record = workouts.getRecords()[workout.id];
    const base = record ? getSavedWorkout(record.entity) : workout;
    if (base) workouts.saveEntity(mergeWorkouts(base, workout));
  }

  return {
    saveWorkout,
    saveWorkoutProgress(workout, previous) {
      if (workouts.getRecords()[workout.id]?.entity === previous) workouts.saveEntity(workout);
      else saveWorkout(workout);
    },

    saveUnseenTicks(workout) {
      const { entity = workout, sync } = workouts.getRecords()[workout.id] ?? {};
      const held = unwrapWorkout(entity) ?? (sync?.status === 'synced' ? workout : null);
      if (!held) return;
      const base: Workout = held.status === 'discarded' ? { ...held, status: 'active' } : held;
      workouts.saveEntity(mergeWorkouts(base, workout));
    },

    deleteWorkout(workoutId, seenCopy) {
      const workout = seenCopy ?? getSavedWorkout(workouts.getRecords()[workoutId]?.entity);
      workouts.saveEntity(
        workout ? createRemoval(workout) : createTombstone({ id: workoutId, revision: 0 }),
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
