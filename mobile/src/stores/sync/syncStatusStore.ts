import type { StorageStatus } from '../../services/accountStorage';
import { getServices } from '../../services/appServices';
import { NetworkError } from '../../services/networkError';
import type { OutboxStatus } from '../../services/outbox/types';
import type { UpgradeStatus } from '../../services/serverConnection';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

export type SyncStatus = OutboxStatus & StorageStatus & UpgradeStatus;

export const useSyncStatusStore = createAccountStore<SyncStatus>({
  items: [],
  isRetrying: false,
  hasFailedWrites: false,
  unreadableCount: 0,
  isUpgradeRequired: false,
});

/** Sends the pending items now, and rejects when the server could not take them all. */
export async function syncPendingItems(): Promise<void> {
  getServices().socketClient.connect();
  await getSession().outbox.flushQueues();
  if (useSyncStatusStore.getState().isRetrying) {
    throw new NetworkError('The outbox has pending items after a flush');
  }
}
