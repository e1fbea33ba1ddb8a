import { createFences, dragHandle, drawPolygon, GARDEN_OFFSETS } from './fence-actions';
import { expect, test } from './support';

test('acceptance check 4: driving out of a drawn fence raises exactly one alarm', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: /^Fences/ }).click();
  await page.getByRole('button', { name: 'Add a fence' }).click();
  await page.getByRole('button', { name: 'Larger radius' }).click({ clickCount: 2 });
  await expect(page.getByText('500 m')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Driveway');
  await page.getByRole('button', { name: 'Save fence' }).click();
  await expect(page.getByText('Inside now')).toBeVisible();

  await car.simulator.jumpTo({ lat: 50.0072, lon: 10 }, 4);

  await expect(page.getByTestId('notification-banner')).toContainText('Driveway');
  await expect(page.getByText(/^Outside since/)).toBeVisible();
  const { data } = await account.api.get('/alarms', { params: { deviceId: car.id } });
  expect(data.items).toMatchObject([{ type: 'fenceOut', placeName: 'Driveway' }]);
});

test('a crossed safe area is refused, and is saved after Undo', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: 'Pixel' });
  await app.open(`/devices/${collar.id}/fences`);
  await page.getByRole('button', { name: 'Add a safe area' }).click();
  await drawPolygon(page, GARDEN_OFFSETS);
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await dragHandle(page, 'Point 1', { x: 170, y: 40 });
  await page.getByRole('button', { name: 'Save safe area' }).click();
  await expect(page.getByText(/The outline crosses itself/)).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Save safe area' }).click();

  await expect(page.getByRole('button', { name: /Garden.*Inside now/ })).toBeVisible();
});

test('changes the active hours of a fence', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`);
  await page.getByRole('button', { name: /Work/ }).click();
  await page.getByRole('button', { name: /Active hours/ }).click();
  await page.getByRole('button', { name: /Until/ }).click();
  await page.getByTestId('date-time-input').fill('07:30');
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Save fence' }).click();

  await expect(page.getByText('Mon–Fri 22:00–07:30')).toBeVisible();
});

test('deletes a fence', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await createFences(account, car.id);
  await app.open(`/devices/${car.id}/fences`);
  await page.getByRole('button', { name: /Work/ }).click();
  await page.getByRole('button', { name: 'Delete fence' }).click();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('switch', { name: /^Alarms for/ })).toHaveCount(2);
});
