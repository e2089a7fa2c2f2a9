import { randomUUID } from 'node:crypto';
import { findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { RecordsBootstrap } from '@rackmates/core/models/records';
import { MIN_RECENT_WORKOUTS } from '@rackmates/core/models/training';
import type { User } from '@rackmates/core/models/users';
import { computeRanks } from '@rackmates/core/rules/ranks';
import { isStandingRecord, listRecordCandidates } from '@rackmates/core/rules/records';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { HistoryChange, LockedUser, WorkoutChange } from '../changes';
import type { MessagesService } from '../messages/service';
import {
  createProfileReads,
  type ProfileReadDependencies,
  type ProfileReads,
} from './profileReads';
import type { RankCause } from './rankAnnouncements';
import { recomputeRanks } from './rankRecomputation';
import { syncRecordPosts } from './recordPosts';
import { recomputeRecords, type RecordScope } from './recordRecomputation';
import * as repository from './recordRepository';

type ScopedChange = HistoryChange & RecordScope & { workoutCountDelta: number };

export interface PersonalRecordsService extends ProfileReads {
  /** Returns the ids of the other workouts whose PRs changed as a result. */
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<string[]>;
  /** Posts nothing new. Returns the ids of the workouts whose PRs changed as a result. */
  applyHistoryChange: (transaction: Transaction, change: ScopedChange) => Promise<string[]>;
  /** `lockedUser` has the new bodyweight. */
  applyBodyweightChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  /** Returns the exercises in which the workout set a PR. */
  listRecordExerciseIds: (database: Database, workoutId: string) => Promise<string[]>;
  getBootstrap: (database: Database, user: Pick<User, 'id'>) => Promise<RecordsBootstrap>;
}

interface PersonalRecordsDependencies extends ProfileReadDependencies {
  messages: MessagesService;
}

function getRankCause(change: WorkoutChange): RankCause {
  const { user, workoutId, previous, current, getExercise } = change;
  if ((current ?? previous)?.importId) return { type: 'import' };
  const candidates = current ? listRecordCandidates(current, getExercise) : [];
  const workoutRanks = computeRanks(candidates, user.bodyweightKg);
  return { type: 'workout', refId: workoutId, workoutRanks };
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
    ...createProfileReads(dependencies),

    async applyWorkoutChange(transaction, change) {
      const { previous, current } = change;
      const versions = [previous, current].filter((workout) => workout !== null);
      const blocks = versions.flatMap((workout) => workout.blocks);
      const scopedChange = {
        ...change,
        exerciseIds: [...new Set(blocks.map((block) => block.exerciseId))],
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

    async listRecordExerciseIds(database, workoutId) {
      const prs = await repository.listWorkoutPrs(database, [workoutId]);
      return [...new Set(prs.map(({ exerciseId }) => exerciseId))];
    },

    async getBootstrap(database, { id: userId }) {
      // Read first: outside a snapshot, a revision older than the records only causes a refetch.
      const summary = await repository.getHistorySummary(database, userId);
      const since = await repository.getRecentHistoryStart(database, userId, MIN_RECENT_WORKOUTS);
      const records = await repository.listRecords(database, userId, { since });
      return {
        ...summary,
        // The device derives the remaining records from the recent workouts that it holds.
        records: records.filter((record) => isStandingRecord(record) || record.achievedAt <= since),
      };
    },
  };
}
