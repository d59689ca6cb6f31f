import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './e2e/support/chromium';
import type { ServerOptions } from './e2e/support/fixtures';

export default defineConfig<object, ServerOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'it-IT',
    timezoneId: 'Europe/Rome',
    permissions: ['clipboard-read', 'clipboard-write'],
    // Reanimated then skips its animations, so a closed sheet leaves the page at once.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 600_000, workers: 1 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { seed: true, deviceScaleFactor: 2 },
    },
  ],
});
