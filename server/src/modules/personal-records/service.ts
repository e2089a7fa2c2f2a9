import { findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { PersonalRecord, RecordsBootstrap } from '@rackmates/core/models/records';
import { MIN_RECENT_WORKOUTS } from '@rackmates/core/models/limits';
import type { User } from '@rackmates/core/models/users';
import { isCurrentRecord } from '@rackmates/core/rules/records';
import type { Database } from '../../infrastructure/database/database';
import { runInSnapshot, type Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { ExerciseRename, HistoryChange, LockedUser } from '../changes';
import { syncPosts, type SupportedPost } from './postSync';
import {
  applyStandardChange,
  recomputeRanks,
  storeRanks,
  type RankDependencies,
} from './rankRecomputation';
import { listRanks } from './rankRepository';
import { buildRecordPosts } from './recordPosts';
import { recomputeRecords } from './recordRecomputation';
import * as repository from './recordRepository';

export interface PersonalRecordsService {
  /** Returns the ids of the workouts whose PRs changed as a result. */
  applyHistoryChange: (transaction: Transaction, change: HistoryChange) => Promise<string[]>;
  /** The bodyweight log changed from `since` on, and `lockedUser` has its latest weight. */
  applyBodyweightChange: (
    transaction: Transaction,
    lockedUser: LockedUser & { isImport?: boolean },
    since: number,
  ) => Promise<void>;
  /** `lockedUser` has a new `rankStandard`. */
  applyStandardChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  applyExerciseRename: (transaction: Transaction, rename: ExerciseRename) => Promise<void>;
  listWorkoutPrs: (database: Database, workoutIds: readonly string[]) => Promise<PersonalRecord[]>;
  listRecords: typeof repository.listRecords;
  listRanks: typeof listRanks;
  getHistorySummary: typeof repository.getHistorySummary;
  getRecords: (userId: string) => Promise<RecordsBootstrap>;
  getBootstrap: (snapshot: Database, user: Pick<User, 'id'>) => Promise<RecordsBootstrap>;
}

type PersonalRecordsDependencies = RankDependencies & Pick<Infrastructure, 'database'>;

function selectRanked(records: readonly PersonalRecord[]): PersonalRecord[] {
  return records.filter(({ exerciseId, type }) => type === 'e1rm' && findMainLift(exerciseId));
}

/** `snapshot` must come from `runInSnapshot`, so that `workoutCount` matches the ids. */
async function readRecordsSnapshot(snapshot: Database, userId: string): Promise<RecordsBootstrap> {
  const [summary, since] = await Promise.all([
    repository.getHistorySummary(snapshot, userId),
    repository.getRecentHistoryStart(snapshot, userId, MIN_RECENT_WORKOUTS),
  ]);
  const [records, recentWorkoutIds] = await Promise.all([
    repository.listRecords(snapshot, userId, { since }),
    repository.listWorkoutIdsSince(snapshot, userId, since),
  ]);
  return {
    ...summary,
    recentWorkoutIds,
    recentSince: since,
    // The device derives the remaining records from the recent workouts that it holds.
    records: records.filter((record) => isCurrentRecord(record) || record.achievedAt <= since),
  };
}

export function createPersonalRecordsService(
  dependencies: PersonalRecordsDependencies,
): PersonalRecordsService {
  return {
    async applyHistoryChange(transaction, change) {
      const { database, deferWrite } = transaction;
      const { user, workouts, workoutCountDelta, getExercise } = change;
      const importedIds = new Set(workouts.flatMap(({ id, importId }) => (importId ? id : [])));
      const context = { ...change, isImport: importedIds.size > 0 && workoutCountDelta > 0 };
      // An imported workout has no post or stored card, so none is looked up for it.
      const buildPosts = (records: readonly PersonalRecord[]): SupportedPost[] =>
        buildRecordPosts(
          user.id,
          records.filter(({ workoutId }) => !importedIds.has(workoutId)),
          getExercise,
        );

      deferWrite(repository.updateHistorySummary(database, user.id, workoutCountDelta));
      const { previous, current } = await recomputeRecords(transaction, user.id, change);
      const recordPosts = { previous: buildPosts(previous), current: buildPosts(current) };
      const [previousRanked, currentRanked] = [selectRanked(previous), selectRanked(current)];
      const rankedIds = new Set(currentRanked.map(({ workoutId }) => workoutId));
      const [addedWorkoutId] = previousRanked.length === 0 && rankedIds.size === 1 ? rankedIds : [];
      const [workoutIds, rankPosts] = await Promise.all([
        syncPosts(dependencies, transaction, context, recordPosts),
        previousRanked.length + currentRanked.length > 0
          ? storeRanks(dependencies, transaction, { ...context, addedWorkoutId })
          : null,
      ]);
      if (rankPosts) await syncPosts(dependencies, transaction, context, rankPosts);
      return workoutIds;
    },

    applyBodyweightChange: (transaction, lockedUser, since) =>
      recomputeRanks(dependencies, transaction, { isImport: false, ...lockedUser, since }),

    applyStandardChange: (...input) => applyStandardChange(dependencies, ...input),

    async applyExerciseRename(transaction, { userId, exercise }) {
      const filter = { since: 0, exerciseIds: [exercise.id] };
      const records = await repository.listRecords(transaction.database, userId, filter);
      const drafts = buildRecordPosts(userId, records, () => exercise).map(({ draft }) => draft);
      await dependencies.messages.updatePosts(transaction, drafts);
    },

    listWorkoutPrs: repository.listWorkoutPrs,
    listRecords: repository.listRecords,
    listRanks,
    getHistorySummary: repository.getHistorySummary,

    getRecords: (userId) =>
      runInSnapshot(dependencies.database, (snapshot) => readRecordsSnapshot(snapshot, userId)),

    getBootstrap: (snapshot, user) => readRecordsSnapshot(snapshot, user.id),
  };
}
