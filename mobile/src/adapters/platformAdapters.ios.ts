import { healthKitStore } from './healthKitStore';
import { watchConnectivityGateway } from './watchConnectivityGateway';

export const platformAdapters: typeof import('./platformAdapters').platformAdapters = {
  healthStore: healthKitStore,
  watchGateway: watchConnectivityGateway,
};
