import type { AccountSession } from '../accountSession';

// PLACEHOLDER(weekly)
export function startWeeks(_session: AccountSession): void {}
