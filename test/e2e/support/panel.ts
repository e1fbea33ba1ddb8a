import type { Account } from './account';
import type { AppDriver } from './app';

/** Loads the app and opens the simulator panel, which the dev entry hides from an automated browser. */
export async function openPanel(app: AppDriver, account?: Account | null): Promise<void> {
  await app.page.addInitScript(() => Object.defineProperty(navigator, 'webdriver', { value: false }));
  await app.open('/', account);
  await app.page.getByRole('button', { name: 'Open the simulator panel' }).click();
}
