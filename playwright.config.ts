import { defineConfig } from '@playwright/test';

import { chromiumPath } from './tools/chromium';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'soak', testDir: 'test/soak' },
  ],
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Most tests wait on real time, not on the processor.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    launchOptions: { executablePath: chromiumPath(), args: ['--use-fake-device-for-media-stream'] },
  },
});
