import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { APP_PORT, APP_URL, DATABASE_URL, SERVER_URLS } from './e2e/support/environment';

const BUILD_TIMEOUT_MS = 20 * 60_000;

/** The headless shell is the same engine without the browser's own UI, and starts pages faster. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync(CHROMIUM_COMMANDS.map((name) => `command -v ${name}`).join(' || '), {
    encoding: 'utf8',
  }).trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Moscow',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--disable-gpu',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  webServer: [
    {
      command: `cargo build --quiet --workspace --bins && rm -rf ../.data/e2e && target/debug/rakurs-dev --port ${APP_PORT + 1} --reset-database --data-directory ../.data/e2e`,
      cwd: 'server',
      env: { DATABASE_URL, APP_REDIRECT_URL: `${APP_URL}/cloud-callback`, RUST_LOG: 'error' },
      url: `${SERVER_URLS.apiUrl}/ready`,
      timeout: BUILD_TIMEOUT_MS,
    },
    {
      command: `expo export dev --platform web && serve dev/dist --single --no-request-logging --no-compression --listen tcp://127.0.0.1:${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
