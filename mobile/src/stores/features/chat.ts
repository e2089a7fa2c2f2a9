import type { AccountSession } from '../accountSession';

// PLACEHOLDER(chat)
export function startChat(_session: AccountSession): void {}
