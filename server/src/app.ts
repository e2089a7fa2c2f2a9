import type { FastifyInstance } from 'fastify';
import { createAdmission } from './infrastructure/admission';
import { addEpochCheck } from './infrastructure/databaseEpoch';
import { requireAppVersion } from './infrastructure/http/appVersion';
import { addDefaultHeaders } from './infrastructure/http/defaultHeaders';
import { registerHealthRoutes } from './infrastructure/http/healthRoutes';
import { createHttpServer } from './infrastructure/http/httpServer';
import { createRouter, type Router } from './infrastructure/http/router';
import type { Infrastructure } from './infrastructure/infrastructure';
import { createMinuteQuota } from './infrastructure/quotas';
import { registerPageRoutes } from './modules/accounts/pageRoutes';
import { registerApiRoutes } from './routes';
import { createServices, type Services } from './services';

export interface App {
  /** Closing it also closes the sockets and the database pool. */
  http: FastifyInstance;
  router: Router;
  services: Services;
}

export async function buildApp(infrastructure: Infrastructure): Promise<App> {
  const { clock, config, logger, pool, realtime } = infrastructure;
  const services = createServices(infrastructure);
  const authenticateToken = addEpochCheck(services.auth.authenticateToken, infrastructure);
  const authenticateBySocket = addEpochCheck(
    async (token) => realtime.findSocketSession(token) ?? services.auth.authenticateToken(token),
    infrastructure,
  );
  const consumeRequestQuota = createMinuteQuota(config.maxRequestsPerMinute, 'requests');
  const admission = createAdmission(config.admissionTimeoutMs);

  const http = await createHttpServer(config, logger);
  const router = createRouter(
    http,
    authenticateToken,
    consumeRequestQuota,
    admission,
    authenticateBySocket,
  );
  addDefaultHeaders(http, clock);
  if (config.minAppVersion) requireAppVersion(http, realtime.io, config.minAppVersion);
  registerHealthRoutes(http, infrastructure);
  router.addPublicScope((scope) => registerPageRoutes(scope, services));
  registerApiRoutes(router, services);
  realtime.attachServer(http.server, authenticateToken, consumeRequestQuota, admission);

  // Fastify waits for open connections, so the sockets close first.
  http.addHook('preClose', (done) => {
    realtime.closeConnections();
    done();
  });
  http.addHook('onClose', () => pool.end());
  return { http, router, services };
}
