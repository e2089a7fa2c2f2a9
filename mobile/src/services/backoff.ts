import { ApiError } from '@rackmates/core/models/errors';
import { NetworkError } from './networkError';

const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;
const MAX_BUSY_RETRY_COUNT = 5;
/** A longer wait would leave the user watching a spinner, so the request fails instead. */
const MAX_BUSY_DELAY_MS = 10_000;

/** Exponential backoff with jitter, after `failureCount` consecutive failures. */
export function computeRetryDelayMs(
  failureCount: number,
  random: () => number = Math.random,
): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + random())) / 2;
}

function findRetryAfterMs(error: unknown): number | undefined {
  return error instanceof ApiError || error instanceof NetworkError
    ? error.retryAfterMs
    : undefined;
}

/** Adds up to half of `retryAfterMs`, so that refused clients do not return together. */
export function addRetryJitter(retryAfterMs = 0): number {
  return retryAfterMs * (1 + Math.random() / 2);
}

/** Returns 0 for an error without `Retry-After`. */
export function computeServerDelayMs(error: unknown): number {
  return addRetryJitter(findRetryAfterMs(error));
}

/** Whether a request that the user waits for is repeated, after `retryCount` earlier repeats. */
export function shouldRetryBusyRequest(retryCount: number, error: unknown): boolean {
  const retryAfterMs = findRetryAfterMs(error) ?? Infinity;
  return retryCount < MAX_BUSY_RETRY_COUNT && retryAfterMs <= MAX_BUSY_DELAY_MS;
}

/** Repeats an idempotent request after each short `Retry-After`. */
export async function retryWhileBusy<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!shouldRetryBusyRequest(retryCount, error)) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, computeServerDelayMs(error)));
    }
  }
}
