import { requestReconciliation } from '../../stores/planned-workouts/deviceEntries';
import { installServices, type AppServices } from '../../services/appServices';
import type { Outbox } from '../../services/outbox/outbox';
import type { SocketClient } from '../../services/socketClient';
import { getSession } from '../../stores/account/accountSession';
import { useAuthStore } from '../../stores/account/authStore';
import { notifyInvitations } from '../../stores/notifications/invitationNotifications';
import { notifyMissedMessages } from '../../stores/notifications/missedMessages';
import { waitForNotifications } from '../../stores/notifications/presentation';
import { restoreAccount } from './accountLifecycle';

/** Resolves after one attempt. A socket that was suspended can report a connection that it has lost. */
function reconnectSocket(socketClient: SocketClient): Promise<void> {
  socketClient.disconnect();
  return new Promise((resolve) => {
    const unsubscribe = socketClient.onConnectionChange(() => {
      unsubscribe();
      resolve();
    });
    socketClient.connect();
  });
}

/** A sent item can release a dependent in another queue, so it flushes until nothing more is sent. */
async function drainOutbox(outbox: Outbox): Promise<void> {
  const countItems = (): number => outbox.statusStore.getState().items.length;
  const previousCount = countItems();
  await outbox.flushQueues();
  if (countItems() < previousCount) await drainOutbox(outbox);
}

/** Sends the outbox and notifies what was missed, in the running app's session or in a new one. */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  installServices(services);
  if (useAuthStore.getState().status === 'restoring') {
    await services.clock.restoreOffset();
    await restoreAccount();
  }
  if (useAuthStore.getState().status !== 'signedIn') return;
  const session = getSession();
  await reconnectSocket(services.socketClient);
  // The system may suspend the process as soon as this function settles.
  const steps = [
    drainOutbox(session.outbox),
    notifyMissedMessages(session),
    notifyInvitations({ isFromBackgroundTask: true }),
  ];
  await Promise.allSettled(steps);
  await waitForNotifications();
  await requestReconciliation();
  await session.storage.flushWrites();
  await Promise.all(steps);
}
