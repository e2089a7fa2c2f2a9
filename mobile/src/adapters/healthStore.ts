import type { HealthStore } from '../services/device/healthStore';

// PLACEHOLDER(lead)
export const healthStore: HealthStore = {};
