import type { WatchGateway } from '@rackmates/mobile/src/services/device/watchGateway';

// PLACEHOLDER(lead)
export const onScreenWatchGateway: WatchGateway = {};
