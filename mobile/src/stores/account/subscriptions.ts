import { getServices } from '../../services/appServices';
import { flushSessionRevocations } from '../../services/sessionRevocation';
import { blockedUsersQuery } from '../safety/blockedUsersStore';
import type { AccountSession } from './accountSession';
import { startProfileSync, syncTimeZone } from './profileUpdates';

export function startAccountSync(session: AccountSession): void {
  blockedUsersQuery.followBootstraps(session);
  startProfileSync(session, blockedUsersQuery.refetchData);

  session.onServerEvent('user:update', ({ id }) => {
    if (id === session.userId) blockedUsersQuery.refetchData();
  });
  session.onBootstrap(() => {
    // A bootstrap follows every opening of the app and every reconnect, which retries a failure.
    void Promise.allSettled([syncTimeZone(), flushSessionRevocations(getServices())]);
  });
}
