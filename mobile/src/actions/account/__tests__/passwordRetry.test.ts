import { ApiError, type ErrorCode } from '@rackmates/core/models/errors';
import { retryWithPasswords } from '../passwordRetry';

test.each<[ErrorCode, string, string]>([
  ['expired_code', 'second', 'saved'],
  ['wrong_credentials', 'first', 'saved'],
  ['expired_code', 'forgotten', 'expired_code'],
  ['wrong_code', 'first', 'wrong_code'],
])(
  '%s with the stored password "%s" gives %s',
  async (errorCode, storedPassword, expectedOutcome) => {
    const result = retryWithPasswords(
      Promise.reject(new ApiError(errorCode, 'The credential was refused')),
      [{ password: 'first' }, { password: 'second' }],
      (currentPassword) =>
        currentPassword === storedPassword
          ? Promise.resolve('saved')
          : Promise.reject(new ApiError('wrong_credentials', 'currentPassword is wrong')),
    );
    expect(await result.catch(({ code }) => code)).toBe(expectedOutcome);
  },
);
