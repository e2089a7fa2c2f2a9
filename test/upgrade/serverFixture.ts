import { execFileSync } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { generateJsonExport } from '@rackmates/mobile/src/services/jsonExport';
import { migrateDatabase } from '@rackmates/server/infrastructure/database/migrate';
import type { TestServer } from '../support/testServer';
import { connectTestUser, type TestUser } from '../support/testUser';
import { loadDeviceState } from './deviceFixture';
import { getFixturePaths } from './fixturePaths';

const DUMP_OPTIONS = ['--no-owner', '--no-privileges', '--column-inserts', '--rows-per-insert=100'];
/** Comments, psql commands, and session settings, which differ between PostgreSQL versions. */
const OMITTED_DUMP_LINE = /^(|--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*)\n/gm;

export async function saveServerFixture({ services }: TestServer, version: string): Promise<void> {
  const { databaseDump, mediaDirectory } = getFixturePaths(version);
  const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, services.config.databaseUrl]).toString();
  await writeFile(databaseDump, dump.replace(OMITTED_DUMP_LINE, ''));
  await cp(services.config.mediaDirectory, mediaDirectory, { recursive: true });
}

export async function saveExportFixture(
  user: TestUser,
  version: string,
  now: number,
): Promise<void> {
  await writeFile(
    getFixturePaths(version).jsonExport,
    generateJsonExport({ apiClient: user, now, unsyncedWorkouts: [], deletedWorkoutIds: [] }),
  );
}

/**
 * Replaces the schema, rows, media and time of an unused server, and runs the current migrations.
 * Returns the user of the fixture's device, with that device's session.
 */
export async function restoreServerFixture(
  { clock, services, url }: TestServer,
  version: string,
): Promise<TestUser> {
  const { databaseDump, mediaDirectory } = getFixturePaths(version);
  await services.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await services.pool.query(await readFile(databaseDump, 'utf8'));
  await cp(mediaDirectory, services.config.mediaDirectory, { recursive: true });
  await migrateDatabase(services.database);

  const { capturedAt, token } = await loadDeviceState(version);
  clock.setTime(capturedAt);
  const { userId } = await services.auth.authenticateToken(token);
  return connectTestUser(url, await services.users.getUser(services.database, userId), token);
}
