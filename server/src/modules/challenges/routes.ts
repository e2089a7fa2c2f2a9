import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(cards)
export function registerChallengesRoutes(_router: Router, _dependencies: object): void {}
