import type { ErrorDetails } from '@rackmates/core/models/errors';

/** The server gave no answer of its own: no connection, a timeout, or a proxy's response. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  /** Both are set only for a proxy's response. */
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(message: string, options: ErrorOptions & ErrorDetails = {}) {
    super(message, options);
    this.status = options.status;
    this.retryAfterMs = options.retryAfterMs;
  }
}
