import { captureScreen, expect } from '../e2e/support';

captureScreen('list', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car', lat: 50.002, lon: 10.006 });
  const watch = await account.createDevice('watch', { name: 'Mila', lat: 50.003, lon: 9.998 });
  const collar = await account.createDevice('pet', { name: 'Pixel', lat: 49.998, lon: 9.997 });
  const circle = { shape: 'circle', radiusM: 150, onEnter: true, onExit: true };
  await account.api.post(`/devices/${watch.id}/fences`, { ...circle, name: 'School', points: [[50.003, 9.998]] });
  await account.api.post(`/devices/${collar.id}/fences`, { ...circle, name: 'Garden', points: [[49.998, 9.997]] });
  await collar.simulator.update({ battery: 18 });
  await car.simulator.perform({ kind: 'move' });
  await app.open('/');
  await expect(page.getByText(/^Moving/)).toBeVisible();
});

captureScreen('list-empty', async ({ page, app }) => {
  await app.open('/');
  await expect(page.getByText('No devices yet')).toBeVisible();
});

captureScreen('list-loading', async ({ page, app }) => {
  await app.holdRequests('/devices');
  await app.open('/');
  await expect(page.getByLabel('Loading')).toBeVisible();
});

captureScreen('list-error', async ({ page, app }) => {
  await app.failRequests('/devices');
  await app.open('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureScreen('list-offline', async ({ page, app, account }) => {
  await account.createDevice('vehicle', { name: 'Грузовик бабушки Александры с очень длинным названием' });
  await account.createDevice('watch', { name: '小明的手表 ⌚', hasPosition: false });
  await app.open('/');
  await expect(page.getByText('2 of 2 online')).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
});

for (const [type, name] of [
  ['vehicle', 'Family car'],
  ['watch', 'Mila'],
  ['pet', 'Pixel'],
] as const) {
  captureScreen(`home-${type}`, async ({ page, app, account }) => {
    const device = await account.createDevice(type, { name });
    await account.insertHistory(device, { daysAgo: 0, dayCount: 2 });
    await device.simulator.perform({ kind: 'move' });
    await app.open(`/devices/${device.id}`);
    await expect(page.getByText(/^Moving/).last()).toBeVisible();
  });
}

captureScreen('home-abnormal', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await car.simulator.update({ hasExternalPower: false, battery: 16 });
  await app.open(`/devices/${car.id}`);
  await expect(page.getByText('Power is cut')).toBeVisible();
});

captureScreen('home-indoors-viewer', async ({ page, app, account, createViewer }) => {
  const watch = await account.createDevice('watch', { name: 'Mila' });
  await watch.simulator.update({ hasGpsFix: false });
  await watch.simulator.perform({ kind: 'report' });
  await app.open(`/devices/${watch.id}`, await createViewer(watch));
  await expect(page.getByText(/has no GPS signal/)).toBeVisible();
});

captureScreen('home-no-position', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: 'Pixel', hasPosition: false });
  await app.open(`/devices/${collar.id}`);
  await expect(page.getByRole('button', { name: 'Live map' })).toBeVisible();
});

captureScreen('home-menu', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Unbind' })).toBeInViewport();
});

captureScreen('home-unbind', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Unbind' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

captureScreen('settings', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}/details`);
  await expect(page.getByLabel('Speed limit (km/h)')).toBeVisible();
});

captureScreen('settings-viewer', async ({ page, app, account, createViewer }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}/details`, await createViewer(car));
  await expect(page.getByText('Only the owner can change these.')).toBeVisible();
});
