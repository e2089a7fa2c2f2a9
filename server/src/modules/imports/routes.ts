import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(records)
export function registerImportsRoutes(_router: Router, _dependencies: object): void {}
