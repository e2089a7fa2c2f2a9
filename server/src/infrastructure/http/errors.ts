import { ApiError } from '@rackmates/core/models/errors';
import { MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import type { FastifyBaseLogger } from 'fastify';

/** Maps any failure of a request or socket event to the API's error, and logs the unexpected ones. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode === 413) {
    return new ApiError('payload_too_large', `body must be at most ${MAX_JSON_BODY_BYTES} bytes`);
  }
  if (statusCode >= 400 && statusCode < 500) return new ApiError('invalid_input', message);
  logger.error({ err: error }, 'request failed');
  return new ApiError('internal_error', 'The server failed to handle the request');
}
