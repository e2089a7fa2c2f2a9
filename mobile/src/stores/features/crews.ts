import type { AccountSession } from '../accountSession';

// PLACEHOLDER(chat)
export function startCrews(_session: AccountSession): void {}
