import { splitIntoBatches } from '../../infrastructure/database/batches';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { MAX_NEW_POST_AGE_MS } from '../changes';
import { createNotFoundError } from '../errors';
import type { UsersService } from '../users/service';
import type { WorkoutsService } from '../workouts/service';
import { removeAdditions, type AdditionsUndoDependencies } from './additionsUndo';
import * as repository from './importRepository';

const UNDO_BATCH_SIZE = 250;

export interface ImportUndo {
  /** Idempotent. The import stays listed until everything that it added is removed. */
  undoImport: (userId: string, importId: string) => Promise<void>;
  /** Completes each undo that a failure or a restart interrupted. */
  resumeImportUndos: () => Promise<void>;
}

export interface ImportUndoDependencies
  extends AdditionsUndoDependencies, Pick<Infrastructure, 'clock' | 'logger' | 'runTransaction'> {
  users: UsersService;
  workouts: WorkoutsService;
}

export function createImportUndo(dependencies: ImportUndoDependencies): ImportUndo {
  const { clock, database, logger, runTransaction, exercises, users, workouts } = dependencies;

  /** Records and challenges match the log after every batch. */
  function deleteBatch(userId: string, importId: string, workoutIds: string[]): Promise<void> {
    return runTransaction(async (transaction) => {
      const user = await users.lockUser(transaction, userId);
      const extent = await repository.getWorkoutsExtent(transaction.database, workoutIds);
      await workouts.deleteImportedWorkouts(transaction, userId, importId, workoutIds);
      await workouts.propagateImportChange(transaction, user, {
        exerciseIds: extent.exerciseIds,
        since: extent.since.getTime(),
        workouts: [],
        workoutCountDelta: -extent.workoutCount,
      });
    });
  }

  async function undoImport(userId: string, importId: string): Promise<void> {
    // The lock orders this after a running import batch, and later batches are refused.
    const undone = await runTransaction(async (transaction) => {
      await users.lockUser(transaction, userId);
      return repository.markImportUndone(transaction.database, userId, importId);
    });
    if (!undone) throw createNotFoundError('importId', importId);

    const workoutIds = await repository.listImportedWorkoutIds(database, importId);
    const since = clock.now() - MAX_NEW_POST_AGE_MS;
    const recordIds = await repository.listRecordWorkoutIds(database, userId, importId, since);
    const otherIds = workoutIds.filter((id) => !recordIds.has(id));
    for (const batch of splitIntoBatches(otherIds, UNDO_BATCH_SIZE)) {
      await deleteBatch(userId, importId, batch);
    }
    // Recent posts depend only on these, so no batch announces a PR that a later one retracts.
    if (recordIds.size > 0) await deleteBatch(userId, importId, [...recordIds]);
    if (undone.additions) await removeAdditions(dependencies, userId, undone.additions);
    await runTransaction(async (transaction) => {
      await users.lockUser(transaction, userId);
      const unusedIds = await repository.listUnusedExerciseIds(transaction.database, userId, [
        ...undone.addedExerciseIds,
        ...(undone.additions?.exerciseIds ?? []),
      ]);
      await exercises.archiveCustomExercises(transaction, userId, unusedIds);
      await repository.resetCounts(transaction.database, importId);
    });
  }

  return {
    undoImport,
    async resumeImportUndos() {
      for (const { id, userId } of await repository.listIncompleteUndos(database)) {
        await undoImport(userId, id).catch((error: unknown) =>
          logger.error({ err: error, importId: id }, 'resuming an import undo failed'),
        );
      }
    },
  };
}
