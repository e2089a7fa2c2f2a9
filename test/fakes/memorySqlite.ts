import type { SqliteDriver } from '@rackmates/mobile/src/services/device/sqliteDriver';
import loadEngine, { type Database } from 'sql.js';
import { createMemorySqliteDriver } from '../../dev/app/standIns/memorySqliteDriver';

export interface MemorySqlite extends SqliteDriver {
  databasesByFileName: Map<string, Database>;
}

export function createMemorySqlite(): MemorySqlite {
  const databasesByFileName = new Map<string, Database>();
  return { ...createMemorySqliteDriver(loadEngine, databasesByFileName), databasesByFileName };
}
