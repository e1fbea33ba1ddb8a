import path from 'node:path';

import type { Page } from '@playwright/test';

import { type Fixtures, test } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Longer than the app's transitions, which run in JavaScript, where Playwright cannot finish them. */
const TRANSITION_TIMEOUT_MS = 500;

/**
 * Declares one state of a screen. `reachState` must end by waiting for something that only this state shows.
 * The images are `screenshots/<file>/<name>-<color scheme>-<width>.png`.
 */
export function captureScreen(name: string, reachState: (fixtures: Fixtures & { page: Page }) => Promise<void>): void {
  test(name, async ({ page, app, account, createAccount, createApp, createSimulator, createViewer }, testInfo) => {
    await reachState({ page, app, account, createAccount, createApp, createSimulator, createViewer });
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.titlePath[0] ?? '', '.screens.ts'));
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        await page.screenshot({ path: path.join(directory, `${name}-${colorScheme}-${viewport.width}.png`) });
      }
    }
  });
}
