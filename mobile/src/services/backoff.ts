const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, after `failureCount` consecutive failures. */
export function computeRetryDelayMs(
  failureCount: number,
  random: () => number = Math.random,
): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + random())) / 2;
}
