import type { Workout } from '@rackmates/core/models/workouts';
import {
  assertWorkoutLimits,
  assertWorkoutTimestamps,
} from '@rackmates/core/rules/trainingValidation';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ExercisesService } from '../exercises/service';
import * as repository from './repository';
import { buildPerformanceRows, buildWorkoutRow } from './rows';

/** The caller locks the user first, and afterwards updates records, cards and challenges. */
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
  ) => Promise<void>;
}

interface ImportedWorkoutsDependencies extends Pick<Infrastructure, 'clock'> {
  exercises: Pick<ExercisesService, 'loadExerciseLookup'>;
}

async function publishHistoryChange(transaction: Transaction, userId: string): Promise<number> {
  const revision = await repository.advanceHistoryRevision(transaction.database, userId);
  transaction.emitEvent([userId], 'history:update', { revision });
  return revision;
}

export function createImportedWorkouts({
  clock,
  exercises,
}: ImportedWorkoutsDependencies): ImportedWorkouts {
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
      await repository.insertRows(database, 'workouts', workoutRows);
      await repository.insertRows(
        database,
        'exercisePerformances',
        workouts.flatMap((workout) => buildPerformanceRows(userId, workout, getExercise)),
      );
    },

    async deleteImportedWorkouts(transaction, userId, importId) {
      await repository.deleteImportedWorkouts(transaction.database, userId, importId);
      await publishHistoryChange(transaction, userId);
    },
  };
}
