import type { AccountSession } from '../accountSession';

// PLACEHOLDER(workout)
export function startLiveWorkouts(_session: AccountSession): void {}
