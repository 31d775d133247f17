import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 900_000;
const PUBLISHING_SPEC = 'console/publishing.spec.ts';

const apiServer = {
  command: 'poetry -C server run python -m dev --temporary-database',
  url: `${API_URL}/health`,
  env: { PORT: String(API_PORT) },
  timeout: STARTUP_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 } as const,
};

const appServer = {
  command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
  cwd: 'dev',
  url: APP_URL,
  env: { EXPO_OFFLINE: '1' },
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'main', testIgnore: PUBLISHING_SPEC },
    // It replaces today's question, so it runs last. Pass --no-deps to run it alone.
    { name: 'publishing', testMatch: PUBLISHING_SPEC, dependencies: ['main'] },
  ],
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
  ],
});
