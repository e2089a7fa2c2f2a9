import {
  createPlannedWorkoutsService,
  type PlannedWorkoutsService,
} from './modules/planned-workouts/service';
import type { Infrastructure } from './infrastructure/infrastructure';
import {
  createAbuseReportsService,
  type AbuseReportsService,
} from './modules/abuse-reports/service';
import { createAccountsService, type AccountsService } from './modules/accounts/service';
import { createAuthService, type AuthService } from './modules/auth/service';
import { createBootstrapService, type BootstrapService } from './modules/bootstrap/service';
import { createCardsService, type CardsService } from './modules/cards/service';
import { createChallengesService, type ChallengesService } from './modules/challenges/service';
import { createComparisonsService, type ComparisonsService } from './modules/comparisons/service';
import { createCosmeticsService, type CosmeticsService } from './modules/cosmetics/service';
import {
  createCrewProgrammesService,
  type CrewProgrammesService,
} from './modules/crew-programmes/service';
import { createCrewsService, type CrewsService } from './modules/crews/service';
import { createDropsService, type DropsService } from './modules/drops/service';
import { createExercisesService, type ExercisesService } from './modules/exercises/service';
import { createHistoryService, type HistoryService } from './modules/history/service';
import { createImportsService, type ImportsService } from './modules/imports/service';
import {
  createLiveWorkoutsService,
  type LiveWorkoutsService,
} from './modules/live-workouts/service';
import {
  createMeasurementsService,
  type MeasurementsService,
} from './modules/measurements/service';
import { createMediaService, type MediaService } from './modules/media/service';
import { createMembershipsService, type MembershipsService } from './modules/memberships/service';
import { createMessagesService, type MessagesService } from './modules/messages/service';
import {
  createPersonalEntitiesService,
  type PersonalEntitiesService,
} from './modules/personal-entities/service';
import {
  createPersonalRecordsService,
  type PersonalRecordsService,
} from './modules/personal-records/service';
import { createProfilesService, type ProfilesService } from './modules/profiles/service';
import { createSplitsService, type SplitsService } from './modules/splits/service';
import { createUsersService, type UsersService } from './modules/users/service';
import { createWeeksService, type WeeksService } from './modules/weeks/service';
import { createWorkoutsService, type WorkoutsService } from './modules/workouts/service';

export interface Services extends Infrastructure {
  abuseReports: AbuseReportsService;
  accounts: AccountsService;
  auth: AuthService;
  bootstrap: BootstrapService;
  cards: CardsService;
  challenges: ChallengesService;
  cosmetics: CosmeticsService;
  crewProgrammes: CrewProgrammesService;
  crews: CrewsService;
  drops: DropsService;
  exercises: ExercisesService;
  comparisons: ComparisonsService;
  history: HistoryService;
  imports: ImportsService;
  liveWorkouts: LiveWorkoutsService;
  measurements: MeasurementsService;
  media: MediaService;
  memberships: MembershipsService;
  messages: MessagesService;
  personalEntities: PersonalEntitiesService;
  personalRecords: PersonalRecordsService;
  plannedWorkouts: PlannedWorkoutsService;
  profiles: ProfilesService;
  splits: SplitsService;
  users: UsersService;
  weeks: WeeksService;
  workouts: WorkoutsService;
}

/** Each layer receives only the layers below it, so the compiler rejects an upward dependency. */
export function createServices(infrastructure: Infrastructure): Services {
  const layer7 = {
    ...infrastructure,
    users: createUsersService(infrastructure),
    memberships: createMembershipsService(),
    exercises: createExercisesService(infrastructure),
    cosmetics: createCosmeticsService(),
  };
  const layer6 = { ...layer7, media: createMediaService(layer7) };
  const layer5 = {
    ...layer6,
    messages: createMessagesService(layer6),
  };
  const layer4 = {
    ...layer5,
    personalRecords: createPersonalRecordsService(layer5),
    drops: createDropsService(layer5),
    splits: createSplitsService(layer5),
    plannedWorkouts: createPlannedWorkoutsService(layer5),
    personalEntities: createPersonalEntitiesService(layer5),
    auth: createAuthService(layer5),
  };
  const layer3 = {
    ...layer4,
    weeks: createWeeksService(layer4),
    challenges: createChallengesService(layer4),
    crewProgrammes: createCrewProgrammesService(layer4),
    cards: createCardsService(layer4),
    liveWorkouts: createLiveWorkoutsService(layer4),
    comparisons: createComparisonsService(layer4),
    history: createHistoryService(layer4),
    measurements: createMeasurementsService(layer4),
    profiles: createProfilesService(layer4),
  };
  const layer2 = {
    ...layer3,
    workouts: createWorkoutsService(layer3),
    crews: createCrewsService(layer3),
  };
  return {
    ...layer2,
    accounts: createAccountsService(layer2),
    imports: createImportsService(layer2),
    bootstrap: createBootstrapService(layer2),
    abuseReports: createAbuseReportsService(layer2),
  };
}
