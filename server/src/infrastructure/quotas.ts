import { ApiError } from '@rackmates/core/models/errors';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

/** Counts one use by `key`, and rejects with `rate_limited` past the limit. */
export type ConsumeQuota = (key: string) => Promise<void>;

/** `description` names what is counted in the error message, as in "messages per user". */
export function createQuota(limiter: RateLimiterAbstract, description: string): ConsumeQuota {
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'rate_limited',
        `At most ${limiter.points} ${description} are allowed in ${limiter.duration} s`,
        { retryAfterMs: rejection.msBeforeNext },
      );
    }
  };
}

/** Each node counts on its own, which keeps the database off the path of every request. */
export function createMinuteQuota(maxCount: number, description: string): ConsumeQuota {
  return createQuota(new RateLimiterMemory({ points: maxCount, duration: 60 }), description);
}
