import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(weekly)
export function registerDropsRoutes(_router: Router, _dependencies: object): void {}
