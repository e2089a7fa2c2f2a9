import {
  DATABASE_EPOCH_HEADER,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@rackmates/core/models/api';
import { errorBodySchema } from '@rackmates/core/models/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Readable } from 'node:stream';
import type { Admission } from '../admission';
import type { ConsumeQuota } from '../quotas';
import { createAdmissionHooks } from './admissionHooks';
import { getPublicRequestKeys, MAX_PUBLIC_BODY_BYTES } from './publicRequests';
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
  authenticateBySocket = authenticateToken,
): Router {
  const routes: RouteDefinition[] = [];
  app.decorateRequest('session', null);

  function createUserOptions(route: RouteDefinition): RouteShorthandOptions {
    const { method, workload } = route;
    const authenticateRequest = route.acceptsSocketSession
      ? authenticateBySocket
      : authenticateToken;
    const { admitRequest, ...hooks } = createAdmissionHooks(async (request) => {
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      const session = await runWithPermit('authentication', token, () =>
        authenticateRequest(token, request.headers[DATABASE_EPOCH_HEADER]),
      );
      await consumeRequestQuota(session.userId);
      request.setDecorator('session', session);
      return acquirePermit(workload ?? (method === 'GET' ? 'read' : 'write'), session.userId);
    });
    return { onRequest: admitRequest, ...hooks };
  }

  const publicHooks = createAdmissionHooks(async (request) => {
    const { quotaKey, admissionKey } = getPublicRequestKeys(request);
    await consumeRequestQuota(quotaKey);
    return acquirePermit('anonymous', admissionKey);
  });
  const publicOptions: RouteShorthandOptions = {
    bodyLimit: MAX_PUBLIC_BODY_BYTES,
    preHandler: [publicHooks.admitRequest, publicHooks.preHandler],
    onSend: publicHooks.onSend,
  };

  return {
    routes,
    addPublicScope(registerRoutes) {
      void app.register((scope, _, done) => {
        scope.addHook('onRoute', (options) => void Object.assign(options, publicOptions));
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
        ...(route.isPublic ? publicOptions : createUserOptions(route)),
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
