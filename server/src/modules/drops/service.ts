import type { Database } from '../../infrastructure/database/database';
import type { User } from '@rackmates/core/models/users';
import type { DropsBootstrap } from '@rackmates/core/models/drops';

export interface DropsService {
  getBootstrap: (database: Database, user: User) => Promise<DropsBootstrap>;
}

// PLACEHOLDER(weekly)
export function createDropsService(_dependencies: object): DropsService {
  return {
    getBootstrap: () =>
      Promise.resolve({ inventory: { drops: [], ownedItemIds: [], revision: 0 } }),
  };
}
