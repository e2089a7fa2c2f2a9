import type { PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import type { Database } from '../../infrastructure/database/database';
import {
  createChangeHandlers,
  type ChangeHandlerDependencies,
  type ChangeHandlers,
} from './changeHandlers';
import { createCommands, type CommandDependencies, type Commands } from './commands';
import { countCurrentWorkouts, listVisibleWorkouts } from './repository';

export interface PlannedWorkoutsService extends Commands, ChangeHandlers {
  listPlannedWorkouts: (database: Database, userId: string) => Promise<PlannedWorkout[]>;
  hasProposals: (database: Database, threadId: string, userId: string) => Promise<boolean>;
}

export function createPlannedWorkoutsService(
  dependencies: CommandDependencies & ChangeHandlerDependencies,
): PlannedWorkoutsService {
  return {
    ...createCommands(dependencies),
    ...createChangeHandlers(dependencies),
    listPlannedWorkouts: (database, userId) =>
      listVisibleWorkouts(database, userId, dependencies.clock.now()),
    hasProposals: async (database, threadId, userId) =>
      (await countCurrentWorkouts(database, { threadId, userId }, dependencies.clock.now())) > 0,
  };
}
