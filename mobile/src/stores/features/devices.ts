import type { AccountSession } from '../accountSession';

// PLACEHOLDER(lead)
export function startDevices(_session: AccountSession): void {}
