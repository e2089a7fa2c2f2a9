import { defineConfig } from 'vitest/config';

const SERVER_TEST_OPTIONS = {
  globalSetup: 'test/support/templateDatabase.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { requireAssertions: true, poll: { timeout: 15_000 } },
};

export default defineConfig({
  test: {
    // Each worker runs a server with its own pool, within PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['{server,dev,test/integration}/**/*.test.ts'],
          ...SERVER_TEST_OPTIONS,
        },
      },
      { test: { name: 'cluster', include: ['test/cluster/**/*.test.ts'], ...SERVER_TEST_OPTIONS } },
      {
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
