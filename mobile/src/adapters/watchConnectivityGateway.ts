import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchGateway } from '../services/device/watchGateway';

export const watchConnectivityGateway: WatchGateway = {
  async getStatus() {
    if (!(await getIsPaired())) return 'notPaired';
    return (await getIsWatchAppInstalled()) ? 'ready' : 'notInstalled';
  },

  sendContext: (context) => updateApplicationContext(context),

  onEvent(listener) {
    const reportCommand = (payload: unknown): void => listener({ type: 'command', payload });
    const reportStatusChange = (): void => listener({ type: 'statusChange' });
    // The native module flushes its buffered events for the first listener, so all are added together.
    const removers = [
      watchEvents.addListener('message', reportCommand),
      watchEvents.addListener('user-info', (payloads) => payloads.forEach(reportCommand)),
      watchEvents.addListener('paired', reportStatusChange),
      watchEvents.addListener('installed', reportStatusChange),
      watchEvents.addListener('reachability', reportStatusChange),
    ];
    return () => removers.forEach((removeListener) => removeListener());
  },
};
