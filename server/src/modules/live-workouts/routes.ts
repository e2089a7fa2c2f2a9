import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(workout)
export function registerLiveWorkoutsRoutes(_router: Router, _dependencies: object): void {}
