import type { RouteDefinition, RouteInput, RouteResponse } from '@rackmates/core/models/api';
import { errorBodySchema } from '@rackmates/core/models/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ConsumeQuota } from '../quotas';
import type { AuthenticateToken, Session } from './session';

type RouteContext<Route extends RouteDefinition> = RouteInput<Route> &
  (Route extends { isPublic: true } ? unknown : Session) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

export interface Router {
  /** A handler that returns a `Buffer` sets the content type itself. */
  addRoute: <Route extends RouteDefinition>(
    route: Route,
    handleRequest: (context: RouteContext<Route>) => Promise<RouteResponse<Route> | Buffer>,
  ) => void;
  /** Every route added so far. */
  routes: readonly RouteDefinition[];
}

export function createRouter(
  app: FastifyInstance,
  authenticateToken: AuthenticateToken,
  consumeRequestQuota: ConsumeQuota,
): Router {
  const routes: RouteDefinition[] = [];
  app.decorateRequest('session', null);

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const session = await authenticateToken(token);
    await consumeRequestQuota(session.userId);
    request.setDecorator('session', session);
  }

  const consumeAnonymousQuota = (request: FastifyRequest): Promise<void> =>
    consumeRequestQuota(request.ip);

  return {
    routes,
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
        // Runs before the body is read, so that a refused request costs no parsing.
        onRequest: route.isPublic ? consumeAnonymousQuota : authenticateRequest,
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
