import { captureScreen, expect } from '../e2e/support';
import { createFences, drawPolygon, dragHandle, GARDEN_OFFSETS } from '../e2e/fence-actions';

captureScreen('list', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`);
  await expect(page.getByText('Inside now')).toBeVisible();
});

captureScreen('list-empty', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: 'Pixel' });
  await app.open(`/devices/${collar.id}/fences`);
  await expect(page.getByText('No safe areas yet')).toBeVisible();
});

captureScreen('list-loading', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.holdRequests(/\/fences$/);
  await app.open(`/devices/${car.id}/fences`);
  await expect(page.getByRole('heading', { name: 'Fences' })).toBeVisible();
});

captureScreen('list-error', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.failRequests(/\/fences$/);
  await app.open(`/devices/${car.id}/fences`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureScreen('list-offline', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`);
  await expect(page.getByText('Inside now')).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Add a fence' })).toBeDisabled();
});

captureScreen('viewer', async ({ page, app, account, createViewer }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`, await createViewer(car));
  await page.getByRole('button', { name: /Work/ }).click();
  await expect(page.getByText('Only the owner can change this fence.')).toBeVisible();
});

captureScreen('editor-circle', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}/fences/new`);
  await expect(page.getByRole('button', { name: 'Edge' })).toBeVisible();
});

captureScreen('editor-polygon', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: 'Pixel' });
  await app.open(`/devices/${collar.id}/fences/new`);
  await drawPolygon(page, GARDEN_OFFSETS);
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await page.getByRole('button', { name: 'Point 3' }).click();
  await expect(page.getByText('Tap to move point 3')).toBeVisible();
});

captureScreen('editor-crossed', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: 'Pixel' });
  await app.open(`/devices/${collar.id}/fences/new`);
  await drawPolygon(page, GARDEN_OFFSETS);
  await dragHandle(page, 'Point 1', { x: 170, y: 40 });
  await expect(page.getByText(/crosses itself/)).toBeVisible();
});

captureScreen('editor-hours', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`);
  await page.getByRole('button', { name: /Work/ }).click();
  await page.getByRole('button', { name: /Active hours/ }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
});

captureScreen('editor-rectangle', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`);
  await page.getByRole('button', { name: /Work/ }).click();
  await expect(page.getByRole('button', { name: 'Corner 2' })).toBeVisible();
});
