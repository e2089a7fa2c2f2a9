import { weekRoutes } from '@rackmates/core/models/weeks';
import type { Router } from '../../infrastructure/http/router';
import type { WeeksService } from './service';

export function registerWeeksRoutes(
  { addRoute }: Router,
  { weeks }: { weeks: WeeksService },
): void {
  addRoute(weekRoutes.getWeekStatus, ({ userId, params }) =>
    weeks.getWeekStatus(userId, params.crewId),
  );
  addRoute(weekRoutes.listClosedWeeks, ({ userId, params, query }) =>
    weeks.listClosedWeeks(userId, params.crewId, query.cursor),
  );
  addRoute(weekRoutes.updateWeeklyGoal, ({ userId, params, body }) =>
    weeks.updateWeeklyGoal(userId, params.crewId, body.weeklyGoal),
  );
}
