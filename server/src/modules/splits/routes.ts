import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(sync)
export function registerSplitsRoutes(_router: Router, _dependencies: object): void {}
