import pg from 'pg';
import type { Logger } from '../logger';
import type { EmitEvent } from '../realtime/realtime';
import type { Database } from './database';
import { runPipeline, type DeferWrite } from './pipeline';
import { isOutdatedStatement } from './preparedStatements';

const DEADLOCK_DETECTED = '40P01';
const MAX_DEADLOCK_COUNT = 3;

type CommitCallback = () => void | Promise<void>;

export interface Transaction {
  /** Use this for every query of the transaction; a second pool connection can exhaust the pool. */
  database: Database;
  deferWrite: DeferWrite;
  /** Emits after commit, and not at all after a rollback. */
  emitEvent: EmitEvent;
  /** The callback's failure is logged and does not fail the request. */
  runAfterCommit: (callback: CommitCallback) => void;
}

/** `work` runs again after a deadlock, so it must have no effect outside `transaction`. */
export type RunTransaction = <Result>(
  work: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

async function retryTransaction<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  let deadlockCount = 0;
  for (;;) {
    try {
      return await runAttempt();
    } catch (error) {
      // Each outdated statement fails once, so these retries are bounded too.
      if (isOutdatedStatement(error)) continue;
      if (!(error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED)) throw error;
      deadlockCount += 1;
      if (deadlockCount === MAX_DEADLOCK_COUNT) throw error;
    }
  }
}

export function createTransactionRunner(
  database: Database,
  emitEvent: EmitEvent,
  logger: Logger,
): RunTransaction {
  async function runCommitCallbacks(callbacks: CommitCallback[]): Promise<void> {
    // All callbacks start synchronously, so that the events of two transactions never interleave.
    const results = await Promise.allSettled(callbacks.map(async (callback) => callback()));
    for (const result of results) {
      if (result.status === 'rejected') {
        logger.error({ err: result.reason }, 'commit callback failed');
      }
    }
  }

  return (work) =>
    retryTransaction(async () => {
      const callbacks: CommitCallback[] = [];
      const result = await runPipeline(database, 'BEGIN', (connection, deferWrite) =>
        work({
          database: connection,
          deferWrite,
          emitEvent: (...event) => callbacks.push(() => emitEvent(...event)),
          runAfterCommit: (callback) => callbacks.push(callback),
        }),
      );
      await runCommitCallbacks(callbacks);
      return result;
    });
}

/** Runs `read` in a read-only transaction whose queries all see one snapshot. */
export function runInSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return retryTransaction(() =>
    runPipeline(database, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', read),
  );
}

/** Runs `read` on one connection, without a transaction, so that it can start several queries at once. */
export function runOnConnection<Result>(
  database: Database,
  read: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return retryTransaction(() => runPipeline(database, null, read));
}
