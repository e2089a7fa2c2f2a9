import { SERVER_TIME_HEADER } from '@rackmates/core/models/api';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';

/** Adds the server's time to every response, and forbids caching unless the route allowed it. */
export function addDefaultHeaders(app: FastifyInstance, clock: Clock): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
}
