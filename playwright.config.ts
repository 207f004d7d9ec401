import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, chromiumPath } from './tools/chromium';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'soak', testDir: 'test/soak' },
  ],
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Tests that wait on real audio leave the CPU idle, so this suits two cores.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    // Animations are slow to render without a GPU. Tests that depend on them switch them on.
    reducedMotion: 'reduce',
    launchOptions: {
      executablePath: chromiumPath(),
      args: [...CHROMIUM_ARGS, '--use-fake-device-for-media-stream'],
    },
  },
});
