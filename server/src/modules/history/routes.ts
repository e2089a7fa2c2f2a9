import { profileRoutes } from '@rackmates/core/models/profiles';
import type { Router } from '../../infrastructure/http/router';
import type { HistoryService } from './service';

export function registerHistoryRoutes(
  { addRoute }: Router,
  { history }: { history: HistoryService },
): void {
  addRoute(profileRoutes.listHistory, (input) => history.listHistory(input.userId, input));
  addRoute(profileRoutes.getComparison, (input) => history.getComparison(input.userId, input));
  addRoute(profileRoutes.listActivity, (input) => history.listActivity(input.userId, input));
  addRoute(profileRoutes.listPartnerMonths, (input) =>
    history.listPartnerMonths(input.userId, input),
  );
  addRoute(profileRoutes.listExerciseSessions, (input) =>
    history.listExerciseSessions(input.userId, input),
  );
  addRoute(profileRoutes.getExerciseTrend, (input) =>
    history.getExerciseTrend(input.userId, input),
  );
}
