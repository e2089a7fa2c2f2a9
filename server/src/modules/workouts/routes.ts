import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(sync)
export function registerWorkoutsRoutes(_router: Router, _dependencies: object): void {}
