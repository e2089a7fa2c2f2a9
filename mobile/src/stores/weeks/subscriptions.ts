import type { Crew } from '@rackmates/core/models/crews';
import { weekRoutes } from '@rackmates/core/models/weeks';
import { getServices } from '../../services/appServices';
import type { AccountSession } from '../account/accountSession';
import { useCrewsStore } from '../crews/crewsStore';
import { invalidateRoutes } from '../sync/queries';
import { startGoalReminders } from './goalReminderStore';
import { applyWeekStatus, fetchWeekStatus, removeWeekStatus } from './weeksStore';

function subtractCrews(crews: Crew[], excludedCrews: Crew[]): Crew[] {
  return crews.filter((crew) => !excludedCrews.some(({ id }) => id === crew.id));
}

function applyCrewListChange(crews: Crew[], previousCrews: Crew[]): void {
  for (const { id } of subtractCrews(previousCrews, crews)) removeWeekStatus(id);
  // A new crew's status arrives as an event, and with the next bootstrap if this request fails.
  if (getServices().socketClient.isConnected()) return;
  for (const { id } of subtractCrews(crews, previousCrews))
    fetchWeekStatus(id).catch(() => undefined);
}

export function startWeeks(session: AccountSession): void {
  session.onBootstrap(({ weeks }) => weeks.statuses.forEach(applyWeekStatus));
  session.onServerEvent('week:update', (status) => {
    applyWeekStatus(status);
    invalidateRoutes(weekRoutes.listClosedWeeks);
  });
  session.onStop(
    useCrewsStore.subscribe((state, previous) => applyCrewListChange(state.crews, previous.crews)),
  );
  startGoalReminders(session);
}
