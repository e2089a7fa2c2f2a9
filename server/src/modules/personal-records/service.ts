import type { Transaction } from '../../infrastructure/database/transaction';
import type { Database } from '../../infrastructure/database/database';
import type { WorkoutChange, HistoryChange, LockedUser } from '../changes';
import type { User } from '@rackmates/core/models/users';
import type { RecordsBootstrap } from '@rackmates/core/models/records';

export interface PersonalRecordsService {
  /** Returns the ids of the other workouts whose PRs changed as a result. */
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<string[]>;
  /** Returns the ids of the workouts whose PRs changed as a result. */
  applyHistoryChange: (transaction: Transaction, change: HistoryChange) => Promise<string[]>;
  applyBodyweightChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  /** Returns the exercises in which the workout set a PR. */
  listRecordExerciseIds: (database: Database, workoutId: string) => Promise<string[]>;
  getBootstrap: (database: Database, user: User) => Promise<RecordsBootstrap>;
}

// PLACEHOLDER(records)
export function createPersonalRecordsService(_dependencies: object): PersonalRecordsService {
  return {
    applyWorkoutChange: () => Promise.resolve([]),
    applyHistoryChange: () => Promise.resolve([]),
    applyBodyweightChange: () => Promise.resolve(),
    listRecordExerciseIds: () => Promise.resolve([]),
    getBootstrap: () => Promise.resolve({ revision: 0, workoutCount: 0, records: [] }),
  };
}
