import type { Duplex } from 'node:stream';
import { createConnectionDatabase, reserveConnection, type Database } from './database';
import type { RunStatement } from './preparedStatements';

/**
 * Saves the round trip of one statement whose result is not needed. Later statements run after it,
 * and its failure rolls the transaction back.
 */
export type DeferWrite = (write: Promise<unknown>) => void;

/** Makes the statements that start together one system call. */
function batchStreamWrites(stream: Duplex): void {
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** Resolves once the statements that have been started are sent, which Kysely does in later microtasks. */
export function waitUntilSent(): Promise<void> {
  return new Promise((resolve) => process.nextTick(resolve));
}

/**
 * Runs `work` on one connection, in a transaction if there is a `beginStatement`. Kysely's own
 * transaction waits for each result; this one sends each statement at once. Statements that start
 * together, as in `Promise.all`, run in that order and cost one round trip.
 */
export async function runPipeline<Result>(
  database: Database,
  beginStatement: string | null,
  work: (connection: Database, deferWrite: DeferWrite) => Promise<Result>,
): Promise<Result> {
  const { client, runStatement, release } = await reserveConnection(database);
  // Once set, it stops the branches of `work` that are still running, which would outlive a rollback.
  let closingError: Error | undefined;
  let hasEnded = false;
  let isConnectionBroken = false;
  const deferredWrites: Promise<unknown>[] = [];

  const deferWrite: DeferWrite = (write) =>
    void deferredWrites.push(write.catch((error: unknown) => (closingError ??= error as Error)));

  const sendStatement: RunStatement = async (text, values) => {
    if (closingError) throw closingError;
    if (hasEnded) throw new Error('The connection was used after its work had ended');
    batchStreamWrites(client.connection.stream);
    try {
      return await runStatement(text, values);
    } catch (error) {
      // The statements that follow a failure in a transaction report only that it is aborted.
      throw (closingError ??= error as Error);
    }
  };

  try {
    const [, result] = await Promise.all([
      beginStatement && sendStatement(beginStatement, []),
      createConnectionDatabase(sendStatement).then((connection) => work(connection, deferWrite)),
    ]);
    if (deferredWrites.length > 0) await waitUntilSent();
    if (closingError) throw closingError;
    hasEnded = true;
    const [commit] = await Promise.all([
      beginStatement === null ? null : client.query('COMMIT'),
      Promise.all(deferredWrites),
    ]);
    if (commit && commit.command !== 'COMMIT') {
      throw closingError ?? new Error('COMMIT rolled back, because a statement failed');
    }
    return result;
  } catch (error) {
    closingError ??= error as Error;
    if (beginStatement) await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    release(isConnectionBroken);
  }
}

/** As `Promise.all`, for an object. */
export async function awaitProperties<Values extends object>(promises: {
  [Key in keyof Values]: Promise<Values[Key]>;
}): Promise<Values> {
  const values = await Promise.all(Object.values<unknown>(promises));
  const entries = Object.keys(promises).map((key, index) => [key, values[index]]);
  return Object.fromEntries(entries) as Values;
}

/** As `Promise.all`, but rejects with the error of the first in the list, which can cause the later ones. */
export async function awaitInOrder<const Promises extends readonly unknown[]>(
  promises: Promises,
): Promise<{ [Index in keyof Promises]: Awaited<Promises[Index]> }> {
  void Promise.allSettled(promises);
  for (const promise of promises) await promise;
  return Promise.all(promises);
}
