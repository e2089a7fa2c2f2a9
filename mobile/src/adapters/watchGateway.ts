import type { WatchGateway } from '../services/device/watchGateway';

// PLACEHOLDER(lead)
export const watchGateway: WatchGateway = {};
