import { defineConfig } from '@playwright/test';

import baseConfig, { DESKTOP, PHONE } from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results/screenshots',
  projects: [
    { name: 'phone-light', use: { ...PHONE, colorScheme: 'light' } },
    { name: 'phone-dark', use: { ...PHONE, colorScheme: 'dark' } },
    { name: 'desktop-light', use: { ...DESKTOP, colorScheme: 'light' } },
    { name: 'desktop-dark', use: { ...DESKTOP, colorScheme: 'dark' } },
    { name: 'small-phone', use: { ...PHONE, viewport: { width: 320, height: 640 } } },
    // A desktop window at 200% zoom.
    { name: 'zoomed', use: { viewport: { width: 720, height: 450 }, deviceScaleFactor: 2 } },
    { name: 'tablet', use: { ...PHONE, viewport: { width: 820, height: 1180 } } },
  ],
});
