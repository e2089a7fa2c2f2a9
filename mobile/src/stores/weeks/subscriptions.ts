import { weekRoutes } from '@rackmates/core/models/weeks';
import type { AccountSession } from '../account/accountSession';
import { crewsQuery } from '../crews/crewsStore';
import { invalidateRoutes } from '../sync/queries';
import { startGoalReminders } from './goalReminderStore';
import { applyWeekStatus, weeksQuery } from './weeksStore';

/** Start it before the crews, so that a bootstrap's statuses are there when its crews are. */
export function startWeeks(session: AccountSession): void {
  weeksQuery.followBootstraps(session);
  session.onServerEvent('week:update', (status) => {
    applyWeekStatus(status);
    invalidateRoutes(weekRoutes.listClosedWeeks);
  });
  session.onStop(
    crewsQuery.subscribe(({ crews }) => {
      if (crews.some(({ id }) => !weeksQuery.getData().statuses[id])) weeksQuery.refetchData();
    }),
  );
  startGoalReminders(session);
}
