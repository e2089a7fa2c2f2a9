import { ApiError } from '@rackmates/core/models/errors';

/** A rejection handler that turns `not_found` into `null` and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_found') return null;
  throw error;
}
