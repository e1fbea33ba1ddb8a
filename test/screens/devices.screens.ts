import { captureScreen, expect } from '../e2e/support';

captureScreen('list', async ({ page, app, account }) => {
  await account.createDevice('vehicle', { name: 'Family car', lat: 50.002, lon: 10.006 });
  await account.createDevice('watch', { name: 'Mila', lat: 50.003, lon: 9.998 });
  const collar = await account.createDevice('pet', { name: 'Pixel', lat: 49.997, lon: 9.997 });
  await collar.simulator.update({ battery: 18 });
  await collar.simulator.perform({ kind: 'report' });
  await app.open('/');
  await expect(page.getByText('18%')).toBeVisible();
});

captureScreen('home-menu', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { name: 'Family car' });
  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Unbind' })).toBeInViewport();
});
