import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection, SqliteDriver } from '../services/device/sqliteDriver';

export function createExpoSqliteDriver(getDirectory?: () => string): SqliteDriver {
  async function openDatabase(fileName: string): Promise<SqliteConnection> {
    const database = await openDatabaseAsync(fileName, {}, getDirectory?.());
    return {
      executeStatement: (statement, parameters) => database.getAllAsync(statement, [...parameters]),
      closeConnection: () => database.closeAsync(),
    };
  }

  return {
    openDatabase,
    async deleteDatabase(fileName) {
      // The library rejects for a missing file, and opening creates it.
      await (await openDatabase(fileName)).closeConnection();
      await deleteDatabaseAsync(fileName, getDirectory?.());
    },
  };
}
