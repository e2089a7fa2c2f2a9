export type AccountsService = object;

// PLACEHOLDER(accounts)
export function createAccountsService(_dependencies: object): AccountsService {
  return {};
}
