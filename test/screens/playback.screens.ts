import { captureScreen, expect, HOME } from '../e2e/support';

const HOME_FENCE = {
  name: 'Home',
  shape: 'circle',
  points: [[HOME.lat, HOME.lon]],
  radiusM: 150,
  onEnter: false,
  onExit: true,
};

for (const type of ['vehicle', 'watch', 'pet'] as const) {
  captureScreen(type, async ({ page, app, account }) => {
    const device = await account.createDevice(type);
    await account.api.post(`/devices/${device.id}/fences`, HOME_FENCE);
    await account.insertHistory(device);
    await app.open(`/devices/${device.id}/playback`);
    await page.getByRole('button', { name: 'Previous day' }).click();
    await page.getByRole('slider').click({ position: { x: 140, y: 20 } });
    if (type === 'pet') await page.getByRole('button', { name: 'Show more of the timeline' }).click();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '39');
  });
}

captureScreen('period', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/playback`);
  await page.getByRole('button', { name: /Change the period/ }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
});

captureScreen('empty', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/playback`);
  await expect(page.getByText('No movement in this period')).toBeVisible();
});

captureScreen('loading', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.holdRequests(/\/timeline$/);
  await app.open(`/devices/${car.id}/playback`);
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeVisible();
});

captureScreen('error', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.failRequests(/\/timeline$/);
  await app.open(`/devices/${car.id}/playback`);
  await expect(page.getByText("This didn't load")).toBeVisible();
});

captureScreen('offline', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/playback`);
  await page.getByText('No movement in this period').waitFor();
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
});
