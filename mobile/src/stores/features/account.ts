import type { AccountSession } from '../accountSession';

// PLACEHOLDER(accounts)
export function startAccount(_session: AccountSession): void {}
