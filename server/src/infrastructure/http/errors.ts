import { ApiError } from '@rackmates/core/models/errors';
import { MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import type { FastifyBaseLogger } from 'fastify';
import { createBusyError } from '../admission';
import { isDatabaseTimeout } from '../database/timeouts';

export function createSizeError(inputName: string, maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `${inputName} must be at most ${maxBytes} bytes`);
}

/** Maps any failure of a request or socket event to the API's error, and logs the unexpected ones. */
export function convertToApiError(
  error: unknown,
  logger: FastifyBaseLogger,
  maxBodyBytes = MAX_JSON_BODY_BYTES,
): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseTimeout(error)) {
    logger.warn({ err: error }, 'database timed out');
    return createBusyError('service_unavailable', 'The database did not answer in time');
  }
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode === 413) return createSizeError('body', maxBodyBytes);
  if (statusCode >= 400 && statusCode < 500) return new ApiError('invalid_input', message);
  logger.error({ err: error }, 'request failed');
  return new ApiError('internal_error', 'The server failed to handle the request');
}
