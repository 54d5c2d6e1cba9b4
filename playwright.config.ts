import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  CONTROL_PORT,
  CONTROL_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  RUNNING_METRO_PORT,
} from './e2e/support/addresses';
import { START_TIME } from './e2e/support/clock';
import { getChromiumLaunchOptions } from './scripts/chromium';
import { METRO_ENVIRONMENT } from './scripts/metro';

const SERVER_START_TIMEOUT_MS = 240_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `.output/e2e-${API_PORT}`,
  globalSetup: './e2e/support/buildBundles.ts',
  // The tests share one server, whose clock, feeds and bike stations they change.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    // Not the region's time zone, so that a time shown in the device's zone is noticed.
    timezoneId: 'America/New_York',
    viewport: { width: 1200, height: 900 },
  },
  webServer: [
    {
      command: 'node --import tsx dev/e2e.ts',
      cwd: 'server',
      env: {
        PORT: `${API_PORT}`,
        DEV_CONTROL_PORT: `${CONTROL_PORT}`,
        DEV_START_TIME: START_TIME,
        PREVIEW_PORT,
      },
      url: `${CONTROL_URL}/feeds`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
      env: METRO_ENVIRONMENT,
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: RUNNING_METRO_PORT !== undefined,
    },
  ],
});
