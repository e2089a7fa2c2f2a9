// PLACEHOLDER(lead)
export type HealthStore = object;
