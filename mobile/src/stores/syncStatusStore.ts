import type { StorageStatus } from '../services/accountStorage';
import type { OutboxStatus } from '../services/outbox/types';
import { getServices } from '../services/appServices';
import { NetworkError } from '../services/networkError';
import { createAccountStore } from './accountStore';
import { getOutbox } from './syncServices';

export type SyncStatus = OutboxStatus & StorageStatus;

export const useSyncStatusStore = createAccountStore<SyncStatus>({
  items: [],
  isRetrying: false,
  hasFailedWrites: false,
  unreadableCount: 0,
});

/** Sends the pending items now, and rejects when the server could not take them all. */
export async function syncPendingItems(): Promise<void> {
  getServices().socketClient.connect();
  await getOutbox().flushQueues();
  if (useSyncStatusStore.getState().isRetrying) {
    throw new NetworkError('The outbox has pending items after a flush');
  }
}
