import { ApiError } from '@rackmates/core/models/errors';

export interface Session {
  sessionId: string;
  userId: string;
}

export interface AuthenticatedSession extends Session {
  /** Whether a connection that outlives its request must authenticate its token again. */
  isStale: () => boolean;
}

/** Rejects with `unauthorized` or `account_deleted` unless `token` belongs to a user's session. */
export type AuthenticateToken = (
  token: string,
  databaseEpoch?: unknown,
) => Promise<AuthenticatedSession>;

/** The app answers this error by erasing the account's data on the device. */
export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'The account of the session token was deleted');
}
