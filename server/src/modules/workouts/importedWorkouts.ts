import type { User } from '@rackmates/core/models/users';
import type { Workout } from '@rackmates/core/models/workouts';
import {
  assertWorkoutLimits,
  assertWorkoutTimestamps,
} from '@rackmates/core/rules/trainingValidation';
import { createEmptiedWorkout } from '@rackmates/core/rules/workoutRemoval';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { HistoryExtent } from '../changes';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import { insertPerformances } from './performanceRepository';
import { propagateHistoryChange, type PropagationDependencies } from './propagation';
import { assertImportQuota } from './quotas';
import * as repository from './repository';
import { buildPerformanceRows, buildWorkoutRow } from './rows';

/** The caller locks the user first, and afterwards calls `propagateImportChange`. */
export interface ImportedWorkouts {
  /** Inserts finished workouts that have new ids and an `importId`. */
  insertImportedWorkouts: (
    transaction: Transaction,
    userId: string,
    workouts: readonly Workout[],
  ) => Promise<void>;
  deleteImportedWorkouts: (
    transaction: Transaction,
    userId: string,
    importId: string,
    workoutIds: readonly string[],
  ) => Promise<void>;
  /** The crews are locked only here, so that their chats do not wait for the bulk write. */
  propagateImportChange: (
    transaction: Transaction,
    user: User,
    extent: HistoryExtent,
  ) => Promise<void>;
}

interface ImportedWorkoutsDependencies
  extends PropagationDependencies, Pick<Infrastructure, 'clock' | 'config'> {
  exercises: Pick<ExercisesService, 'loadExerciseLookup'>;
  memberships: Pick<MembershipsService, 'lockHistoryScope'>;
}

async function publishHistoryChange(transaction: Transaction, userId: string): Promise<number> {
  const revision = (await repository.getHistoryRevision(transaction.database, userId)) + 1;
  transaction.deferWrite(repository.saveHistoryRevision(transaction.database, userId, revision));
  transaction.emitEvent([userId], 'history:update', { revision });
  return revision;
}

export function createImportedWorkouts(
  dependencies: ImportedWorkoutsDependencies,
): ImportedWorkouts {
  const { clock, config, exercises, memberships } = dependencies;
  return {
    async insertImportedWorkouts(transaction, userId, workouts) {
      if (workouts.length === 0) return;
      for (const workout of workouts) {
        assertWorkoutTimestamps(workout, clock.now());
        assertWorkoutLimits(workout);
      }
      const { database } = transaction;
      const exerciseIds = listExerciseIds(workouts);
      const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
      const revision = await publishHistoryChange(transaction, userId);
      const workoutRows = workouts.map((workout) => ({
        ...buildWorkoutRow(userId, { workout, isAutoClosed: false }, getExercise),
        revision,
      }));
      await repository.insertWorkouts(database, workoutRows);
      await assertImportQuota(database, userId, workouts, config.maxWorkoutStorageBytes);
      await insertPerformances(
        database,
        workouts.flatMap((workout) => buildPerformanceRows(userId, workout, getExercise)),
      );
    },

    async deleteImportedWorkouts(transaction, userId, importId, workoutIds) {
      const { database } = transaction;
      const revision = await publishHistoryChange(transaction, userId);
      // Without a record of what was seen, the tombstone ignores every later copy.
      const emptied = createEmptiedWorkout({ id: importId, importId });
      const tombstone = { ...emptied, workout: { ...emptied.workout, revision } };
      const getExercise = await exercises.loadExerciseLookup(database, userId, []);
      const row = buildWorkoutRow(userId, tombstone, getExercise);
      await repository.replaceImportedWorkouts(database, row, workoutIds);
    },

    async propagateImportChange(transaction, user, extent) {
      if (extent.workoutCountDelta === 0) return;
      const { database } = transaction;
      await propagateHistoryChange(dependencies, transaction, {
        ...extent,
        user,
        getExercise: await exercises.loadExerciseLookup(database, user.id, extent.exerciseIds),
        ...(await memberships.lockHistoryScope(transaction, user.id, extent.since)),
      });
    },
  };
}
