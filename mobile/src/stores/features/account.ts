import type { AccountSession } from '../accountSession';
import { applyBlockedUsers } from '../blockedUsersStore';

export function startAccount(session: AccountSession): void {
  session.onBootstrap(({ account }) => applyBlockedUsers(account));
}
