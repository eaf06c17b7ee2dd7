import { defineConfig } from '@playwright/test';

import { findChromium } from '../scripts/findChromium';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 360_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'bundle', testMatch: 'bundle.setup.ts' },
    { name: 'flows', testDir: 'flows', dependencies: ['bundle'] },
    { name: 'screenshots', testDir: 'screenshots', dependencies: ['bundle'] },
  ],
  webServer: {
    command: 'npm run dev',
    cwd: '..',
    url: BASE_URL,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
