import { getServices } from '../../services/appServices';
import type { AccountSession } from '../account/accountSession';
import { addCrewRemoval, replaceCrewRemovals } from '../crews/crewRemovalsStore';
import { notifyInvitations } from './invitationNotifications';
import { withdrawNotificationGroups } from './notificationLog';
import { presentNotification } from './presentation';

/** The callbacks defer their modules, so that start-up loads none of them. */
export function startNotifications(session: AccountSession): void {
  session.onStop(getServices().pushGateway.onMessage(presentNotification));
  session.onServerEvent('challenge:update', ({ opponentId }) => {
    // After a failure, the background task finds the invitation.
    if (opponentId === session.userId) notifyInvitations().catch(() => undefined);
  });
  session.onServerEvent('crew:removal', (removal) => addCrewRemoval(removal));
  session.onBootstrap(({ crewRemovals = [] }) => replaceCrewRemovals(crewRemovals));
  session.onStop(() => withdrawNotificationGroups());
}
