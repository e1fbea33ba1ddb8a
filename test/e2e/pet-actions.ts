import { expect, type Page } from '@playwright/test';

import type { Account, BoundDevice, DeviceOptions } from './support/account';

/** Returns a collar whose extensions the server knows. */
export async function createCollar(account: Account, options?: DeviceOptions): Promise<BoundDevice<'pet'>> {
  const collar = await account.createDevice('pet', options);
  await expect.poll(async () => (await account.getDevice(collar.id)).capabilities).toContain('listen');
  return collar;
}

/** Starts a recording with the button `startName`, and returns once it is at least 2 s long. */
export async function startRecording(page: Page, startName: string): Promise<void> {
  await page.getByRole('button', { name: startName }).click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
}

/** Starts on Pet Actions without a clip, and ends on the recorder with an unsaved one. */
export async function recordComeHomeClip(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Record your call' }).click();
  await startRecording(page, 'Start recording');
  await page.getByRole('button', { name: 'Finish recording' }).click();
  await expect(page.getByText('How does it sound?')).toBeVisible();
}

export async function sendCorrection(page: Page, level: number): Promise<void> {
  await page.getByRole('radio', { name: String(level) }).click();
  await page.getByRole('button', { name: `Send level ${level}…` }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: `Send level ${level}` })
    .click();
}

export async function choosePhoto(page: Page, path: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles(path);
}
