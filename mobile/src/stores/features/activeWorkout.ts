import type { AccountSession } from '../accountSession';

// PLACEHOLDER(workout)
export function startActiveWorkout(_session: AccountSession): void {}
