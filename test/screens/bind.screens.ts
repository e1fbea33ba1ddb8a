import type { Page } from '@playwright/test';

import { captureScreen, expect } from '../e2e/support';

const UNKNOWN_IMEI = '490154203237518';

async function submitImei(page: Page, imei: string) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('IMEI', { exact: true }).fill(imei);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function submitDevice(page: Page, imei: string) {
  await submitImei(page, imei);
  await page.getByLabel('Name', { exact: true }).fill('Family car');
  await page.getByLabel('SIM phone number').fill('+49 151 12345678');
  await page.getByRole('button', { name: 'Bind device' }).click();
}

captureScreen('type', async ({ page, app }) => {
  await app.open('/bind');
  await page.getByRole('radio', { name: /Child's watch/ }).click();
});

captureScreen('imei-invalid-camera-denied', async ({ page, app }) => {
  await app.presetPermission('camera', 'blocked');
  await app.open('/bind');
  await submitImei(page, '353413532150363');
  await expect(page.getByText(/^That IMEI isn't valid/)).toBeVisible();
});

captureScreen('setup-help', async ({ page, app }) => {
  app.expectFailedRequests('/devices');
  await app.open('/bind');
  await submitDevice(page, UNKNOWN_IMEI);
  await expect(page.getByText('GMT,E,0,0#')).toBeVisible();
});

captureScreen('already-bound', async ({ page, app, createAccount }) => {
  const car = await (await createAccount()).createDevice('vehicle');
  app.expectFailedRequests('/devices');
  await app.open('/bind');
  await submitDevice(page, car.imei);
  await expect(page.getByText(/already bound/)).toBeVisible();
});
