import { accountRoutes } from '@rackmates/core/models/accounts';
import type { Router } from '../../infrastructure/http/router';
import type { AccountsService } from './service';

export function registerAccountsRoutes(
  { addRoute }: Router,
  { accounts }: { accounts: AccountsService },
): void {
  addRoute(accountRoutes.getAccount, ({ userId }) => accounts.getAccount(userId));

  addRoute(accountRoutes.updateProfile, ({ userId, body }) => accounts.updateProfile(userId, body));

  addRoute(accountRoutes.setPicture, ({ userId, body }) =>
    accounts.setPicture(userId, body.mediaId),
  );

  addRoute(accountRoutes.blockUser, ({ userId, params }) =>
    accounts.blockUser(userId, params.userId),
  );

  addRoute(accountRoutes.unblockUser, ({ userId, params }) =>
    accounts.unblockUser(userId, params.userId),
  );

  addRoute(accountRoutes.deleteAccount, async ({ userId }) => {
    await accounts.deleteAccount(userId);
    return {};
  });
}
