import { ApiError } from '@rackmates/core/models/errors';
import type { AccountExport, ExportedRow } from '@rackmates/core/models/exports';
import type { HistoryImport, ImportBatch } from '@rackmates/core/models/imports';
import type { Page } from '@rackmates/core/models/pages';
import type { User } from '@rackmates/core/models/users';
import type { Workout } from '@rackmates/core/models/workouts';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CardsService } from '../cards/service';
import type { ChallengesService } from '../challenges/service';
import { createNotFoundError } from '../errors';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import type { PersonalRecordsService } from '../personal-records/service';
import type { UsersService } from '../users/service';
import type { WorkoutsService } from '../workouts/service';
import { buildWorkout, removeDuplicates, resolveExercises } from './batchWorkouts';
import * as exportRepository from './exportRepository';
import * as repository from './importRepository';

export interface ImportsService {
  listImports: (userId: string) => Promise<HistoryImport[]>;
  /** Idempotent: a repeated batch consists of duplicates. Rejects with `conflict` after an undo. */
  importBatch: (userId: string, importId: string, batch: ImportBatch) => Promise<HistoryImport>;
  undoImport: (userId: string, importId: string) => Promise<void>;
  exportAccount: (userId: string) => Promise<AccountExport>;
  exportWorkouts: (userId: string, cursor?: string) => Promise<Page<Workout>>;
  exportMessages: (userId: string, cursor?: string) => Promise<Page<ExportedRow>>;
}

interface ImportsDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'runTransaction'
> {
  cards: CardsService;
  challenges: ChallengesService;
  exercises: ExercisesService;
  memberships: MembershipsService;
  personalRecords: PersonalRecordsService;
  users: UsersService;
  workouts: WorkoutsService;
}

interface HistoryExtent {
  exerciseIds: string[];
  since: number;
  /** The workouts that were inserted. */
  workouts: Workout[];
  workoutCountDelta: number;
}

export function createImportsService(dependencies: ImportsDependencies): ImportsService {
  const { cards, challenges, exercises, memberships, personalRecords, users, workouts } =
    dependencies;
  const { clock, database, runTransaction } = dependencies;

  /** The crews are locked only here, so that their chats do not wait for the bulk write. */
  async function updateDerivedData(
    transaction: Transaction,
    user: User,
    extent: HistoryExtent,
  ): Promise<void> {
    if (extent.workoutCountDelta === 0) return;
    const { exerciseIds } = extent;
    const change = {
      ...extent,
      user,
      getExercise: await exercises.loadExerciseLookup(transaction.database, user.id, exerciseIds),
      crewIds: await memberships.lockUserCrews(transaction, user.id),
    };
    const changedWorkoutIds = await personalRecords.applyHistoryChange(transaction, change);
    await cards.refreshCards(transaction, user.id, changedWorkoutIds);
    await challenges.applyHistoryChange(transaction, change);
  }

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
        await updateDerivedData(transaction, user, {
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
        await updateDerivedData(transaction, user, {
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

    exportAccount: async (userId) => ({
      user: await users.getUser(database, userId),
      sections: await exportRepository.readSections(database, userId),
    }),
    exportWorkouts: (userId, cursor) => exportRepository.listWorkouts(database, userId, cursor),
    exportMessages: (userId, cursor) => exportRepository.listMessages(database, userId, cursor),
  };
}
