import type { Page } from '@playwright/test';

import { getDeviceThread, holdRecordButton, postText, typeAndSend } from '../e2e/chat-actions';
import { captureScreen, expect } from '../e2e/support';
import type { Account, BoundDevice } from '../e2e/support/account';

const MESSAGES_PATH = /\/messages$/;

async function createConversation(account: Account): Promise<BoundDevice<'watch'>> {
  const watch = await account.createDevice('watch');
  await watch.simulator.perform({ kind: 'sendVoice', durationS: 7 });
  await expect.poll(() => getDeviceThread(account, watch)).toMatchObject({ unreadCount: 1 });
  await postText(account, (await getDeviceThread(account, watch)).id, 'Have a great day! Grandma picks you up.');
  await watch.simulator.perform({ kind: 'sendVoice', durationS: 12 });
  await expect.poll(() => getDeviceThread(account, watch)).toMatchObject({ unreadCount: 2 });
  return watch;
}

async function recordClip(page: Page): Promise<void> {
  await holdRecordButton(page, '0:02');
  await page.mouse.up();
}

captureScreen('thread', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createConversation(account)).id}/chat`);
  await recordClip(page);
  await expect(page.getByText(/· Delivered$/)).toHaveCount(2);
  await app.failRequests(MESSAGES_PATH, { method: 'POST' });
  await recordClip(page);
  await expect(page.getByText('Not sent · Tap to retry')).toBeVisible();
  await page.getByRole('button', { name: 'Play voice message, 12 s' }).click();
  await expect(page.getByRole('button', { name: 'Stop voice message' })).toContainText(/0:0[4-9]/);
});

captureScreen('recording-hold', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createConversation(account)).id}/chat`);
  await holdRecordButton(page, '0:03');
});

captureScreen('recording-tap', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createConversation(account)).id}/chat`);
  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
});

captureScreen('empty-too-short', async ({ page, app, account }) => {
  await app.open(`/devices/${(await account.createDevice('watch')).id}/chat`);
  await page.getByRole('button', { name: 'Record a voice message' }).click({ delay: 600 });
  await expect(page.getByText('Too short')).toBeVisible();
});

captureScreen('viewer-microphone-denied', async ({ page, app, account, createViewer }) => {
  const watch = await createConversation(account);
  await account.api.patch(`/devices/${watch.id}`, { name: 'Александра-Виктория Константиновна' });
  await app.presetPermission('microphone', 'blocked');
  await app.open(`/devices/${watch.id}/chat`, await createViewer(watch));
  await page.getByRole('textbox', { name: 'Message' }).fill("I'll wait by the school gate at three. Bring your coat!");
  await expect(page.getByText('Microphone is off')).toBeVisible();
});

captureScreen('offline', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createConversation(account)).id}/chat`);
  await expect(page.getByText(/· Delivered$/)).toBeVisible();
  await app.setOffline(true);
  await typeAndSend(page, 'On my way');
  await expect(page.getByText(/Waiting for connection/)).toBeVisible();
});

captureScreen('loading', async ({ page, app, account }) => {
  await app.holdRequests(MESSAGES_PATH);
  await app.open(`/devices/${(await account.createDevice('watch')).id}/chat`);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

captureScreen('error', async ({ page, app, account }) => {
  await app.failRequests(MESSAGES_PATH);
  await app.open(`/devices/${(await account.createDevice('watch')).id}/chat`);
  await expect(page.getByText("This didn't load")).toBeVisible();
});

captureScreen('collar', async ({ page, app, account }) => {
  await app.open(`/devices/${(await account.createDevice('pet')).id}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
});

captureScreen('unavailable', async ({ page, app }) => {
  await app.open('/threads/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText("This chat isn't available")).toBeVisible();
});
