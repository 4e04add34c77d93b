import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const MINUTE_MS = 60_000;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.faults.ts',
  timeout: 15 * MINUTE_MS,
  // A reader in an endless loop blocks its own test's timeout, but not this one.
  globalTimeout: 45 * MINUTE_MS,
  projects: [{ name: 'faults' }],
});
