import { healthConnectStore } from './healthConnectStore';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';

export const platformAdapters: typeof import('./platformAdapters').platformAdapters = {
  healthStore: healthConnectStore,
  textRecognizer: mlKitTextRecognizer,
  // The companion app exists for Apple Watch only.
  watchGateway: {
    getStatus: () => Promise.resolve('unavailable'),
    sendContext: () => undefined,
    onEvent: () => () => undefined,
  },
};
