import { randomUUID } from 'node:crypto';
import { findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { PersonalRecord, RecordsBootstrap } from '@rackmates/core/models/records';
import { MIN_RECENT_WORKOUTS } from '@rackmates/core/models/training';
import type { User } from '@rackmates/core/models/users';
import { computeRanks } from '@rackmates/core/rules/ranks';
import { isStandingRecord, listRecordCandidates } from '@rackmates/core/rules/records';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Database } from '../../infrastructure/database/database';
import { runInSnapshot, type Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { HistoryChange, LockedUser, WorkoutChange } from '../changes';
import type { MessagesService } from '../messages/service';
import type { RankCause } from './rankAnnouncements';
import { recomputeRanks } from './rankRecomputation';
import { listRanks } from './rankRepository';
import { syncRecordPosts } from './recordPosts';
import { recomputeRecords, type RecordScope } from './recordRecomputation';
import * as repository from './recordRepository';

type ScopedChange = HistoryChange & RecordScope & { workoutCountDelta: number };

export interface PersonalRecordsService {
  /** Returns the ids of the other workouts whose PRs changed as a result. */
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<string[]>;
  /** Posts nothing new. Returns the ids of the workouts whose PRs changed as a result. */
  applyHistoryChange: (transaction: Transaction, change: ScopedChange) => Promise<string[]>;
  /** `lockedUser` has the new bodyweight. */
  applyBodyweightChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  listWorkoutPrs: (database: Database, workoutIds: readonly string[]) => Promise<PersonalRecord[]>;
  listRecords: typeof repository.listRecords;
  listRanks: typeof listRanks;
  getHistorySummary: typeof repository.getHistorySummary;
  getRecords: (userId: string) => Promise<RecordsBootstrap>;
  getBootstrap: (snapshot: Database, user: Pick<User, 'id'>) => Promise<RecordsBootstrap>;
}

interface PersonalRecordsDependencies extends Pick<Infrastructure, 'clock' | 'database'> {
  messages: MessagesService;
}

function getRankCause(change: WorkoutChange): RankCause {
  const { user, workoutId, previous, current, getExercise } = change;
  if ((current ?? previous)?.importId) return { type: 'import' };
  const candidates = current ? listRecordCandidates(current, getExercise) : [];
  const workoutRanks = computeRanks(candidates, user.bodyweightKg);
  return { type: 'workout', refId: workoutId, workoutRanks };
}

/** `snapshot` must come from `runInSnapshot`, so that `workoutCount` matches the ids. */
async function readRecordsSnapshot(snapshot: Database, userId: string): Promise<RecordsBootstrap> {
  const since = await repository.getRecentHistoryStart(snapshot, userId, MIN_RECENT_WORKOUTS);
  const records = await repository.listRecords(snapshot, userId, { since });
  return {
    ...(await repository.getHistorySummary(snapshot, userId)),
    recentWorkoutIds: await repository.listWorkoutIdsSince(snapshot, userId, since),
    recentSince: since,
    // The device derives the remaining records from the recent workouts that it holds.
    records: records.filter((record) => isStandingRecord(record) || record.achievedAt <= since),
  };
}

export function createPersonalRecordsService(
  dependencies: PersonalRecordsDependencies,
): PersonalRecordsService {
  async function applyChange(
    transaction: Transaction,
    change: ScopedChange,
    cause: RankCause,
  ): Promise<string[]> {
    const { database } = transaction;
    const { user, exerciseIds, workoutCountDelta } = change;
    const recordChange = await recomputeRecords(database, user.id, change);
    const workoutIds = await syncRecordPosts(dependencies.messages, transaction, recordChange, {
      ...change,
      announcedWorkoutId: cause.type === 'workout' ? cause.refId : null,
    });
    if (exerciseIds.some(findMainLift)) {
      await recomputeRanks(dependencies, transaction, change, cause);
    }
    await repository.updateHistorySummary(database, user.id, workoutCountDelta);
    return workoutIds;
  }

  return {
    async applyWorkoutChange(transaction, change) {
      const { previous, current } = change;
      const versions = [previous, current].filter((workout) => workout !== null);
      const scopedChange = {
        ...change,
        exerciseIds: listExerciseIds(versions),
        since: Math.min(...versions.map((workout) => workout.startedAt)),
        workouts: current ? [current] : [],
        workoutCountDelta: Number(current !== null) - Number(previous !== null),
      };
      const workoutIds = await applyChange(transaction, scopedChange, getRankCause(change));
      return workoutIds.filter((workoutId) => workoutId !== change.workoutId);
    },

    applyHistoryChange: (transaction, change) =>
      applyChange(transaction, change, { type: 'import' }),

    applyBodyweightChange: (transaction, lockedUser) =>
      recomputeRanks(dependencies, transaction, lockedUser, {
        type: 'bodyweight',
        refId: randomUUID(),
      }),

    listWorkoutPrs: repository.listWorkoutPrs,
    listRecords: repository.listRecords,
    listRanks,
    getHistorySummary: repository.getHistorySummary,

    getRecords: (userId) =>
      runInSnapshot(dependencies.database, (snapshot) => readRecordsSnapshot(snapshot, userId)),

    getBootstrap: (snapshot, user) => readRecordsSnapshot(snapshot, user.id),
  };
}
