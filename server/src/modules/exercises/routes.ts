import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(sync)
export function registerExercisesRoutes(_router: Router, _dependencies: object): void {}
