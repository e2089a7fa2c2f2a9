import type { AccountSession } from '../accountSession';

// PLACEHOLDER(cards)
export function startChallenges(_session: AccountSession): void {}
