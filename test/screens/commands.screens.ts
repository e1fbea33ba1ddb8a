import { captureScreen, expect } from '../e2e/support';
import { createCommand } from '../factories';

captureScreen('idle', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/commands`);
  await expect(page.getByText("Uses the tracker's own setting")).toBeVisible();
});

captureScreen('confirm', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/commands`);
  await page.getByRole('button', { name: /^Cut fuel/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

captureScreen('held-and-done', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { hasPosition: false });
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'arm' });
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'cutFuel' });
  await app.open(`/devices/${car.id}/commands`);
  await expect(page.getByText('Waiting for GPS to confirm a safe speed').last()).toBeVisible();
});

captureScreen('deferred-cut-expired', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  // A real expiry takes 120 s.
  const json = [createCommand({ kind: 'cutFuel', state: 'expired', holdReason: 'deferredByDevice' })];
  await page.route(/\/commands\?kind/, (route) => route.fulfill({ json }));
  await app.open(`/devices/${car.id}/commands`);
  await expect(page.getByText('The tracker may still cut the fuel')).toBeVisible();
});

captureScreen('failed-and-history', async ({ page, app, account, createViewer }) => {
  const car = await account.createDevice('vehicle');
  await (await createViewer(car)).api.post(`/devices/${car.id}/commands`, { kind: 'locate' });
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'arm' });
  await expect.poll(() => car.simulator.getState()).toMatchObject({ isArmed: true });
  await car.simulator.update({ replyMode: 'error' });
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'setInterval', params: { intervalS: 600 } });
  await app.open(`/devices/${car.id}/commands`);
  await page.getByText(/^Jonas/).scrollIntoViewIfNeeded();
});

captureScreen('interval', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'setInterval', params: { intervalS: 60 } });
  await app.open(`/devices/${car.id}/commands`);
  await page.getByRole('button', { name: /^Set report interval/ }).click();
  await expect(page.getByRole('radio', { name: /Every 1 min/ })).toBeChecked();
});

captureScreen('watch-offline', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await watch.simulator.update({ isOnline: false });
  await account.api.post(`/devices/${watch.id}/commands`, { kind: 'playRingtone' });
  await app.open(`/devices/${watch.id}/commands`);
  await expect(page.getByText('The watch is offline')).toBeVisible();
});

captureScreen('viewer', async ({ page, app, account, createViewer }) => {
  const car = await account.createDevice('vehicle');
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'arm' });
  await app.open(`/devices/${car.id}/commands`, await createViewer(car));
  await expect(page.getByText('Only the owner can send commands.')).toBeVisible();
});

captureScreen('loading', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.holdRequests(/\/commands$/);
  await app.open(`/devices/${car.id}/commands`);
  await expect(page.getByRole('heading', { name: 'Commands' })).toBeVisible();
});

captureScreen('error', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.failRequests(/\/commands$/);
  await app.open(`/devices/${car.id}/commands`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureScreen('phone-offline', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet');
  await app.open(`/devices/${collar.id}/commands`);
  await expect(page.getByText('Nothing sent yet')).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByRole('button', { name: /^Ring/ })).toBeDisabled();
});

captureScreen('activity-command', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await car.simulator.update({ replyMode: 'silent' });
  await account.api.post(`/devices/${car.id}/commands`, { kind: 'arm' });
  await app.open('/');
  await expect(page.getByText('Sent, waiting for the tracker')).toBeVisible();
});

captureScreen('activity-sos', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open('/');
  await expect(page.getByText('1 of 1 online')).toBeVisible();
  await watch.simulator.perform({ kind: 'raiseAlarm', alarmType: 'sos' });
  // Leaving the alert marks the SOS read, unless that request fails.
  await app.failRequests('/alarms/mark-read');
  await page.getByRole('button', { name: "I've seen this" }).click();
  await expect(page.getByText('Something went wrong. Try again.')).toBeVisible();
  await expect(page.getByText('Something went wrong. Try again.')).toBeHidden();
  await expect(page.getByText('SOS · Mila')).toBeVisible();
});
