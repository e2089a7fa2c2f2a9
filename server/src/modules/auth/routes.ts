import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(accounts)
export function registerAuthRoutes(_router: Router, _dependencies: object): void {}
