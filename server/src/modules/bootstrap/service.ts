import type { PlannedWorkoutsService } from '../planned-workouts/service';
import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import { runInSnapshot } from '../../infrastructure/database/transaction';
import { readDatabaseEpoch } from '../../infrastructure/databaseEpoch';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CrewsService } from '../crews/service';
import type { DropsService } from '../drops/service';
import type { MessagesService } from '../messages/service';
import type { PersonalEntitiesService } from '../personal-entities/service';
import type { PersonalRecordsService } from '../personal-records/service';
import type { UsersService } from '../users/service';
import type { WeeksService } from '../weeks/service';
import type { WorkoutsService } from '../workouts/service';

export interface BootstrapService {
  getBootstrap: (userId: string) => Promise<Bootstrap>;
}

interface BootstrapDependencies extends Pick<Infrastructure, 'database'> {
  crews: CrewsService;
  drops: DropsService;
  messages: MessagesService;
  personalEntities: PersonalEntitiesService;
  personalRecords: PersonalRecordsService;
  plannedWorkouts: PlannedWorkoutsService;
  users: UsersService;
  weeks: WeeksService;
  workouts: WorkoutsService;
}

export function createBootstrapService(dependencies: BootstrapDependencies): BootstrapService {
  const {
    database,
    crews,
    drops,
    messages,
    personalEntities,
    personalRecords,
    users,
    weeks,
    workouts,
  } = dependencies;
  return {
    async getBootstrap(userId) {
      const databaseEpoch = await readDatabaseEpoch(database);
      // One snapshot, so that the sections agree with each other.
      return runInSnapshot(database, async (snapshot) => {
        const user = await users.getUser(snapshot, userId);
        return {
          databaseEpoch,
          account: await users.getBootstrap(snapshot, user),
          training: await workouts.getBootstrap(snapshot, user),
          personalEntities: await personalEntities.getBootstrap(snapshot, userId),
          records: await personalRecords.getBootstrap(snapshot, user),
          crews: await crews.getBootstrap(snapshot, user),
          crewRemovals: await crews.listRemovals(snapshot, user.id),
          chat: await messages.getBootstrap(snapshot, user),
          plannedWorkouts: await dependencies.plannedWorkouts.listPlannedWorkouts(snapshot, userId),
          weeks: await weeks.getBootstrap(snapshot, user),
          awayWeeks: await weeks.listAwayWeeks(snapshot, userId),
          nudges: await weeks.listNudges(snapshot, userId),
          drops: await drops.getBootstrap(snapshot, user),
        };
      });
    },
  };
}
