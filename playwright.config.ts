import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/e2e/support/findChromium';

export default defineConfig({
  globalSetup: './tests/e2e/support/servePreview.ts',
  // Each page encodes and decodes video in software.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // PREVIEW_URL names a running `npm run dev`. Otherwise the global setup serves dist/preview.
    baseURL: process.env.PREVIEW_URL ?? process.env.EXPORTED_PREVIEW_URL,
    viewport: { width: 1280, height: 800 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Where there is no GPU, Chromium would emulate one at a higher cost.
        '--disable-gpu',
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'tests/screenshots', testMatch: '*.spec.ts' },
  ],
});
