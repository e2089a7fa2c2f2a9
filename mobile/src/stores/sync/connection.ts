import { getServices } from '../../services/appServices';
import { createRetryingTask } from '../../services/retryingTask';
import type { AccountSession } from '../account/accountSession';
import { refreshBootstrap } from './bootstrapStore';
import { useConnectionStore } from './connectionStore';
import { runAfterLaunch } from './launchStore';
import { restartQueries } from './queries';

/** Keeps the socket connected, and refreshes server data whenever events may have been missed. */
export function startConnection(session: AccountSession): void {
  const { networkMonitor, socketClient } = getServices();
  const bootstrapTask = createRetryingTask(refreshBootstrap);
  let isRefreshDue = false;

  function refreshServerData(): void {
    isRefreshDue = false;
    void bootstrapTask.runNow();
    restartQueries();
  }

  /** The refresh follows a failed attempt too: REST can work on a network that blocks WebSockets. */
  function connectAndRefresh(): void {
    isRefreshDue = !socketClient.isConnected();
    socketClient.connect();
  }

  // The first screen renders from device storage before any network code runs.
  const cancelStart = runAfterLaunch(() => {
    connectAndRefresh();
    session.onStop(
      networkMonitor.onNetworkChange((hasNetwork) =>
        hasNetwork ? connectAndRefresh() : socketClient.disconnect(),
      ),
    );
  });
  session.onStop(() => {
    cancelStart();
    bootstrapTask.stopRuns();
    socketClient.disconnect();
  });

  session.onConnectionChange((isConnected) => {
    useConnectionStore.setState({ status: isConnected ? 'online' : 'offline' });
    if (isConnected || isRefreshDue) refreshServerData();
  });
  session.onForeground(() =>
    socketClient.isConnected() ? refreshServerData() : connectAndRefresh(),
  );
}
