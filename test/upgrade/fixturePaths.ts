import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const FIXTURE_ROOT = fileURLToPath(new URL('../fixtures/releases', import.meta.url));
const EXPORT_ROOT = fileURLToPath(new URL('../fixtures/exports', import.meta.url));

/** Its fixture has no replica, body data, planned workouts, shared splits or crew programme. */
export const FIRST_VERSION = '1.0.0';

export function listFixtureVersions(): string[] {
  return readdirSync(FIXTURE_ROOT, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
}

export function getFixturePaths(version: string) {
  const directory = join(FIXTURE_ROOT, version);
  return {
    directory,
    databaseDump: join(directory, 'database.sql'),
    mediaDirectory: join(directory, 'media'),
    deviceState: join(directory, 'device.json'),
    deviceFileDirectory: join(directory, 'device-files'),
    replicaDirectory: join(directory, 'device-replica'),
    jsonExport: join(EXPORT_ROOT, `${version}.json`),
  };
}
