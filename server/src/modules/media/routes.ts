import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(cards)
export function registerMediaRoutes(_router: Router, _dependencies: object): void {}
