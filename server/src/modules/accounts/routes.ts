import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(accounts)
export function registerAccountsRoutes(_router: Router, _dependencies: object): void {}
