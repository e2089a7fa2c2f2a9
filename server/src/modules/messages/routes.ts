import type { Router } from '../../infrastructure/http/router';

// PLACEHOLDER(chat)
export function registerMessagesRoutes(_router: Router, _dependencies: object): void {}
