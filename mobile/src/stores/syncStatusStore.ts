import type { StorageStatus } from '../services/accountStorage';
import type { OutboxStatus } from '../services/outbox/types';
import { createAccountStore } from './accountStore';

export type SyncStatus = OutboxStatus & StorageStatus;

export const useSyncStatusStore = createAccountStore<SyncStatus>({
  items: [],
  isRetrying: false,
  hasFailedWrites: false,
  unreadableCount: 0,
});
