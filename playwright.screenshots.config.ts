import { defineConfig } from '@playwright/test';

import config from './playwright.config';

export default defineConfig({
  ...config,
  testMatch: 'screens/captureScreenshots.ts',
  fullyParallel: true,
  timeout: 600_000,
  use: { ...config.use, actionTimeout: 30_000 },
  projects: [
    { name: 'ja', use: { locale: 'ja-JP' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
});
