import { defineConfig } from '@playwright/test';
import { ensureChromium } from './scripts/lib/chromium.mjs';

export default defineConfig({
  testDir: 'test/browser',
  forbidOnly: !!process.env.CI,
  // A journey that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: await ensureChromium() },
    actionTimeout: 20_000,
    locale: 'en-US',
    // Not the test shops' zone, so that using the device's by mistake shows.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
      },
    },
    {
      name: 'desktop',
      grepInvert: /@phone/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
