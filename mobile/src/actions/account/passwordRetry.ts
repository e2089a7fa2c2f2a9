import { ApiError } from '@rackmates/core/models/errors';

/** Earlier submissions of a form whose responses were lost. */
export type UnconfirmedPasswords = readonly { password: string }[];

function isCredentialRefusal(error: unknown): boolean {
  return error instanceof ApiError && ['wrong_credentials', 'expired_code'].includes(error.code);
}

/**
 * An unconfirmed submission may have saved its password and consumed its credential. If `request`
 * is refused for its credential, `sendWithPassword` is tried with each such password in its place.
 */
export async function retryWithPasswords<Result>(
  request: Promise<Result>,
  unconfirmedPasswords: UnconfirmedPasswords,
  sendWithPassword: (currentPassword: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (refusal) {
    if (!isCredentialRefusal(refusal)) throw refusal;
    for (const currentPassword of new Set(unconfirmedPasswords.map(({ password }) => password))) {
      try {
        return await sendWithPassword(currentPassword);
      } catch (error) {
        if (!isCredentialRefusal(error)) throw error;
      }
    }
    throw refusal;
  }
}
