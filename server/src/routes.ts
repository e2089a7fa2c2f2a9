import type { Router } from './infrastructure/http/router';
import { registerAbuseReportsRoutes } from './modules/abuse-reports/routes';
import { registerAccountsRoutes } from './modules/accounts/routes';
import { registerAuthRoutes } from './modules/auth/routes';
import { registerBootstrapRoutes } from './modules/bootstrap/routes';
import { registerCardsRoutes } from './modules/cards/routes';
import { registerChallengesRoutes } from './modules/challenges/routes';
import { registerCrewsRoutes } from './modules/crews/routes';
import { registerDropsRoutes } from './modules/drops/routes';
import { registerExercisesRoutes } from './modules/exercises/routes';
import { registerHistoryRoutes } from './modules/history/routes';
import { registerImportsRoutes } from './modules/imports/routes';
import { registerLiveWorkoutsRoutes } from './modules/live-workouts/routes';
import { registerMeasurementsRoutes } from './modules/measurements/routes';
import { registerMediaRoutes } from './modules/media/routes';
import { registerMessagesRoutes } from './modules/messages/routes';
import { registerPersonalEntitiesRoutes } from './modules/personal-entities/routes';
import { registerPersonalRecordsRoutes } from './modules/personal-records/routes';
import { registerProfilesRoutes } from './modules/profiles/routes';
import { registerSplitsRoutes } from './modules/splits/routes';
import { registerWeeksRoutes } from './modules/weeks/routes';
import { registerWorkoutsRoutes } from './modules/workouts/routes';
import type { Services } from './services';

/** Registers every REST route under /v1 and every client socket event. */
export function registerApiRoutes(router: Router, services: Services): void {
  registerAbuseReportsRoutes(router, services);
  registerAccountsRoutes(router, services);
  registerAuthRoutes(router, services);
  registerBootstrapRoutes(router, services);
  registerCardsRoutes(router, services);
  registerChallengesRoutes(router, services);
  registerCrewsRoutes(router, services);
  registerDropsRoutes(router, services);
  registerExercisesRoutes(router, services);
  registerHistoryRoutes(router, services);
  registerImportsRoutes(router, services);
  registerLiveWorkoutsRoutes(router, services);
  registerMeasurementsRoutes(router, services);
  registerMediaRoutes(router, services);
  registerMessagesRoutes(router, services);
  registerPersonalEntitiesRoutes(router, services);
  registerPersonalRecordsRoutes(router, services);
  registerProfilesRoutes(router, services);
  registerSplitsRoutes(router, services);
  registerWeeksRoutes(router, services);
  registerWorkoutsRoutes(router, services);
}
