import type { Page } from '@playwright/test';

import { expect, test } from './support';

async function sendCommand(page: Page, label: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
  await page.getByRole('alertdialog').getByRole('button', { name: label }).click();
}

for (const dialect of ['concox', 'classic'] as const) {
  test(`cuts and restores the fuel in the ${dialect} dialect`, async ({ page, app, account }) => {
    const car = await account.createDevice('vehicle', { dialect });
    await app.open(`/devices/${car.id}`);
    await page.getByRole('button', { name: /^Commands/ }).click();
    await page.getByRole('button', { name: /^Command set/ }).click();
    await page.getByRole('radio', { name: dialect === 'classic' ? /Classic/ : /Standard/ }).click();

    await sendCommand(page, 'Cut fuel');
    await expect(page.getByRole('group', { name: 'Fuel: Cut' })).toBeVisible();
    expect(await car.simulator.getState()).toMatchObject({ isFuelCut: true });

    await sendCommand(page, 'Restore fuel');
    await expect(page.getByRole('group', { name: 'Fuel: On' })).toBeVisible();
    expect(await car.simulator.getState()).toMatchObject({ isFuelCut: false });
  });
}

test('holds a cut while the vehicle is fast, and cancels it', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await car.simulator.update({ cruiseSpeedKmh: 90 });
  await car.simulator.perform({ kind: 'move' });
  await expect.poll(async () => (await account.getDevice(car.id)).lastPosition?.speedKmh).toBeGreaterThan(20);
  await app.open(`/devices/${car.id}/commands`);

  await sendCommand(page, 'Cut fuel');
  await expect(page.getByRole('status').getByText('Waiting for the vehicle to slow to 20 km/h')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel Cut fuel' }).click();

  await expect(page.getByText('Not carried out')).toBeVisible();
  expect((await car.simulator.getState()).receivedCommands).not.toContain('RELAY,1#');
});

test('shows a deferred cut as done only after the relay is cut', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await car.simulator.update({ defersFuelCut: true });
  await app.open(`/devices/${car.id}/commands`);

  await sendCommand(page, 'Cut fuel');
  await expect(page.getByRole('status').getByText(/^Not cut yet/)).toBeVisible();
  await car.simulator.update({ defersFuelCut: false });

  await expect(page.getByText('The tracker confirmed it')).toBeVisible();
});

test('sets the report interval', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/commands`);

  await page.getByRole('button', { name: /^Set report interval/ }).click();
  await page.getByRole('radio', { name: 'Every 30 s' }).click();
  await page.getByRole('button', { name: 'Set interval' }).click();

  await expect(page.getByRole('button', { name: 'Set report interval Every 30 s' })).toBeVisible();
  expect(await car.simulator.getState()).toMatchObject({ reportIntervalS: 30 });
});

test('rings a watch', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/commands`);

  await sendCommand(page, 'Ring');

  await expect(page.getByText('The watch confirmed it')).toBeVisible();
  expect(await watch.simulator.getState()).toMatchObject({ ringCount: 1 });
});

test('disables the commands while the phone is offline', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/commands`);
  await expect(page.getByRole('button', { name: /^Cut fuel/ })).toBeEnabled();

  await app.setOffline(true);

  await expect(page.getByRole('button', { name: /^Cut fuel/ })).toBeDisabled();
});

test('the activity bar follows a queued command until the tracker reconnects', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await car.simulator.update({ isOnline: false });
  await expect.poll(() => account.getDevice(car.id)).toMatchObject({ online: false });
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'arm' });
  await app.open('/');
  const bar = page.getByRole('button', { name: /^Arm · Family car/ });
  await expect(bar).toContainText('Waiting for the tracker to reconnect');

  await car.simulator.update({ isOnline: true });

  await expect(page.getByText('Done. The tracker confirmed it.')).toBeVisible();
  await expect(bar).toBeHidden();
});
