import { mkdir } from 'node:fs/promises';
import type { Pool } from 'pg';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { createDatabase, createPool, type Database } from './database/database';
import { createTransactionRunner, type RunTransaction } from './database/transaction';
import { createLogger, type Logger } from './logger';
import { createSmtpMailer, type Mailer } from './mailer';
import { createDirectoryMediaStorage, type MediaStorage } from './mediaStorage';
import { createObjectMediaStorage } from './objectMediaStorage';
import { systemRandom, type RandomSource } from './random';
import { createRealtime, type Realtime } from './realtime/realtime';

/** What an entry point passes to `buildApp`. A service picks the members that it uses. */
export interface Infrastructure {
  config: Config;
  logger: Logger;
  clock: Clock;
  random: RandomSource;
  /** The connections behind `database`, for libraries and prepared statements that need pg itself. */
  pool: Pool;
  database: Database;
  runTransaction: RunTransaction;
  realtime: Realtime;
  mailer: Mailer;
  mediaStorage: MediaStorage;
}

async function openMediaStorage({ mediaDirectory, objectStore }: Config): Promise<MediaStorage> {
  if (objectStore) return createObjectMediaStorage(objectStore);
  await mkdir(mediaDirectory, { recursive: true });
  return createDirectoryMediaStorage(mediaDirectory);
}

export async function createInfrastructure(
  config: Config,
  logger: Logger = createLogger(config.logLevel),
): Promise<Infrastructure> {
  const mediaStorage = await openMediaStorage(config);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger, config);
  const database = createDatabase(pool);
  const realtime = createRealtime(logger);
  return {
    config,
    logger,
    clock: systemClock,
    random: systemRandom,
    pool,
    database,
    runTransaction: createTransactionRunner(database, realtime.emitEvent, logger),
    realtime,
    mailer: createSmtpMailer(config),
    mediaStorage,
  };
}
