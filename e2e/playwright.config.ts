import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './harness/browser';
import { OUTPUT_FOLDER } from './harness/folders';

export default defineConfig({
  testDir: 'specs',
  outputDir: OUTPUT_FOLDER,
  globalSetup: './harness/buildWeb.ts',
  workers: Number(process.env.E2E_WORKERS ?? 2),
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions({ prefersShell: true }),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
