import type { Readable } from 'node:stream';
import { ApiError } from '@rackmates/core/models/errors';
import type { ExportedRow } from '@rackmates/core/models/exports';
import type { HistoryImport, ImportBatch } from '@rackmates/core/models/imports';
import type { Page } from '@rackmates/core/models/pages';
import type { Workout } from '@rackmates/core/models/workouts';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { ExercisesService } from '../exercises/service';
import type { UsersService } from '../users/service';
import type { WorkoutsService } from '../workouts/service';
import { streamAccountExport } from './accountExport';
import { buildWorkout, removeDuplicates, resolveExercises } from './batchWorkouts';
import * as exportRepository from './exportRepository';
import * as repository from './importRepository';

export interface ImportsService {
  listImports: (userId: string) => Promise<HistoryImport[]>;
  /** Idempotent: a repeated batch consists of duplicates. Rejects with `conflict` after an undo. */
  importBatch: (userId: string, importId: string, batch: ImportBatch) => Promise<HistoryImport>;
  undoImport: (userId: string, importId: string) => Promise<void>;
  exportAccount: (userId: string) => Promise<Readable>;
  exportWorkouts: (
    userId: string,
    query: exportRepository.WorkoutExportQuery,
  ) => Promise<Page<Workout>>;
  exportMessages: (userId: string, cursor?: string) => Promise<Page<ExportedRow>>;
}

interface ImportsDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'runTransaction'
> {
  exercises: ExercisesService;
  users: UsersService;
  workouts: WorkoutsService;
}

export function createImportsService(dependencies: ImportsDependencies): ImportsService {
  const { exercises, users, workouts } = dependencies;
  const { clock, database, runTransaction } = dependencies;

  return {
    listImports: (userId) => repository.listImports(database, userId),

    importBatch: (userId, importId, batch) =>
      runTransaction(async (transaction) => {
        const user = await users.lockUser(transaction, userId);
        const stored = await repository.ensureImport(transaction.database, {
          id: importId,
          userId,
          fileName: batch.fileName,
          source: batch.source,
          createdAt: new Date(clock.now()),
        });
        if (stored.userId !== userId) throw createNotFoundError('importId', importId);
        if (stored.isUndone) throw new ApiError('conflict', `importId ${importId} was undone`);

        const entries = await removeDuplicates(transaction.database, userId, batch.workouts);
        const newBatch = { ...batch, workouts: entries };
        const resolved = await resolveExercises(exercises, transaction, userId, newBatch);
        const newWorkouts = entries.map((entry) => buildWorkout(entry, importId, resolved));
        await workouts.insertImportedWorkouts(transaction, userId, newWorkouts);
        await workouts.propagateImportChange(transaction, user, {
          exerciseIds: [...new Set(resolved.idsByIndex.values())],
          since: Math.min(...entries.map(({ startedAt }) => startedAt)),
          workouts: newWorkouts,
          workoutCountDelta: entries.length,
        });
        const { addedIds } = resolved;
        return repository.addBatchTotals(transaction.database, importId, entries.length, addedIds);
      }),

    undoImport: (userId, importId) =>
      runTransaction(async (transaction) => {
        const user = await users.lockUser(transaction, userId);
        const undone = await repository.markImportUndone(transaction.database, userId, importId);
        if (!undone) throw createNotFoundError('importId', importId);

        const extent = await repository.getImportExtent(transaction.database, importId);
        await workouts.deleteImportedWorkouts(transaction, userId, importId);
        await workouts.propagateImportChange(transaction, user, {
          exerciseIds: extent.exerciseIds,
          since: extent.since.getTime(),
          workouts: [],
          workoutCountDelta: -extent.workoutCount,
        });
        const unusedIds = await repository.listUnusedExerciseIds(
          transaction.database,
          userId,
          undone.addedExerciseIds,
        );
        await exercises.archiveCustomExercises(transaction, userId, unusedIds);
      }),

    exportAccount: async (userId) =>
      streamAccountExport(database, await users.getUser(database, userId)),
    exportWorkouts: (userId, query) => exportRepository.listWorkouts(database, userId, query),
    exportMessages: (userId, cursor) => exportRepository.listMessages(database, userId, cursor),
  };
}
