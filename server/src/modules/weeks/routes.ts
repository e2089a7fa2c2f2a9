import { awayWeekRoutes } from '@rackmates/core/models/awayWeeks';
import { nudgeRoutes } from '@rackmates/core/models/nudges';
import { weekRoutes } from '@rackmates/core/models/weeks';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { WeeksService } from './service';

export function registerWeeksRoutes(
  { addRoute }: Router,
  { database, weeks }: Pick<Infrastructure, 'database'> & { weeks: WeeksService },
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
  addRoute(awayWeekRoutes.listAwayWeeks, ({ userId }) => weeks.listAwayWeeks(database, userId));
  addRoute(awayWeekRoutes.markAwayWeek, ({ userId, params }) =>
    weeks.setWeekAway(userId, params.weekStart, true),
  );
  addRoute(awayWeekRoutes.unmarkAwayWeek, ({ userId, params }) =>
    weeks.setWeekAway(userId, params.weekStart, false),
  );
  addRoute(nudgeRoutes.listNudges, ({ userId }) => weeks.listNudges(database, userId));
  addRoute(nudgeRoutes.nudgeMember, ({ userId, params }) =>
    weeks.nudgeMember(userId, params.crewId, params.userId),
  );
}
