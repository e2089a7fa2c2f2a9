import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { ApiError } from '@rackmates/core/models/errors';
import {
  exerciseSchema,
  type CustomExercise,
  type CustomExerciseDraft,
  type ExerciseLookup,
  type ExercisePreference,
} from '@rackmates/core/models/exercises';
import { idSchema } from '@rackmates/core/models/primitives';
import { assertClientTimestamp } from '@rackmates/core/rules/timestamps';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createAccountDeletedError } from '../../infrastructure/http/session';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { mergeLoggedCopy } from '../fieldChangeLogs';
import * as customExercises from './customExercises';
import * as repository from './repository';

export interface ExercisesService {
  /** Rejects with `exercise_not_found` for an id that is neither in the catalogue nor owned by `ownerId`. */
  loadExerciseLookup: (
    database: Database,
    ownerId: string,
    exerciseIds: readonly string[],
  ) => Promise<ExerciseLookup>;
  listCustomExercises: (database: Database, userId: string) => Promise<CustomExercise[]>;
  listPreferences: (database: Database, userId: string) => Promise<ExercisePreference[]>;
  /** Locks the user. Returns the stored exercise, which stays as it is unless `exercise` is newer. */
  saveCustomExercise: (
    transaction: Transaction,
    userId: string,
    exercise: CustomExercise,
  ) => Promise<{ exercise: CustomExercise; isRenamed: boolean }>;
  /** Returns the stored preference, which stays as it is unless `preference` is newer. */
  savePreference: (userId: string, preference: ExercisePreference) => Promise<ExercisePreference>;
  /** Does nothing for an exercise without a preference. */
  clearPreference: (userId: string, exerciseId: string) => Promise<void>;
  /** Returns an exercise per draft, reusing and restoring a compatible one with the same name. Lock the user first. */
  ensureCustomExercises: (
    transaction: Transaction,
    userId: string,
    drafts: readonly CustomExerciseDraft[],
    /** Keeps apart drafts whose names are only similar. */
    isExactMatch: boolean,
  ) => Promise<CustomExercise[]>;
  archiveCustomExercises: (
    transaction: Transaction,
    userId: string,
    exerciseIds: readonly string[],
  ) => Promise<void>;
}

async function loadExerciseLookup(
  database: Database,
  ownerId: string,
  exerciseIds: readonly string[],
): Promise<ExerciseLookup> {
  const uncataloguedIds = [...new Set(exerciseIds)].filter((id) => !findCatalogExercise(id));
  const exercises = await repository.listCustomExercises(
    database,
    ownerId,
    uncataloguedIds.filter((id) => idSchema.safeParse(id).success),
  );
  // Callers show these exercises to other users, so parsing drops the owner's private fields.
  const exercisesById = new Map(
    exercises.map((exercise) => [exercise.id, exerciseSchema.parse(exercise)]),
  );
  const getExercise: ExerciseLookup = (exerciseId) => {
    const exercise = findCatalogExercise(exerciseId) ?? exercisesById.get(exerciseId);
    if (exercise) return exercise;
    throw new ApiError(
      'exercise_not_found',
      `exerciseId ${exerciseId} is neither in the catalogue nor one of the user's`,
    );
  };
  for (const exerciseId of uncataloguedIds) getExercise(exerciseId);
  return getExercise;
}

async function lockOwner({ database }: Transaction, userId: string): Promise<void> {
  if (!(await repository.lockUser(database, userId))) {
    throw createAccountDeletedError();
  }
}

export function createExercisesService({
  clock,
  runTransaction,
}: Pick<Infrastructure, 'clock' | 'runTransaction'>): ExercisesService {
  return {
    loadExerciseLookup,
    listCustomExercises: repository.listCustomExercises,
    listPreferences: repository.listPreferences,

    async saveCustomExercise(transaction, userId, copy) {
      await lockOwner(transaction, userId);
      assertClientTimestamp('updatedAt', copy.updatedAt, clock.now());
      const [previous] = await repository.listCustomExercises(transaction.database, userId, [
        copy.id,
      ]);
      const exercise = await customExercises.saveCustomExercise(
        transaction,
        userId,
        copy,
        clock.now(),
      );
      return { exercise, isRenamed: previous !== undefined && previous.name !== exercise.name };
    },

    savePreference: (userId, preference) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        await lockOwner(transaction, userId);
        assertClientTimestamp('updatedAt', preference.updatedAt, clock.now());
        await loadExerciseLookup(database, userId, [preference.id]);
        const stored = await repository.findPreference(database, userId, preference.id);
        const logKey = {
          userId,
          entityKind: 'exercisePreference',
          entityId: preference.id,
        } as const;
        const merged = await mergeLoggedCopy(database, logKey, stored, preference, clock.now());
        if (merged === stored) return stored;
        const written = { ...merged, revision: (stored?.revision ?? 0) + 1 };
        await repository.upsertPreference(database, userId, written);
        transaction.emitEvent([userId], 'exercise-preference:update', written);
        return written;
      }),

    clearPreference: (userId, id) =>
      runTransaction(async (transaction) => {
        await lockOwner(transaction, userId);
        const stored = await repository.findPreference(transaction.database, userId, id);
        if (!stored) return;
        const values = { restSec: null, weightStepKg: null, barWeightKg: null, pinnedNote: null };
        const cleared = {
          id,
          ...values,
          updatedAt: stored.updatedAt,
          revision: stored.revision + 1,
        };
        await repository.upsertPreference(transaction.database, userId, {
          ...cleared,
          weightStepLb: null,
          barWeightLb: null,
        });
        transaction.emitEvent([userId], 'exercise-preference:update', cleared);
      }),

    ensureCustomExercises: (...input) =>
      customExercises.ensureCustomExercises(...input, clock.now()),

    archiveCustomExercises: (...input) =>
      customExercises.archiveCustomExercises(...input, clock.now()),
  };
}
