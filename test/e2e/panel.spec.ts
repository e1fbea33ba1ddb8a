import { expect, getLatestCode, test } from './support';
import { openPanel } from './support/panel';

test('the panel shows the latest sign-in code', async ({ page, app, account }) => {
  const address = String(account.user.email);
  await account.api.post('/auth/code', { emailOrPhone: address });

  await openPanel(app, null);

  await expect(page.getByText(await getLatestCode(address))).toBeVisible();
});

test('a test login stays signed in after a reload', async ({ page, app, createAccount }) => {
  await createAccount({ emailOrPhone: 'neighbor3@example.com' });
  await openPanel(app, null);
  await page.getByRole('radio', { name: 'Logins' }).click();
  await page.getByText('neighbor3@example.com').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Devices', exact: true })).toBeVisible();
});

test('the coverage switch takes the device offline', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Panel van' });
  await openPanel(app);
  await page.getByRole('dialog').getByText('Panel van').click();

  await page.getByRole('switch', { name: 'Cellular coverage' }).click();

  await expect.poll(async () => (await account.getDevice(car.id)).online).toBe(false);
});
