import type { FastifyInstance } from 'fastify';

// PLACEHOLDER(accounts): terms, privacy and account deletion pages.
export function registerPageRoutes(_app: FastifyInstance, _dependencies: object): void {}
