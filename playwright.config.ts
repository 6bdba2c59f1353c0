import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  USES_EXTERNAL_API,
} from './e2e/support/environment';

const serverOptions = { reuseExistingServer: !process.env.CI, timeout: 300_000 };

const appServer = {
  ...serverOptions,
  name: 'Metro',
  command: `npx expo start dev --port ${APP_PORT}`,
  url: `${APP_URL}/status`,
  env: {
    EXPO_PUBLIC_API_URL: API_URL,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Skips the download of React Native DevTools.
    EXPO_UNSTABLE_HEADLESS: '1',
  },
};

const apiServer = {
  ...serverOptions,
  name: 'API',
  command: `uv run --directory server python -m dev.temporary_server --port ${API_PORT}`,
  url: `${API_URL}/health`,
  // Playwright sets FORCE_COLOR, which would print every frame of the progress spinner.
  env: { TTY_COMPATIBLE: '0' },
  // The server drops its database on SIGINT.
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 } as const,
};

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    // With reduced motion, no capture shows an animation halfway.
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: USES_EXTERNAL_API ? [appServer] : [apiServer, appServer],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  // The first test of a run waits for Metro to compile the app.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    // The dev server's simulated prices are dated in UTC.
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    navigationTimeout: 280_000,
    screenshot: 'only-on-failure',
  },
});
