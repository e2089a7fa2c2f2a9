import { NetworkError } from './networkError';

/** Yields the body as it arrives. Throws `NetworkError` when it fails or stalls for `idleTimeoutMs`. */
export async function* readResponseChunks(
  { body }: Response,
  idleTimeoutMs: number,
): AsyncGenerator<Uint8Array> {
  if (!body) return;
  const reader = body.getReader();

  function readChunk(): Promise<Uint8Array | undefined> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new NetworkError(`The response stalled for ${idleTimeoutMs} ms`)),
        idleTimeoutMs,
      );
      void reader
        .read()
        .then(
          ({ value }: { value?: Uint8Array }) => resolve(value),
          (cause: unknown) => reject(new NetworkError('The response was interrupted', { cause })),
        )
        .finally(() => clearTimeout(timer));
    });
  }

  try {
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) yield chunk;
  } finally {
    // Cancelling a failed stream rejects with the error that was already reported.
    reader.cancel().catch(() => undefined);
  }
}
