import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(chat)
export function registerCrewsRoutes(_router: Router, _dependencies: object): void {}
