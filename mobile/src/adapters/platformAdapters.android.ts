import { healthConnectStore } from './healthConnectStore';

export const platformAdapters: typeof import('./platformAdapters').platformAdapters = {
  healthStore: healthConnectStore,
  // The companion app exists for Apple Watch only.
  watchGateway: {
    getStatus: () => Promise.resolve('unavailable'),
    sendContext: () => undefined,
    onEvent: () => () => undefined,
  },
};
