import type { SqliteDriver, SqliteValue } from '@rackmates/mobile/src/services/device/sqliteDriver';
import type { Database, SqlJsStatic } from 'sql.js';

function listRows(database: Database, text: string, parameters: readonly SqliteValue[]): unknown[] {
  const statement = database.prepare(text, [...parameters]);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLite in memory. A database outlives its connections, but not the driver. */
export function createMemorySqliteDriver(
  loadEngine: () => Promise<SqlJsStatic>,
  databasesByFileName = new Map<string, Database>(),
): SqliteDriver {
  return {
    async openDatabase(fileName) {
      const database = databasesByFileName.get(fileName) ?? new (await loadEngine()).Database();
      databasesByFileName.set(fileName, database);
      return {
        executeStatement: (...input) => Promise.resolve().then(() => listRows(database, ...input)),
        closeConnection: () => Promise.resolve(),
      };
    },
    deleteDatabase(fileName) {
      databasesByFileName.get(fileName)?.close();
      databasesByFileName.delete(fileName);
      return Promise.resolve();
    },
  };
}
