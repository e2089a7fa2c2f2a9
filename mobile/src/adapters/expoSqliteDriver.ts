import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection, SqliteDriver } from '../services/device/sqliteDriver';
import { createCachingConnection } from './statementCache';

export function createExpoSqliteDriver(getDirectory?: () => string): SqliteDriver {
  async function openDatabase(fileName: string): Promise<SqliteConnection> {
    return createCachingConnection(await openDatabaseAsync(fileName, {}, getDirectory?.()));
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
