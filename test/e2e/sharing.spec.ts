import { readFile } from 'node:fs/promises';

import { expect, test } from './support';

test('an invitee accepts an invite and sees the device', async ({ page, app, account, createAccount, createApp }) => {
  const watch = await account.createDevice('watch');
  const invitee = await createAccount({ displayName: 'Jonas' });
  const inviteeApp = await createApp(invitee);
  await app.open(`/devices/${watch.id}/sharing`);
  await page.getByRole('button', { name: 'Invite a co-guardian' }).click();
  await page.getByLabel('Their e-mail or phone number').fill(` ${invitee.user.email?.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByRole('button', { name: 'Share card' })).toBeVisible();

  await inviteeApp.open('/');
  await inviteeApp.page.getByRole('button', { name: /Anna invited you/ }).click();
  await inviteeApp.page.getByRole('button', { name: 'Accept' }).click();

  await expect(inviteeApp.page.getByRole('heading', { name: 'Mila' })).toBeVisible();
  await expect(inviteeApp.page).toHaveURL(`/devices/${watch.id}`);
});

test('the invite card is shared as a PNG', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  const { data } = await account.api.post(`/devices/${watch.id}/invites`, { emailOrPhone: 'tom@example.com' });
  await app.open(`/devices/${watch.id}/invites/${data.id}`);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share card' }).click();

  const image = await readFile(await (await download).path());
  expect([image.toString('ascii', 1, 4), image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual(['PNG', 288, 388]);
});

test('the link of an invite is of no use to another account', async ({ page, app, account, createAccount }) => {
  const watch = await account.createDevice('watch');
  const { data } = await account.api.post(`/devices/${watch.id}/invites`, { emailOrPhone: 'tom@example.com' });

  await app.open(`/invites/${data.id}`, await createAccount());

  await expect(page.getByText("This invite isn't available")).toBeVisible();
});

test('a removed viewer loses the open map', async ({ page, app, account, createViewer, createApp }) => {
  const watch = await account.createDevice('watch');
  const viewerApp = await createApp(await createViewer(watch));
  viewerApp.expectFailedRequests(new RegExp(watch.id));
  await viewerApp.open(`/devices/${watch.id}/map`);
  await expect(viewerApp.page.getByRole('button', { name: 'Locate now' })).toBeVisible();
  await app.open(`/devices/${watch.id}/sharing`);

  await page.getByRole('button', { name: 'Remove Jonas' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(viewerApp.page.getByText("This device isn't in your list")).toBeVisible();
});

test('a viewer leaves a device', async ({ page, app, account, createViewer }) => {
  const collar = await account.createDevice('pet');
  app.expectFailedRequests(new RegExp(collar.id));
  await app.open(`/devices/${collar.id}/sharing`, await createViewer(collar));

  await page.getByRole('button', { name: 'Leave this device' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Leave' }).click();

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('an owner approves a request from Bind Device', async ({ page, app, account, createAccount, createApp }) => {
  const car = await account.createDevice('vehicle');
  const requesterApp = await createApp(await createAccount({ displayName: 'Jonas' }));
  const requesterPage = requesterApp.page;
  requesterApp.expectFailedRequests('/devices');
  await requesterApp.open('/');
  await requesterPage.getByRole('button', { name: 'Bind a device' }).click();
  await requesterPage.getByRole('button', { name: 'Continue' }).click();
  await requesterPage.getByLabel('IMEI', { exact: true }).fill(car.imei);
  await requesterPage.getByRole('button', { name: 'Continue' }).click();
  await requesterPage.getByLabel('Name').fill('Our car');
  await requesterPage.getByLabel('SIM phone number').fill('+49 170 12345678');
  await requesterPage.getByRole('button', { name: 'Bind device' }).click();
  await requesterPage.getByRole('button', { name: 'Request access' }).click();
  await expect(requesterPage.getByText(/Request sent/)).toBeVisible();

  await app.open('/');
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('button', { name: 'Give access' }).click();

  await expect(requesterPage.getByText('Family car')).toBeVisible();
});
