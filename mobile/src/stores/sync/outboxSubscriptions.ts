import type { StoreApi } from 'zustand';
import { getServices } from '../../services/appServices';
import type { AccountSession } from '../account/accountSession';
import { runAfterLaunch } from './launchStore';
import { useSyncStatusStore, type SyncStatus } from './syncStatusStore';

function mirrorStatus<Status extends Partial<SyncStatus>>(
  session: AccountSession,
  statusStore: StoreApi<Status>,
): void {
  const applyStatus = (status: Partial<SyncStatus>): void => useSyncStatusStore.setState(status);
  applyStatus(statusStore.getState());
  session.onStop(statusStore.subscribe(applyStatus));
}

/** Flushes the outbox whenever the server may have become reachable. */
export function startOutbox(session: AccountSession): void {
  const { outbox } = session;
  const flushOutbox = (): void => void outbox.flushQueues();
  // The first screen renders before any request is built.
  session.onStop(runAfterLaunch(flushOutbox));
  session.onConnectionChange((isConnected) => isConnected && flushOutbox());
  session.onForeground(flushOutbox);
  // REST can work on a network that blocks WebSockets.
  session.onStop(
    getServices().networkMonitor.onNetworkChange((hasNetwork) => hasNetwork && flushOutbox()),
  );
  mirrorStatus(session, getServices().upgradeStatusStore);
  mirrorStatus(session, outbox.statusStore);
  mirrorStatus(session, session.storage.statusStore);
}
