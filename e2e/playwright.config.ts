import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from '../scripts/chromium';
import { PORT, SERVER_URL, SMTP_PORT } from './support/server';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/mailbox.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 150_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: SERVER_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 25_000,
    // Each new profile would cache the whole app. Tests of an offline launch allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
  },
  webServer: {
    command: 'tsx ../apps/server/src/stand-in.ts',
    url: `${SERVER_URL}/api/health`,
    env: { PORT: String(PORT), HOST: '127.0.0.1', SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}` },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
