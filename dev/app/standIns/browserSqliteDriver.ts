import { createExpoSqliteDriver } from '@rackmates/mobile/src/adapters/expoSqliteDriver';
import type { SqliteDriver } from '@rackmates/mobile/src/services/device/sqliteDriver';
// Starts the download of the engine, which a phone has installed, before the tab can go offline.
import 'expo-sqlite';
import { createMemorySqliteDriver } from './memorySqliteDriver';

const fileDriver = createExpoSqliteDriver();
const memoryDriver = createMemorySqliteDriver(async () => {
  const { default: loadEngine } = await import('sql.js');
  const { default: wasmUrl } = await import('sql.js/dist/sql-wasm-browser.wasm');
  return loadEngine({ locateFile: () => wasmUrl });
});

/**
 * expo-sqlite's files belong to one tab, and a private window may have none. Any other tab keeps
 * its history in memory and downloads it after each reload.
 */
export const browserSqliteDriver: SqliteDriver = {
  openDatabase: (fileName) =>
    fileDriver.openDatabase(fileName).catch(() => memoryDriver.openDatabase(fileName)),
  async deleteDatabase(fileName) {
    await Promise.allSettled(
      [fileDriver, memoryDriver].map((driver) => driver.deleteDatabase(fileName)),
    );
  },
};
