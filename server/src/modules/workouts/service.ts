import type { Database } from '../../infrastructure/database/database';
import type { User } from '@rackmates/core/models/users';
import type { TrainingBootstrap } from '@rackmates/core/models/training';

export interface WorkoutsService {
  getBootstrap: (database: Database, user: User) => Promise<TrainingBootstrap>;
}

// PLACEHOLDER(sync)
export function createWorkoutsService(_dependencies: object): WorkoutsService {
  return {
    getBootstrap: () =>
      Promise.resolve({
        customExercises: [],
        exercisePreferences: [],
        splits: { revision: 0, splits: [] },
        history: { revision: 0, workouts: [], performances: [] },
      }),
  };
}
