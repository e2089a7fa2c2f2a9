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
