import { ApiError } from '@rackmates/core/models/errors';
import { MAX_SPLIT_STORAGE_BYTES, MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import type { Edited } from '@rackmates/core/models/primitives';
import type { Split } from '@rackmates/core/models/splits';
import type { SplitsSnapshot, Tombstone } from '@rackmates/core/models/training';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import { listExerciseIds } from '@rackmates/core/rules/programmes';
import { repairMergedSplit } from '@rackmates/core/rules/splitMerge';
import { assertValidSplit } from '@rackmates/core/rules/trainingValidation';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createNotFoundError } from '../errors';
import type { ExercisesService } from '../exercises/service';
import { deleteFieldChanges, mergeLoggedCopy, type LogKey } from '../fieldChangeLogs';
import type { UsersService } from '../users/service';
import * as repository from './repository';
import {
  createShareOperations,
  type ShareDependencies,
  type ShareOperations,
} from './shareOperations';
import { deleteProfileShare } from './shareRepository';
import { syncCopyOwners, syncProfileShare } from './shareSync';

export interface SplitsService extends ShareOperations {
  /** Returns what is stored afterwards: the merged split, or the tombstone. */
  saveSplit: (userId: string, split: Edited<Split>) => Promise<Split | Tombstone>;
  /** Also succeeds for an id that has not arrived yet, whose later arrival it then ignores. */
  deleteSplit: (userId: string, splitId: string) => Promise<Tombstone>;
  /** Rebuilds the snapshots on the locked user's profile that hold the exercise. */
  applyExerciseRename: (database: Database, userId: string, exerciseId: string) => Promise<void>;
  getSnapshot: (database: Database, userId: string) => Promise<SplitsSnapshot>;
}

interface SplitsDependencies extends ShareDependencies {
  exercises: Pick<ExercisesService, 'loadExerciseLookup'>;
  users: Pick<UsersService, 'lockUser'>;
}

function getLogKey(userId: string, splitId: string): LogKey {
  return { userId, entityKind: 'split', entityId: splitId };
}

async function writeSplit<Entity extends Split | Tombstone>(
  { database, emitEvent }: Transaction,
  userId: string,
  split: Entity,
): Promise<Entity> {
  const written = {
    ...split,
    revision: (await repository.getLatestRevision(database, userId)) + 1,
  };
  const [isWritten, { splitCount, byteCount }] = await Promise.all([
    repository.upsertSplit(database, userId, written),
    repository.measureSplits(database, userId),
  ]);
  if (!isWritten) throw createNotFoundError('splitId', split.id);
  // The bootstrap holds every split.
  if (byteCount > MAX_SPLIT_STORAGE_BYTES && !isTombstone(split)) {
    throw new ApiError(
      'limit_exceeded',
      `A user's splits can take at most ${MAX_SPLIT_STORAGE_BYTES} bytes`,
    );
  }
  if (splitCount > MAX_SPLITS_PER_USER) {
    throw new ApiError('limit_exceeded', `A user can have at most ${MAX_SPLITS_PER_USER} splits`);
  }
  emitEvent([userId], 'split:update', written);
  return written;
}

export function createSplitsService(dependencies: SplitsDependencies): SplitsService {
  const { clock, exercises, messages, runTransaction, users } = dependencies;
  return {
    ...createShareOperations(dependencies),

    saveSplit: (userId, split) =>
      runTransaction(async (transaction) => {
        const [, stored] = await Promise.all([
          users.lockUser(transaction, userId),
          repository.findSplit(transaction.database, userId, split.id),
        ]);
        assertValidSplit(split, clock.now());
        if (stored && isTombstone(stored)) return stored;
        const logKey = getLogKey(userId, split.id);
        const merged = await mergeLoggedCopy(
          transaction.database,
          logKey,
          stored,
          split,
          clock.now(),
        );
        if (merged === stored) return stored;
        const getExercise = await exercises.loadExerciseLookup(
          transaction.database,
          userId,
          listExerciseIds(merged),
        );
        const repaired = stored ? repairMergedSplit(merged, [stored, split]) : merged;
        const written = await writeSplit(transaction, userId, repaired);
        if (repaired.profileSharing || stored?.profileSharing) {
          const change = { userId, split: repaired, now: clock.now() };
          await syncProfileShare(transaction.database, change, getExercise);
        }
        if (repaired.sourceId !== stored?.sourceId) {
          await syncCopyOwners(messages, transaction, stored?.sourceId);
          await syncCopyOwners(messages, transaction, repaired.sourceId);
        }
        return written;
      }),

    deleteSplit: (userId, splitId) =>
      runTransaction(async (transaction) => {
        await users.lockUser(transaction, userId);
        const stored = await repository.findSplit(transaction.database, userId, splitId);
        if (stored && isTombstone(stored)) return stored;
        await deleteFieldChanges(transaction.database, getLogKey(userId, splitId));
        const tombstone = await writeSplit(
          transaction,
          userId,
          createTombstone({ id: splitId, revision: 0 }),
        );
        if (stored?.profileSharing) await deleteProfileShare(transaction.database, splitId);
        await syncCopyOwners(messages, transaction, stored?.sourceId);
        return tombstone;
      }),

    async applyExerciseRename(database, userId, exerciseId) {
      for (const split of await repository.listProfileSplits(database, userId)) {
        const exerciseIds = listExerciseIds(split);
        if (!exerciseIds.includes(exerciseId)) continue;
        const getExercise = await exercises.loadExerciseLookup(database, userId, exerciseIds);
        await syncProfileShare(database, { userId, split, now: clock.now() }, getExercise);
      }
    },

    getSnapshot: async (database, userId) => ({
      revision: await repository.getLatestRevision(database, userId),
      splits: await repository.listSplits(database, userId),
    }),
  };
}
