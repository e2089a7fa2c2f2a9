import type { AccountSession } from '../accountSession';

// PLACEHOLDER(sync)
export function startTraining(_session: AccountSession): void {}
