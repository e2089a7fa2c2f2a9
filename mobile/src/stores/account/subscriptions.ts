import { accountRoutes } from '@rackmates/core/models/accounts';
import { getServices } from '../../services/appServices';
import { createRetryingTask } from '../../services/retryingTask';
import { flushSessionRevocations } from '../../services/sessionRevocation';
import { applyBlockedUsers } from '../safety/blockedUsersStore';
import type { AccountSession } from './accountSession';
import { applyUser } from './authStore';
import { startProfileSync, syncTimeZone } from './profileUpdates';

async function refreshAccount(): Promise<void> {
  const account = await getServices().apiClient.request(accountRoutes.getAccount);
  applyUser(account.user);
  applyBlockedUsers(account);
}

export function startAccountSync(session: AccountSession): void {
  const refreshTask = createRetryingTask(refreshAccount);
  session.onStop(refreshTask.stopRuns);
  startProfileSync(session, refreshTask.requestRun);

  session.onServerEvent('user:update', ({ id }) => {
    if (id === session.userId) refreshTask.requestRun();
  });
  session.onBootstrap(({ account }) => {
    applyBlockedUsers(account);
    // A bootstrap follows every opening of the app and every reconnect, which retries a failure.
    void Promise.allSettled([syncTimeZone(), flushSessionRevocations(getServices())]);
  });
}
