/** The server gave no answer of its own: no connection, a timeout, or a proxy's response. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
