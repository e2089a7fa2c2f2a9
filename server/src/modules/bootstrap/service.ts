import type { PlannedWorkoutsService } from '../planned-workouts/service';
import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import { awaitProperties } from '../../infrastructure/database/pipeline';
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
        const sections = await awaitProperties({
          account: users.getBootstrap(snapshot, user),
          training: workouts.getBootstrap(snapshot, user),
          personalEntities: personalEntities.getBootstrap(snapshot, userId),
          records: personalRecords.getBootstrap(snapshot, user),
          crews: crews.getBootstrap(snapshot, user),
          crewRemovals: crews.listRemovals(snapshot, user.id),
          chat: messages.getBootstrap(snapshot, user),
          plannedWorkouts: dependencies.plannedWorkouts.listPlannedWorkouts(snapshot, userId),
          weeks: weeks.getBootstrap(snapshot, user),
          awayWeeks: weeks.listAwayWeeks(snapshot, userId),
          nudges: weeks.listNudges(snapshot, userId),
          drops: drops.getBootstrap(snapshot, user),
        });
        return { databaseEpoch, ...sections };
      });
    },
  };
}
