import type { AccountSession } from '../accountSession';

// PLACEHOLDER(cards)
export function startCards(_session: AccountSession): void {}
