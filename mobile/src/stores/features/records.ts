import type { AccountSession } from '../accountSession';

// PLACEHOLDER(records)
export function startRecords(_session: AccountSession): void {}
