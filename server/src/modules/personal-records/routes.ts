import { profileRoutes } from '@rackmates/core/models/profiles';
import { recordRoutes } from '@rackmates/core/models/records';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { PersonalRecordsService } from './service';

interface RouteDependencies extends Pick<Infrastructure, 'database'> {
  personalRecords: PersonalRecordsService;
}

export function registerPersonalRecordsRoutes(
  { addRoute }: Router,
  { database, personalRecords }: RouteDependencies,
): void {
  addRoute(recordRoutes.getRecords, ({ userId }) =>
    personalRecords.getBootstrap(database, { id: userId }),
  );
  addRoute(profileRoutes.getProfile, (input) => personalRecords.getProfile(input.userId, input));
  addRoute(profileRoutes.listHistory, (input) => personalRecords.listHistory(input.userId, input));
  addRoute(profileRoutes.getComparison, (input) =>
    personalRecords.getComparison(input.userId, input),
  );
  addRoute(profileRoutes.listActivity, (input) =>
    personalRecords.listActivity(input.userId, input),
  );
  addRoute(profileRoutes.listExerciseSessions, (input) =>
    personalRecords.listExerciseSessions(input.userId, input),
  );
  addRoute(profileRoutes.getExerciseTrend, (input) =>
    personalRecords.getExerciseTrend(input.userId, input),
  );
}
