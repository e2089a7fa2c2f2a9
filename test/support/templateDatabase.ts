import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  prepareDatabase,
} from '../../dev/server/databases';

export interface TestDatabase {
  name: string;
  url: string;
  dropDatabase: () => Promise<void>;
}

const generateDatabaseName = (): string => `rackmates_test_${randomBytes(6).toString('hex')}`;

/** The global set-up of a test run: migrates the template database, and returns its teardown. */
export default async function setUpTemplateDatabase(): Promise<() => Promise<void>> {
  const name = generateDatabaseName();
  process.env.TEST_TEMPLATE_DATABASE = name;
  await prepareDatabase(name);
  return () => dropDatabase(name);
}

/** Returns a migrated, empty database: a clone of the run's template when there is one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = generateDatabaseName();
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  await (templateName ? createDatabaseIfMissing(name, templateName) : prepareDatabase(name));
  return { name, url: getDatabaseUrl(name), dropDatabase: () => dropDatabase(name) };
}
