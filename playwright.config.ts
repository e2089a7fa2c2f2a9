import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/templateDatabase.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 15_000, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
});
