import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createDatabaseIfMissing } from '../../dev/server/databases';
import { startDevServer, type DevServerOptions } from '../../dev/server/devServer';
import { TEST_START_TIME } from '../factories/time';
import { createTestDatabase } from './templateDatabase';
import { createTestUser } from './testUser';

const runCommand = promisify(execFile);

/** A server that is backed up and restored at one address, as docs/operations.md describes. */
export async function startRestorableServer(overrides: Partial<DevServerOptions> = {}) {
  const database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'rackmates-restore-'));
  const [mediaDirectory, backupDirectory, dumpPath] = ['media', 'backup-media', 'backup.dump'].map(
    (name) => join(directory, name),
  );
  const options = { ...overrides, databaseUrl: database.url, mediaDirectory };
  let server = await startDevServer(options);
  const { url, clock } = server;
  clock.setTime(TEST_START_TIME);
  return {
    url,
    clock,
    getServices: () => server.services,
    createUser: () => createTestUser(url, server.services),
    async createBackup() {
      await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, database.url]);
      await cp(mediaDirectory, backupDirectory, { recursive: true });
    },
    async restoreBackup() {
      await server.close();
      await database.dropDatabase();
      await createDatabaseIfMissing(database.name);
      await runCommand('pg_restore', [
        '--no-owner',
        '--single-transaction',
        '--dbname',
        database.url,
        dumpPath,
      ]);
      await rm(mediaDirectory, { recursive: true });
      await cp(backupDirectory, mediaDirectory, { recursive: true });
      server = await startDevServer({
        ...options,
        clock,
        config: { port: Number(new URL(url).port) },
      });
    },
    async close() {
      await server.close();
      await database.dropDatabase();
      await rm(directory, { recursive: true });
    },
  };
}
