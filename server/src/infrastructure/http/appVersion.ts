import { accountRoutes } from '@rackmates/core/models/accounts';
import { APP_VERSION_HEADER } from '@rackmates/core/models/api';
import { authRoutes } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { compare, validate } from 'compare-versions';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Server } from 'socket.io';

/** A user whose phone cannot install the update can still leave. */
const EXEMPT_ROUTES = [authRoutes.signOut, accountRoutes.deleteAccount];

function isExempt({ method, routeOptions }: FastifyRequest): boolean {
  return EXEMPT_ROUTES.some((route) => route.method === method && route.path === routeOptions.url);
}

/** Refuses requests and sockets that state a version below `minVersion`. Others are served. */
export function requireAppVersion(app: FastifyInstance, io: Server, minVersion: string): void {
  const isOutdated = (version: unknown): boolean =>
    typeof version === 'string' && validate(version) && compare(version, minVersion, '<');

  app.addHook('onRequest', (request, _reply, done) => {
    const version = request.headers[APP_VERSION_HEADER];
    if (!isOutdated(version) || isExempt(request)) return done();
    const message = `${APP_VERSION_HEADER} must be at least ${minVersion}, received ${String(version)}`;
    done(new ApiError('upgrade_required', message));
  });
  io.use(({ handshake }, next) =>
    next(isOutdated(handshake.auth.appVersion) ? new Error('upgrade_required') : undefined),
  );
}
