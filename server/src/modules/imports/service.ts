import { ApiError } from '@rackmates/core/models/errors';
import type { ExportedRow } from '@rackmates/core/models/exports';
import type {
  HistoryImport,
  ImportBatch,
  RestoredBatch,
  UndoneEntities,
} from '@rackmates/core/models/imports';
import type { Page } from '@rackmates/core/models/pages';
import type { Workout } from '@rackmates/core/models/workouts';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Readable } from 'node:stream';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createNotFoundError } from '../errors';
import type { MediaService } from '../media/service';
import { streamAccountExport } from './accountExport';
import { listUndoneEntities, saveAdditions } from './additionsRepository';
import { buildWorkout, resolveExercises, selectLostWorkouts } from './batchWorkouts';
import { removeDuplicates } from './duplicates';
import * as exportRepository from './exportRepository';
import * as repository from './importRepository';
import { createImportUndo, type ImportUndo, type ImportUndoDependencies } from './importUndo';

export interface ImportsService extends ImportUndo {
  listImports: (userId: string) => Promise<HistoryImport[]>;
  listUndoneEntities: (userId: string) => Promise<UndoneEntities>;
  /** Idempotent: a repeated batch consists of duplicates. Rejects with `conflict` after an undo. */
  importBatch: (userId: string, importId: string, batch: ImportBatch) => Promise<HistoryImport>;
  /** As `importBatch`, for workouts that a device downloaded before the database lost them. */
  restoreWorkouts: (
    userId: string,
    importId: string,
    batch: RestoredBatch,
  ) => Promise<HistoryImport>;
  exportAccount: (userId: string) => Promise<Readable>;
  exportWorkouts: (
    userId: string,
    query: exportRepository.WorkoutExportQuery,
  ) => Promise<Page<Workout>>;
  exportMessages: (userId: string, cursor?: string) => Promise<Page<ExportedRow>>;
}

export function createImportsService(
  dependencies: ImportUndoDependencies & { media: Pick<MediaService, 'readMedia'> },
): ImportsService {
  const { exercises, users, workouts } = dependencies;
  const { clock, database, runTransaction } = dependencies;

  function addWorkouts(
    userId: string,
    importId: string,
    { fileName, source, weighInDates }: Pick<ImportBatch, 'fileName' | 'source' | 'weighInDates'>,
    prepareWorkouts: (
      transaction: Transaction,
    ) => Promise<{ newWorkouts: Workout[]; addedIds: string[] }>,
  ): Promise<HistoryImport> {
    return runTransaction(async (transaction) => {
      const user = await users.lockUser(transaction, userId);
      const createdAt = new Date(clock.now());
      const values = { id: importId, userId, fileName, source, createdAt };
      const stored = await repository.ensureImport(transaction.database, values);
      if (stored.userId !== userId) throw createNotFoundError('importId', importId);
      if (stored.isUndone) throw new ApiError('conflict', `importId ${importId} was undone`);

      const { newWorkouts, addedIds } = await prepareWorkouts(transaction);
      await workouts.insertImportedWorkouts(transaction, userId, newWorkouts);
      await workouts.propagateImportChange(transaction, user, {
        exerciseIds: listExerciseIds(newWorkouts),
        since: Math.min(...newWorkouts.map(({ startedAt }) => startedAt)),
        workouts: newWorkouts,
        workoutCountDelta: newWorkouts.length,
      });
      return repository.addBatchTotals(
        transaction.database,
        importId,
        newWorkouts.length,
        addedIds,
        weighInDates,
      );
    });
  }

  return {
    ...createImportUndo(dependencies),

    listImports: (userId) => repository.listImports(database, userId),
    listUndoneEntities: (userId) => listUndoneEntities(database, userId),

    importBatch: (userId, importId, batch) =>
      addWorkouts(userId, importId, batch, async (transaction) => {
        const entries = await removeDuplicates(
          transaction.database,
          { userId, importId },
          batch.workouts,
          ({ exerciseIndex }) => batch.exercises[exerciseIndex],
        );
        const newBatch = { ...batch, workouts: entries };
        const resolved = await resolveExercises(exercises, transaction, userId, newBatch);
        const newWorkouts = entries.map((entry) => buildWorkout(entry, importId, resolved));
        return { newWorkouts, addedIds: resolved.addedIds };
      }),

    restoreWorkouts: (userId, importId, batch) =>
      addWorkouts(userId, importId, batch, async ({ database }) => {
        if (batch.additions) await saveAdditions(database, { userId, importId }, batch.additions);
        const lostWorkouts = await selectLostWorkouts(database, importId, batch.workouts);
        return {
          newWorkouts: await removeDuplicates(
            database,
            { userId, importId },
            lostWorkouts,
            ({ exerciseId }) => exerciseId,
          ),
          addedIds: [],
        };
      }),

    exportAccount: async (userId) =>
      streamAccountExport(database, await users.getUser(database, userId), (mediaId) =>
        dependencies.media.readMedia(userId, mediaId, 'full'),
      ),
    exportWorkouts: (userId, query) => exportRepository.listWorkouts(database, userId, query),
    exportMessages: (userId, cursor) => exportRepository.listMessages(database, userId, cursor),
  };
}
