import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(records)
export function registerPersonalRecordsRoutes(_router: Router, _dependencies: object): void {}
