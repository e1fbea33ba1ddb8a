import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_URL, TIME_ZONE, webServers } from './test/e2e/support/servers';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** Chromium otherwise renders hidden address bar popups for every test, at about a second of CPU time each. */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  // The switch replaces Playwright's own, so these repeat the entries of its list that the tests need.
  'AimEnabled',
  'HttpsUpgrades',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'test/screens', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'test/benchmarks', testMatch: '*.bench.ts', fullyParallel: false },
  ],
  webServer: webServers,
  globalSetup: './test/e2e/support/build-bundle.ts',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ],
    },
  },
});
