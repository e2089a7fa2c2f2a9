import type { Readable } from 'node:stream';
import {
  DATABASE_EPOCH_HEADER,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@rackmates/core/models/api';
import { errorBodySchema } from '@rackmates/core/models/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Admission } from '../admission';
import type { ConsumeQuota } from '../quotas';
import { createAdmissionHooks, type AdmissionHooks } from './admissionHooks';
import type { AuthenticateToken, Session } from './session';

type RouteContext<Route extends RouteDefinition> = RouteInput<Route> &
  (Route extends { isPublic: true } ? unknown : Session) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

export interface Router {
  /** A handler that returns a `Buffer` or a stream sets the content type itself. */
  addRoute: <Route extends RouteDefinition>(
    route: Route,
    handleRequest: (
      context: RouteContext<Route>,
    ) => Promise<RouteResponse<Route> | Buffer | Readable>,
  ) => void;
  /** Applies the limits of public routes to the routes that `registerRoutes` adds outside the API. */
  addPublicScope: (registerRoutes: (scope: FastifyInstance) => void) => void;
  /** Every route added so far. */
  routes: readonly RouteDefinition[];
}

export function createRouter(
  app: FastifyInstance,
  authenticateToken: AuthenticateToken,
  consumeRequestQuota: ConsumeQuota,
  { acquirePermit, runWithPermit }: Admission,
): Router {
  const routes: RouteDefinition[] = [];
  app.decorateRequest('session', null);

  function createUserHooks({ method, workload }: RouteDefinition): AdmissionHooks {
    return createAdmissionHooks(async (request) => {
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      const session = await runWithPermit('authentication', token, () =>
        authenticateToken(token, request.headers[DATABASE_EPOCH_HEADER]),
      );
      await consumeRequestQuota(session.userId);
      request.setDecorator('session', session);
      return acquirePermit(workload ?? (method === 'GET' ? 'read' : 'write'), session.userId);
    });
  }

  const publicHooks = createAdmissionHooks(async ({ ip }) => {
    await consumeRequestQuota(ip);
    return acquirePermit('anonymous', ip);
  });

  return {
    routes,
    addPublicScope(registerRoutes) {
      void app.register((scope, _, done) => {
        scope.addHook('onRequest', publicHooks.onRequest);
        scope.addHook('preHandler', publicHooks.preHandler);
        scope.addHook('onSend', publicHooks.onSend);
        registerRoutes(scope);
        done();
      });
    },
    addRoute(route, handleRequest) {
      routes.push(route);
      app.route({
        method: route.method,
        url: route.path,
        schema: {
          summary: route.summary,
          tags: route.path.split('/').slice(2, 3),
          security: route.isPublic ? [] : [{ sessionToken: [] }],
          ...(route.params && { params: route.params }),
          ...(route.query && { querystring: route.query }),
          ...(route.body && { body: route.body }),
          response: { 200: route.response, default: errorBodySchema },
        },
        ...(route.isPublic ? publicHooks : createUserHooks(route)),
        handler(request, reply) {
          const { params, query, body } = request;
          const session = request.getDecorator<Session | null>('session');
          const context: unknown = { ...session, params, query, body, request, reply };
          return handleRequest(context as RouteContext<typeof route>);
        },
      });
    },
  };
}
