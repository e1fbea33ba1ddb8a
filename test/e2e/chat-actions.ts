import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Device, Schemas } from '@/api/types';

import type { Account } from './support/account';

export async function getDeviceThread(account: Account, device: Pick<Device, 'id'>): Promise<Schemas['ThreadRead']> {
  const threads = (await account.api.get<Schemas['ThreadRead'][]>('/threads')).data;
  const thread = threads.find(({ deviceId }) => deviceId === device.id);
  if (!thread) throw new Error(`deviceId=${device.id} has no thread`);
  return thread;
}

export async function postText(account: Account, threadId: string, body: string): Promise<void> {
  await account.api.postForm(`/threads/${threadId}/messages`, { id: randomUUID(), body });
}

export async function typeAndSend(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Presses the microphone button until its timer shows `timerText`, and leaves it pressed. */
export async function holdRecordButton(page: Page, timerText: string): Promise<void> {
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.waitForFunction((text) => (document.querySelector('[role=timer]')?.textContent ?? '') >= text, timerText);
}
