import { ApiError } from '@rackmates/core/models/errors';

/** The answer for an id that does not exist and for one that belongs to another user. */
export function createNotFoundError(fieldName: string, id: string): ApiError {
  return new ApiError('not_found', `${fieldName} ${id} is not one of the user's`);
}
