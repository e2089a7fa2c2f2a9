import type { AccountSession } from '../accountSession';

// PLACEHOLDER(weekly)
export function startDrops(_session: AccountSession): void {}
