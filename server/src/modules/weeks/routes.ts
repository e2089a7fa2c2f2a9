import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(weekly)
export function registerWeeksRoutes(_router: Router, _dependencies: object): void {}
