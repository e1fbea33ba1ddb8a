import { randomInt } from 'node:crypto';

import { expect, getLatestCode, test } from './support';

test('a phone number is added with the right code after a wrong one', async ({ page, app, account }) => {
  const phone = `+491511${randomInt(1_000_000, 9_999_999)}`;
  app.expectFailedRequests('/me/addresses');
  await app.open('/settings/profile');
  await page.getByRole('button', { name: /Add a phone number/ }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await getLatestCode(phone);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/That code isn't right/)).toBeVisible();

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('Phone number saved')).toBeVisible();
  expect((await account.api.get('/me')).data.phone).toBe(phone);
});

test('imperial units apply to a device', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.open('/settings/units');

  await page.getByRole('radio', { name: /Imperial/ }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /Devices/ }).click();
  await page.getByText('Family car').click();
  await expect(page.getByRole('group', { name: 'Speed: 0 mph' })).toBeVisible();
});

test('two quickly muted alarm types are both saved', async ({ page, app, account }) => {
  await app.open('/settings/notifications');

  await page.getByRole('switch', { name: 'Low battery' }).click();
  await page.getByRole('switch', { name: 'Offline' }).click();

  await expect
    .poll(async () => (await account.api.get('/me')).data.mutedAlarmTypes)
    .toEqual(['lowBattery', 'deviceOffline']);
});

test('the theme survives a restart', async ({ page, app }) => {
  await app.open('/settings/appearance');
  await page.getByRole('radio', { name: /Light/ }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: /Light/ })).toBeChecked();
});

test('signing out everywhere signs out another phone', async ({ page, app, account, createApp }) => {
  const otherApp = await createApp(account);
  [app, otherApp].forEach((driver) => driver.expectFailedRequests(/./));
  await otherApp.open('/');
  await expect(otherApp.page.getByText('No devices yet')).toBeVisible();
  await app.open('/settings');

  await page.getByRole('button', { name: /Sign out everywhere/ }).click();
  await page.getByRole('button', { name: 'Sign out all' }).click();

  await expect(otherApp.page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('deleting an account takes its device from a viewer', async ({ page, app, account, createViewer }) => {
  const viewer = await createViewer(await account.createDevice('watch'));
  app.expectFailedRequests(/./);
  await app.open('/settings/delete-account');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await viewer.api.get('/devices')).data).toEqual([]);
});
