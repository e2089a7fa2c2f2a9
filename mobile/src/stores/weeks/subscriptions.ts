import { weekRoutes } from '@rackmates/core/models/weeks';
import type { AccountSession } from '../account/accountSession';
import { crewsQuery } from '../crews/crewsStore';
import { invalidateRoutes } from '../sync/queries';
import { awayWeeksQuery } from './awayWeeksStore';
import { startGoalReminders } from './goalReminderStore';
import { applyNudge, nudgesQuery } from './nudgesStore';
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
  awayWeeksQuery.followBootstraps(session);
  session.onServerEvent('away:update', awayWeeksQuery.refetchData);
  nudgesQuery.followBootstraps(session);
  session.onServerEvent('nudge:sent', applyNudge);
  startGoalReminders(session);
}
