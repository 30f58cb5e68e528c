import { defineConfig } from '@playwright/test';
import {
  apiUrl,
  exportDirectory,
  findChromiumPath,
  getDatabaseUrl,
  resultsDirectory,
  shouldSkipExport,
  webUrl,
} from './e2e/support/environment';

const BUILD_TIMEOUT_MS = 600_000;

const exportCommand = `npm run export:web --workspace dev -- --output-dir "${exportDirectory}"`;
const serveCommand = `npx sirv "${exportDirectory}" --dev --quiet --host ${webUrl.hostname} --port ${webUrl.port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.{spec,tour}.js',
  outputDir: resultsDirectory,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Recordings run in real time, so more workers would starve Chromium's audio thread.
  workers: 2,
  timeout: 90_000,
  // Longer than a turn's 15 s timeout plus its recording.
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: webUrl.origin,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${webUrl.hostname}`,
      ],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      url: `${apiUrl.origin}/healthz`,
      // The empty values select the in-process Redis and the fake provider, whatever .env says.
      env: {
        HTTP_ADDRESS: apiUrl.host,
        DATABASE_URL: getDatabaseUrl(),
        LOG_LEVEL: 'error',
        REDIS_URL: '',
        SPEECH_BASE_URL: '',
      },
      gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
      timeout: BUILD_TIMEOUT_MS,
    },
    {
      name: 'web',
      command: shouldSkipExport ? serveCommand : `${exportCommand} && ${serveCommand}`,
      url: webUrl.origin,
      env: { EXPO_OFFLINE: '1' },
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
