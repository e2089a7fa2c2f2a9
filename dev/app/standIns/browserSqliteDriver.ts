import { createExpoSqliteDriver } from '@rackmates/mobile/src/adapters/expoSqliteDriver';
import type {
  SqliteConnection,
  SqliteDriver,
} from '@rackmates/mobile/src/services/device/sqliteDriver';
// Starts the download of the engine, which a phone has installed, before the tab can go offline.
import 'expo-sqlite';
import { createMemorySqliteDriver } from './memorySqliteDriver';

const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAY_MS = 250;
const MARKER_FILE_NAME = 'sqlite-initialized';

const fileDriver = createExpoSqliteDriver();
const memoryDriver = createMemorySqliteDriver(async () => {
  const { default: loadEngine } = await import('sql.js');
  const { default: wasmUrl } = await import('sql.js/dist/sql-wasm-browser.wasm');
  return loadEngine({ locateFile: () => wasmUrl });
});

/** After a reload, the previous page's worker can hold the files a little longer. */
async function openWithRetry(fileName: string, attemptCount = 1): Promise<SqliteConnection> {
  try {
    return await fileDriver.openDatabase(fileName);
  } catch (error) {
    if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return openWithRetry(fileName, attemptCount + 1);
  }
}

/**
 * expo-sqlite allocates its files once, and can never write if a reload interrupted that. Its files
 * are therefore discarded unless an earlier open left the marker.
 */
async function openFileDatabase(fileName: string): Promise<SqliteConnection> {
  const root = await navigator.storage.getDirectory();
  const entryNames = await Array.fromAsync(root.keys());
  if (!entryNames.includes(MARKER_FILE_NAME)) {
    await Promise.all(entryNames.map((name) => root.removeEntry(name, { recursive: true })));
  }
  const connection = await openWithRetry(fileName);
  await root.getFileHandle(MARKER_FILE_NAME, { create: true });
  return connection;
}

/**
 * expo-sqlite's files belong to one tab, and a private window may have none. Any other tab keeps
 * its history in memory and downloads it after each reload.
 */
export const browserSqliteDriver: SqliteDriver = {
  openDatabase: (fileName) =>
    openFileDatabase(fileName).catch(() => memoryDriver.openDatabase(fileName)),
  async deleteDatabase(fileName) {
    await Promise.allSettled(
      [fileDriver, memoryDriver].map((driver) => driver.deleteDatabase(fileName)),
    );
  },
};
