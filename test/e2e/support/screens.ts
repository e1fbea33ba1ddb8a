import path from 'node:path';

import type { Page } from '@playwright/test';

import { type Fixtures, test } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
];
const LARGE_TEXT_SCALE = 1.3;
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Longer than the app's transitions, which run in JavaScript, where Playwright cannot finish them. */
const TRANSITION_TIMEOUT_MS = 500;

/** A browser has no text size setting that react-native-web follows, so this scales the rendered text. */
function scaleText(scale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not([aria-hidden]), input, textarea')];
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/**
 * Declares one state of a screen. `reachState` must end by waiting for something that only this state shows.
 * The images are `screenshots/<file>/<name>-<color scheme>-<width>.png`, and `<name>-large-text.png`.
 */
export function captureScreen(name: string, reachState: (fixtures: Fixtures & { page: Page }) => Promise<void>): void {
  test(name, async ({ page, app, account, createAccount, createApp, createSimulator, createViewer }, testInfo) => {
    await reachState({ page, app, account, createAccount, createApp, createSimulator, createViewer });
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.titlePath[0] ?? '', '.screens.ts'));
    const devTools = await page.context().newCDPSession(page);

    async function saveImage(variant: string): Promise<void> {
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      const imagePath = path.join(directory, `${name}-${variant}.png`);
      await page.screenshot({ path: imagePath, style: '.__expo_fast_refresh { display: none }' });
    }

    for (const { viewport, insets } of PHONES) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await saveImage(`${colorScheme}-${viewport.width}`);
      }
    }
    await page.evaluate(scaleText, LARGE_TEXT_SCALE);
    await saveImage('large-text');
  });
}
