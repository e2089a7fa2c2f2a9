import type { RunTransaction, Transaction } from './transaction';

/**
 * Repeats `runBatch` until it returns a row count of 0. Each call has its own transaction, so locks
 * and the connection are free between batches.
 */
export async function runInBatches(
  runTransaction: RunTransaction,
  runBatch: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do rowCount = await runTransaction(runBatch);
  while (rowCount > 0);
}

/** The most workouts to load at once, since each can hold a megabyte. */
export const WORKOUT_DOCUMENT_BATCH_SIZE = 20;

/** Calls `mapBatch` for one batch of `items` at a time, and concatenates the results. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (const batch of splitIntoBatches(items, batchSize)) results.push(await mapBatch(batch));
  return results.flat();
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
