import { randomUUID } from 'node:crypto';

import { expect, getLatestCode, test } from './support';

test('a new user signs in, binds a tracker and watches it move', async ({ page, app, createSimulator }) => {
  const address = `${randomUUID()}@example.com`;
  const tracker = await createSimulator('vehicle');
  await app.open('/', null);

  await page.getByLabel('E-mail or phone number').fill(address);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getLatestCode(address));
  await expect(page.getByText('No devices yet')).toBeVisible();

  await page.getByRole('button', { name: 'Bind a device' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('IMEI', { exact: true }).fill(tracker.imei);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Family car');
  await page.getByLabel('SIM phone number').fill('+49 151 12345678');
  await page.getByRole('button', { name: 'Bind device' }).click();
  await page.getByRole('button', { name: 'Live map' }).click();

  await tracker.jumpTo({ lat: 50, lon: 10 });
  await expect(page.getByText(/^Live · /)).toBeVisible();
  const trailPoints = page.getByLabel(/^Trail point/);
  const initialCount = await trailPoints.count();
  await tracker.jumpTo({ lat: 50.0003, lon: 10 });
  await tracker.jumpTo({ lat: 50.0006, lon: 10 });

  await expect.poll(() => trailPoints.count()).toBeGreaterThanOrEqual(initialCount + 2);
});

test('Locate now gets an answer from the tracker', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/map`);

  await page.getByRole('button', { name: 'Locate now' }).click();

  await expect(page.getByText(/^The tracker answered/)).toBeVisible();
});

test('a new name shows in the device list', async ({ page, app, account }) => {
  await account.createDevice('vehicle', { name: 'Family car' });
  await app.open('/');
  await page.getByRole('button', { name: /^Family car,/ }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Rename/ }).click();

  await page.getByLabel('Name', { exact: true }).fill('Автомобиль 🚗');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Автомобиль 🚗,/ })).toBeVisible();
});

test('leaving an edited form asks first and keeps the input', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/details`);
  await page.getByLabel('Name', { exact: true }).fill('Van');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Van');
});

test('unbinding the only device empties the list', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  app.expectFailedRequests(new RegExp(car.id));
  await app.open(`/devices/${car.id}`);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Unbind' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unbind' }).click();

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a cold start offline shows saved data, and the app resumes on reconnect', async ({ page, app, account }) => {
  await account.createDevice('vehicle', { name: 'Family car' });
  await app.open('/');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('keepsight.queries'))).toContain('Family car');

  await app.setOffline(true);
  await page.reload();
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
  await page.getByRole('button', { name: /^Family car,/ }).click();
  await expect(page.getByRole('button', { name: 'Locate now' })).toBeDisabled();
  await app.setOffline(false);

  await expect(page.getByRole('button', { name: 'Locate now' })).toBeEnabled();
});

test('a sheet opens again after a tap on its backdrop has closed it', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByText('Rename and settings').hover();
  await page.mouse.click(100, 100);
  await expect(page.getByText('Rename and settings')).toHaveCount(0);

  await page.getByRole('button', { name: 'More' }).click();

  await expect(page.getByText('Rename and settings')).toBeVisible();
});
