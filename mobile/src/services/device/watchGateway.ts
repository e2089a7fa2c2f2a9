// PLACEHOLDER(lead)
export type WatchGateway = object;
