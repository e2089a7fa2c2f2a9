import type { HealthStore } from '@rackmates/mobile/src/services/device/healthStore';

// PLACEHOLDER(lead)
export const recordingHealthStore: HealthStore = {};
