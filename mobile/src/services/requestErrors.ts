import { ApiError } from '@rackmates/core/models/errors';
import { NetworkError } from './networkError';

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** Whether the server may have applied the request although it failed, as when the response was lost. */
export function isOutcomeUnknown(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500;
}

/** A rejection handler that turns `not_found` into `null` and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (isNotFoundError(error)) return null;
  throw error;
}

/** Logs any error other than a failed request, which the user's message already covers. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof NetworkError)) console.error(error);
}
