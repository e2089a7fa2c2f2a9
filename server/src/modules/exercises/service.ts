import type { Database } from '../../infrastructure/database/database';
import type { ExerciseLookup } from '@rackmates/core/models/exercises';

export interface ExercisesService {
  /** Rejects with `exercise_not_found` for an id that is neither in the catalogue nor owned by `ownerId`. */
  loadExerciseLookup: (
    database: Database,
    ownerId: string,
    exerciseIds: readonly string[],
  ) => Promise<ExerciseLookup>;
}

// PLACEHOLDER(sync)
export function createExercisesService(_dependencies: object): ExercisesService {
  return {
    loadExerciseLookup: () => Promise.reject(new Error('PLACEHOLDER')),
  };
}
