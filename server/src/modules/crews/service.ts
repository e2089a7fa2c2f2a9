import type { Transaction } from '../../infrastructure/database/transaction';
import type { Database } from '../../infrastructure/database/database';
import type { LockedUser } from '../changes';
import type { User } from '@rackmates/core/models/users';
import type { Crew } from '@rackmates/core/models/crews';

export interface CrewsService {
  leaveAllCrews: (transaction: Transaction, lockedUser: LockedUser) => Promise<void>;
  getBootstrap: (database: Database, user: User) => Promise<Crew[]>;
}

// PLACEHOLDER(chat)
export function createCrewsService(_dependencies: object): CrewsService {
  return {
    leaveAllCrews: () => Promise.resolve(),
    getBootstrap: () => Promise.resolve([]),
  };
}
