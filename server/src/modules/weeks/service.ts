import type { Transaction } from '../../infrastructure/database/transaction';
import type { Database } from '../../infrastructure/database/database';
import type { WorkoutChange, MembershipChange, LockedUser } from '../changes';
import type { User } from '@rackmates/core/models/users';
import type { WeeksBootstrap } from '@rackmates/core/models/weeks';

export interface WeeksService {
  /** Call after the owner's membership is inserted, and before `applyMembershipChange`. */
  createCrewGoal: (transaction: Transaction, crewId: string, weeklyGoal: number) => Promise<void>;
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<void>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  applyTimeZoneChange: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  closeDueWeeks: () => Promise<void>;
  getBootstrap: (database: Database, user: User) => Promise<WeeksBootstrap>;
}

// PLACEHOLDER(weekly)
export function createWeeksService(_dependencies: object): WeeksService {
  return {
    createCrewGoal: (transaction, crewId, weeklyGoal) =>
      transaction.database
        .insertInto('crewGoals')
        .values({ crewId, weeklyGoal })
        .execute()
        .then(() => undefined),
    applyWorkoutChange: () => Promise.resolve(),
    applyMembershipChange: () => Promise.resolve(),
    applyTimeZoneChange: () => Promise.resolve(),
    closeDueWeeks: () => Promise.resolve(),
    getBootstrap: () => Promise.resolve({ statuses: [] }),
  };
}
