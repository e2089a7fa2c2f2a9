import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(accounts)
export function registerAbuseReportsRoutes(_router: Router, _dependencies: object): void {}
