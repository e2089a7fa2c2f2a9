import { ApiError } from '@rackmates/core/models/errors';

/** An unknown `id` and an inaccessible one get the same error, which hides whether it exists. */
export function createNotFoundError(fieldName: string, id: string): ApiError {
  return new ApiError('not_found', `${fieldName} ${id} does not exist or is not accessible`);
}

/** A rejection handler that turns `not_found` into `null` and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_found') return null;
  throw error;
}
