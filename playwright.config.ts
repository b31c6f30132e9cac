import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
