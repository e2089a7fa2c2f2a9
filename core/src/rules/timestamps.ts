import { ApiError } from '../models/errors';
import { MAX_CLIENT_CLOCK_SKEW_HOURS } from '../models/limits';
import { HOUR_MS } from './calendar';

/** An edit always sorts after the version that it replaces, even after the clock moved back. */
export function getNextUpdatedAt(previousUpdatedAt: number, now: number): number {
  return Math.max(now, previousUpdatedAt + 1);
}

export function assertClientTimestamp(fieldName: string, timestamp: number, now: number): void {
  if (timestamp > now + MAX_CLIENT_CLOCK_SKEW_HOURS * HOUR_MS) {
    throw new ApiError(
      'timestamp_in_future',
      `${fieldName} must be at most ${MAX_CLIENT_CLOCK_SKEW_HOURS} h ahead of the server, received ${new Date(timestamp).toISOString()}`,
    );
  }
}
