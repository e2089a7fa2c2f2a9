import { getServices } from '../../services/appServices';
import { computeRetryDelayMs } from '../../services/backoff';
import { restartQueries } from '../../services/queryClient';
import type { AccountSession } from '../accountSession';
import { refreshBootstrap } from '../bootstrapStore';
import { useConnectionStore } from '../connectionStore';

/** Keeps the socket connected, and refreshes server data whenever events may have been missed. */
export function startConnection(session: AccountSession): void {
  const { networkMonitor, socketClient } = getServices();
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshWithRetry(failureCount: number): void {
    clearTimeout(retryTimer);
    refreshBootstrap().catch(() => {
      clearTimeout(retryTimer);
      if (isStopped) return;
      retryTimer = setTimeout(
        () => refreshWithRetry(failureCount + 1),
        computeRetryDelayMs(failureCount + 1),
      );
    });
  }

  function refreshServerData(): void {
    refreshWithRetry(0);
    restartQueries();
  }

  // The first screen renders from device storage before any network code runs.
  const startTimer = setTimeout(() => {
    socketClient.connect();
    session.onStop(
      networkMonitor.onNetworkChange((hasNetwork) =>
        hasNetwork ? socketClient.connect() : socketClient.disconnect(),
      ),
    );
  });
  session.onStop(() => {
    isStopped = true;
    clearTimeout(startTimer);
    clearTimeout(retryTimer);
    socketClient.disconnect();
  });

  session.onConnectionChange((isConnected) => {
    const isFirstAttempt = useConnectionStore.getState().status === 'connecting';
    useConnectionStore.setState({ status: isConnected ? 'online' : 'offline' });
    // REST can work on a network that blocks WebSockets.
    if (isConnected || isFirstAttempt) refreshServerData();
  });
  session.onForeground(() =>
    socketClient.isConnected() ? refreshServerData() : socketClient.connect(),
  );
}
