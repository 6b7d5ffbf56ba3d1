import { defineConfig } from '@playwright/test';

// Must precede the imports from dev/, which read the port that it selects.
import './e2e/support/select-base-port';

import { urls } from './dev/scripts/addresses';
import { SERVER_COMMAND, SIMULATOR_COMMAND } from './dev/scripts/commands';
import { findChromium } from './e2e/support/find-chromium';
import { PHONE_VIEWPORT, TIMEZONE } from './e2e/support/phone';

// A cold Go build or web export on two busy cores.
const STARTUP_TIMEOUT_MS = 15 * 60_000;

/** Whether the tests use the running `npm run dev` instead of starting a stack. */
const isAttached = Boolean(process.env.LARUM_E2E_ATTACH);

const servers = [
  {
    name: 'server',
    command: `${SERVER_COMMAND} -temporary-database`,
    url: `${urls.server}/readyz`,
  },
  { name: 'simulator', command: SIMULATOR_COMMAND, url: urls.simulator },
  { name: 'app', command: 'node --import tsx e2e/support/serve-web-export.ts', url: urls.app },
].map((server) => ({
  ...server,
  timeout: STARTUP_TIMEOUT_MS,
  // The server drops its temporary database on SIGINT.
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 } as const,
}));

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: isAttached ? [] : servers,
  fullyParallel: true,
  workers: isAttached ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: urls.app,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TIMEZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
