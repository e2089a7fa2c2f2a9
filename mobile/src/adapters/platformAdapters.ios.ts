import { healthKitStore } from './healthKitStore';
import { visionTextRecognizer } from './visionTextRecognizer';
import { watchConnectivityGateway } from './watchConnectivityGateway';

export const platformAdapters: typeof import('./platformAdapters').platformAdapters = {
  healthStore: healthKitStore,
  textRecognizer: visionTextRecognizer,
  watchGateway: watchConnectivityGateway,
};
