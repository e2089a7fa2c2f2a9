import { ApiError } from '@rackmates/core/models/errors';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export function registerHealthRoutes(app: FastifyInstance, database: Database): void {
  const options = { logLevel: 'warn', schema: { hide: true } } as const;
  app.get('/health/live', options, () => ({ status: 'ok' }));
  app.get('/health/ready', options, async () => {
    await sql`SELECT 1`.execute(database).catch(() => {
      throw new ApiError('service_unavailable', 'The database is unreachable');
    });
    return { status: 'ok' };
  });
}
