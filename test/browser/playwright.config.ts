import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { ZONE } from '../support/company';
import { findChromium } from './support/chromium';
import { runningApp } from './support/web-app';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/web-app.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  // A server has one clock, so tests that share a running one take turns.
  workers: runningApp ? 1 : Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    timezoneId: ZONE,
    actionTimeout: 30_000,
    // Disables the sheets' slide animation, during which a click can miss its target.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    // Only tests of opening offline need each new browser to download the whole app.
    serviceWorkers: 'block',
  },
  projects: [
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    { name: 'desktop', use: { viewport: { width: 1440, height: 900 } } },
  ],
});
