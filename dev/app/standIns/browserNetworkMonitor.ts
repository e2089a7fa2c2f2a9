import type { NetworkMonitor } from '@rackmates/mobile/src/services/device/networkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  onNetworkChange(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};
