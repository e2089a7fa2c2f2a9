import { createEmitter, type Subscribe } from '../../utils/emitter';
import { createDatabaseFile, type DatabaseFileOptions } from './databaseFile';
import type { HistoryContext } from './historyWriter';

export type HistoryOperation<Result> = (context: HistoryContext) => Promise<Result>;

/** The user's whole finished history, in SQLite. It can be deleted and downloaded again. */
export interface HistoryReplica {
  /** The read sees every local change that was reported before it started. */
  runRead: <Result>(read: HistoryOperation<Result>) => Promise<Result>;
  /** `write` runs in a transaction, and resolves whether the user can see a difference. */
  runWrite: (write: HistoryOperation<boolean>) => Promise<void>;
  /**
   * Registers an idempotent write that copies state from elsewhere on the device, and returns the
   * function that reports a change of that state. The write precedes the next operation.
   */
  addLocalSource: (write: HistoryOperation<unknown>) => () => void;
  /** Emits when a read may give another result. */
  onChange: Subscribe<void>;
  /** Emits after a damaged database was replaced by an empty one. */
  onEmptied: Subscribe<void>;
  closeReplica: () => Promise<void>;
  eraseReplica: () => Promise<void>;
}

export function createHistoryReplica(options: DatabaseFileOptions): HistoryReplica {
  const { getExercise } = options;
  const changes = createEmitter();
  const resets = createEmitter();
  const sources: { write: HistoryOperation<unknown>; version: number; storedVersion: number }[] =
    [];
  const file = createDatabaseFile(options, () => {
    for (const source of sources) source.version += 1;
    resets.emit();
    changes.emit();
  });

  function runTransaction<Result>(
    context: HistoryContext,
    write: HistoryOperation<Result>,
  ): Promise<Result> {
    return context.database.transaction().execute((database) => write({ ...context, database }));
  }

  const runRead: HistoryReplica['runRead'] = (read) =>
    file.runOperation(async (database) => {
      const context = { database, getExercise };
      for (const source of sources) {
        const { write, version, storedVersion } = source;
        if (version !== storedVersion) await runTransaction(context, write);
        source.storedVersion = version;
      }
      return read(context);
    });

  return {
    runRead,
    async runWrite(write) {
      if (await runRead((context) => runTransaction(context, write))) changes.emit();
    },
    addLocalSource(write) {
      const source = { write, version: 1, storedVersion: 0 };
      sources.push(source);
      return () => {
        source.version += 1;
        changes.emit();
      };
    },
    onChange: changes.subscribe,
    onEmptied: resets.subscribe,
    closeReplica: file.closeFile,
    eraseReplica: file.deleteFile,
  };
}
