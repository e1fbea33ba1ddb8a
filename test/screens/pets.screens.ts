import type { Page } from '@playwright/test';

import { choosePhoto, createCollar, recordComeHomeClip, startRecording } from '../e2e/pet-actions';
import { captureScreen, expect, HOME, type Account, type BoundDevice } from '../e2e/support';

const AWAY = { lat: HOME.lat + 0.0018, lon: HOME.lon + 0.003 };
const LONG_NAME = 'Барон Мюнхгаузен фон Шарикович Третий';

async function saveComeHomeClip(page: Page): Promise<void> {
  await recordComeHomeClip(page);
  await page.getByRole('button', { name: 'Save call' }).click();
  await expect(page.getByRole('button', { name: 'Preview' })).toBeVisible();
}

async function createLostCollar(account: Account, name?: string): Promise<BoundDevice<'pet'>> {
  const collar = await createCollar(account, { ...AWAY, name });
  await account.api.put(`/devices/${collar.id}/lost-mode`);
  return collar;
}

captureScreen('actions-listening', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createCollar(account)).id}/pet-actions`);
  await saveComeHomeClip(page);
  await page.getByRole('button', { name: 'Ring' }).click();
  await page.getByRole('button', { name: 'Start listening' }).click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[5-9]|[1-5]\d)/);
});

captureScreen('actions-first-time-wait', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  for (const level of [1, 1, 2]) {
    await account.api.post(`/devices/${collar.id}/commands`, { kind: 'correct', params: { level } });
  }
  await app.open(`/devices/${collar.id}/pet-actions`);
  await expect(page.getByText(/^Wait /)).toBeVisible();
});

captureScreen('actions-confirm', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createCollar(account)).id}/pet-actions`);
  await page.getByRole('button', { name: 'Send level 1…' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

captureScreen('actions-recording-stock-collar', async ({ page, app, account }) => {
  await app.open(`/devices/${(await account.createDevice('pet', { hasExtensions: false })).id}/pet-actions`);
  await startRecording(page, 'Send voice');
});

captureScreen('actions-collar-offline-loading', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await collar.simulator.update({ isOnline: false });
  await app.holdRequests(/\/come-home-clip$/);
  await app.open(`/devices/${collar.id}/pet-actions`);
  await expect(page.getByText('The collar is offline')).toBeVisible();
});

captureScreen('actions-error-offline', async ({ page, app, account }) => {
  await app.failRequests(/\/come-home-clip$/);
  await app.open(`/devices/${(await createCollar(account)).id}/pet-actions`);
  await expect(page.getByText("This didn't load")).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Ring' })).toBeDisabled();
});

captureScreen('actions-viewer', async ({ page, app, account, createViewer }) => {
  const collar = await createCollar(account, { name: LONG_NAME });
  await app.open(`/devices/${collar.id}/pet-actions`, await createViewer(collar));
  await expect(page.getByText("The owner hasn't recorded")).toBeVisible();
});

captureScreen('come-home-recorded', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createCollar(account)).id}/pet-actions`);
  await recordComeHomeClip(page);
});

captureScreen('profile-invalid', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createCollar(account)).id}/pet-profile`);
  await choosePhoto(page, 'assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter the kind of animal.')).toBeVisible();
});

captureScreen('profile-viewer', async ({ page, app, account, createViewer }) => {
  const collar = await createCollar(account, { name: LONG_NAME });
  await app.open(`/devices/${collar.id}/pet-profile`, await createViewer(collar));
  await expect(page.getByText('Not set')).toBeVisible();
});

captureScreen('lost-mode-on', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createLostCollar(account)).id}/lost-mode`);
  await expect(page.getByText('northeast of you')).toBeVisible();
  await expect(page.getByText('A new location every 10 s')).toBeVisible();
});

captureScreen('lost-mode-off-location-denied', async ({ page, app, account }) => {
  await app.presetPermission('location', 'blocked');
  await app.open(`/devices/${(await createCollar(account, AWAY)).id}/lost-mode`);
  await expect(page.getByText('Your location is off')).toBeVisible();
});

captureScreen('lost-mode-viewer-collar-offline', async ({ page, app, account, createViewer }) => {
  const collar = await createLostCollar(account, LONG_NAME);
  await collar.simulator.update({ isOnline: false });
  await app.open(`/devices/${collar.id}/lost-mode`, await createViewer(collar));
  await expect(page.getByText('The collar is offline')).toBeVisible();
});

captureScreen('lost-mode-no-location', async ({ page, app, account }) => {
  await app.open(`/devices/${(await createCollar(account, { hasPosition: false })).id}/lost-mode`);
  await expect(page.getByText('No location yet')).toBeVisible();
});
