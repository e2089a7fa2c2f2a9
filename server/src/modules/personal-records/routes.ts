import { profileRoutes } from '@rackmates/core/models/profiles';
import { recordRoutes } from '@rackmates/core/models/records';
import type { Router } from '../../infrastructure/http/router';
import type { PersonalRecordsService } from './service';

export function registerPersonalRecordsRoutes(
  { addRoute }: Router,
  { personalRecords }: { personalRecords: PersonalRecordsService },
): void {
  addRoute(recordRoutes.getRecords, ({ userId }) => personalRecords.getRecords(userId));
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
