import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_URL, APP_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  // These tests use the real clock, so one that spans midnight can see two different dates.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'node dev/start.mjs --server-only',
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export --clear --platform web --output-dir dist dev && sirv dev/dist --single --quiet --port ${SERVER_ENVIRONMENT.APP_PORT}`,
      url: APP_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
