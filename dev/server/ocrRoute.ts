import type { FastifyInstance } from 'fastify';

// PLACEHOLDER(plans): import tesseract.js lazily, since every server test loads this module.
export function registerOcrRoute(_http: FastifyInstance): void {}
