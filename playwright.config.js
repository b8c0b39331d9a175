import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './e2e/testing/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/testing/buildPreview.js',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
