import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Logs hold route patterns and error stacks, and no URL, header, address, body or row value. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    // A PostgreSQL error's `detail` quotes the failing row.
    err: ({ name, code, stack }: Error & { code?: string }) => ({ name, code, stack }),
  };
  return pino({ level, serializers }, destination);
}
