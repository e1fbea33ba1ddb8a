import { captureScreen, expect } from '../e2e/support';

captureScreen('moving', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  const fence = { name: 'Home', shape: 'circle', points: [[50, 10]], radiusM: 100, onEnter: false, onExit: false };
  await account.api.post(`/devices/${car.id}/fences`, fence);
  await car.simulator.update({ cruiseSpeedKmh: 52 });
  await car.simulator.perform({ kind: 'move' });
  await app.open(`/devices/${car.id}/map`);
  const trailPoints = page.getByLabel(/^Trail point/);
  await expect.poll(() => trailPoints.count(), { timeout: 40_000 }).toBeGreaterThan(5);
  await trailPoints.nth(3).click({ force: true });
});

captureScreen('stale', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch', { name: 'Mila' });
  await page.clock.install({ time: Date.now() + 6 * 60_000 });
  await app.open(`/devices/${watch.id}/map`);
  await expect(page.getByText(/^Stale/)).toBeVisible();
});

captureScreen('no-position', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: 'Pixel', hasPosition: false });
  await app.open(`/devices/${collar.id}/map`);
  await expect(page.getByText('No location yet', { exact: true })).toBeVisible();
});

captureScreen('offline', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}/map`);
  await expect(page.getByRole('button', { name: 'Locate now' })).toBeEnabled();
  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Locate now' })).toBeDisabled();
});
