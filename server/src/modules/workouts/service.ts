import type { CustomExercise } from '@rackmates/core/models/exercises';
import type { ChangeQuery, WorkoutChangePage } from '@rackmates/core/models/changeFeeds';
import type {
  HistorySnapshot,
  Tombstone,
  TrainingBootstrap,
  WorkoutDeletion,
} from '@rackmates/core/models/training';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { User } from '@rackmates/core/models/users';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import {
  assertCopyLimits,
  assertWorkoutTimestamps,
} from '@rackmates/core/rules/trainingValidation';
import { applyAutoFinish, applyClientCopy } from '@rackmates/core/rules/workoutReconciliation';
import { applyDeletion, type StoredWorkout } from '@rackmates/core/rules/workoutRemoval';
import type { Database } from '../../infrastructure/database/database';
import { runInSnapshot } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { ExercisesService } from '../exercises/service';
import type { SplitsService } from '../splits/service';
import { writeCustomExercise } from './customExerciseWriter';
import { createDeltaWriter } from './deltaWriter';
import { listWorkoutChanges } from './feedRepository';
import { createImportedWorkouts, type ImportedWorkouts } from './importedWorkouts';
import { deleteUserWorkouts, eraseDiscardedCopies } from './repository';
import { readHistorySnapshot } from './snapshot';
import * as preparedRepository from './preparedRepository';
import { writeWorkout, type WorkoutWriterDependencies } from './workoutWriter';

const DISCARDED_COPY_RETENTION_MS = 30 * DAY_MS;

export interface WorkoutsService extends ImportedWorkouts {
  /** Rejects with `not_found` unless the workout is the user's, and active or finished. */
  getWorkout: (userId: string, workoutId: string) => Promise<Workout>;
  /** Merges a device's copy into the stored workout and returns the result. */
  saveWorkout: (userId: string, workout: Workout) => Promise<Workout>;
  /** Returns the new revision, or `null` unless the workout is active and at `delta.revision`. */
  saveWorkoutDelta: (userId: string, delta: Workout) => Promise<number | null>;
  /** As `saveWorkout`, and finishes or discards the result if it is idle by the server's clock. */
  autoFinishWorkout: (userId: string, workout: Workout) => Promise<Workout>;
  /**
   * Returns the tombstone, or the workout with the done sets that `deletion` had not seen. Also
   * succeeds for an id that has not arrived yet, whose later arrival it then ignores.
   */
  deleteWorkout: (
    userId: string,
    workoutId: string,
    deletion?: WorkoutDeletion,
  ) => Promise<Tombstone | Workout>;
  /** A new name also reaches the posts about the exercise's workouts. */
  saveCustomExercise: (userId: string, exercise: CustomExercise) => Promise<CustomExercise>;
  listWorkoutChanges: (userId: string, query: ChangeQuery) => Promise<WorkoutChangePage>;
  deleteUserWorkouts: typeof deleteUserWorkouts;
  eraseDiscardedWorkouts: () => Promise<void>;
  getHistorySnapshot: (userId: string) => Promise<HistorySnapshot>;
  getBootstrap: (database: Database, user: User) => Promise<TrainingBootstrap>;
}

interface WorkoutsDependencies extends WorkoutWriterDependencies, Pick<Infrastructure, 'clock'> {
  exercises: Pick<
    ExercisesService,
    'loadExerciseLookup' | 'listCustomExercises' | 'listPreferences' | 'saveCustomExercise'
  >;
  splits: Pick<SplitsService, 'applyExerciseRename' | 'getSnapshot'>;
}

export function createWorkoutsService(dependencies: WorkoutsDependencies): WorkoutsService {
  const { clock, database, exercises, pool, splits } = dependencies;
  const writeWorkoutDelta = createDeltaWriter(dependencies);

  function mergeValidCopy(stored: StoredWorkout | undefined, copy: Workout): StoredWorkout {
    assertCopyLimits(copy, stored?.workout);
    const merged = applyClientCopy(stored, copy);
    // The timestamps of a discarded copy matter only if the workout survives the discard.
    assertWorkoutTimestamps(copy.status === 'discarded' ? merged.workout : copy, clock.now());
    return merged;
  }

  async function readTrainingSnapshots(snapshot: Database, userId: string) {
    const splitsSnapshot = await splits.getSnapshot(snapshot, userId);
    const history = await readHistorySnapshot(snapshot, userId, splitsSnapshot.splits, clock.now());
    return { splits: splitsSnapshot, history };
  }

  return {
    ...createImportedWorkouts(dependencies),
    deleteUserWorkouts,
    eraseDiscardedWorkouts: () =>
      eraseDiscardedCopies(database, clock.now() - DISCARDED_COPY_RETENTION_MS),

    async getWorkout(userId, workoutId) {
      const workout = (await preparedRepository.findWorkout(pool, userId, workoutId))?.workout;
      if (workout && workout.status !== 'discarded') return workout;
      throw createNotFoundError('workoutId', workoutId);
    },

    saveWorkout: (userId, workout) =>
      writeWorkout(dependencies, userId, workout.id, (stored) => mergeValidCopy(stored, workout), {
        copy: workout,
      }),

    async saveWorkoutDelta(userId, delta) {
      assertWorkoutTimestamps(delta, clock.now());
      return writeWorkoutDelta(userId, delta);
    },

    autoFinishWorkout: (userId, workout) =>
      writeWorkout(dependencies, userId, workout.id, (stored) =>
        applyAutoFinish(mergeValidCopy(stored, workout), clock.now()),
      ),

    async deleteWorkout(userId, workoutId, deletion) {
      const workout = await writeWorkout(
        dependencies,
        userId,
        workoutId,
        (stored) => applyDeletion(stored, workoutId, deletion),
        { isDeletion: true },
      );
      return workout.status === 'discarded' ? createTombstone(workout) : workout;
    },

    saveCustomExercise: (userId, exercise) => writeCustomExercise(dependencies, userId, exercise),
    listWorkoutChanges: (userId, query) =>
      runInSnapshot(database, (snapshot) => listWorkoutChanges(snapshot, userId, query)),

    getHistorySnapshot: (userId) =>
      runInSnapshot(
        database,
        async (snapshot) => (await readTrainingSnapshots(snapshot, userId)).history,
      ),

    async getBootstrap(snapshot, user) {
      const [customExercises, exercisePreferences, snapshots] = await Promise.all([
        exercises.listCustomExercises(snapshot, user.id),
        exercises.listPreferences(snapshot, user.id),
        readTrainingSnapshots(snapshot, user.id),
      ]);
      return { customExercises, exercisePreferences, ...snapshots };
    },
  };
}
