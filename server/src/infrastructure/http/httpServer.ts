import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { SERVER_TIME_HEADER } from '@rackmates/core/models/api';
import { ApiError, createErrorBody } from '@rackmates/core/models/errors';
import { MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { IncomingMessage } from 'node:http';
import { Writable } from 'node:stream';
import { z } from 'zod';
import { RETRY_AFTER_MS } from '../admission';
import type { Config } from '../config';
import { convertToApiError } from './errors';
import { createInputParser } from './validation';

const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_SEC = 7200;

/** Reads one chunk per turn of the event loop. Node would drain 2 MB per refused upload in each turn. */
function discardUnreadBody(request: IncomingMessage): void {
  if (request.complete || request.readableFlowing !== null) return;
  request.pipe(new Writable({ write: (_chunk, _encoding, done) => void setImmediate(done) }));
}

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error, request.log, request.routeOptions.bodyLimit);
  const { status, retryAfterMs } = apiError;
  if (status === 429 || status === 503) {
    reply.header('retry-after', Math.ceil((retryAfterMs ?? RETRY_AFTER_MS) / 1000));
  }
  discardUnreadBody(request.raw);
  void reply.status(status).type('application/json').send(createErrorBody(apiError));
}

function setZodCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'input' }) => {
    const parseInput = createInputParser(schema, httpPart);
    return (input) => ({ value: parseInput(input) });
  });
  // Parsing a response drops the fields that its schema does not declare, so that none can leak.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (response) => JSON.stringify(compiledSchema.parse(response));
  });
}

/** Many clients send a JSON content type with every request. A route that needs a body still refuses. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

/** Creates a Fastify instance with validation, error handling and OpenAPI, and no API route. */
export async function createHttpServer(
  { corsOrigins, trustedProxies }: Pick<Config, 'corsOrigins' | 'trustedProxies'>,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });
  setZodCompilers(app);
  acceptEmptyJsonBody(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
  await app.register(multipart, { limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 0 } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rackmates API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
