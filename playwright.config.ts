import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/browser';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    // Caching the whole app would slow every test. The offline tests allow it.
    serviceWorkers: 'block',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // A test runs at phone size unless it is tagged @desktop (that size only) or @both.
  projects: [
    { name: 'phone', use: PHONE, grepInvert: /@desktop/ },
    { name: 'desktop', use: DESKTOP, grep: /@desktop|@both/ },
  ],
});
