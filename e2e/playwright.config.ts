import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../scripts/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
});
