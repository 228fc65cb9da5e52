import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'tests/acceptance',
  testMatch: '*.spec.ts',
  globalSetup: './tests/acceptance/support/seed.ts',
  fullyParallel: true,
  forbidOnly: process.env.CI === 'true',
  // Much of each test is spent waiting for a scale to settle or an undo window to end.
  workers: 3,
  timeout: 150_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 20_000 },
  reporter: 'list',
});
