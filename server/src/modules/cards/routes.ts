import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(cards)
export function registerCardsRoutes(_router: Router, _dependencies: object): void {}
