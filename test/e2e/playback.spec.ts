import { readFile } from 'node:fs/promises';

import { expect, HOME, test } from './support';

test('acceptance check 7: a day with no positions shows "No movement in this period"', async ({
  page,
  app,
  account,
}) => {
  const car = await account.createDevice('vehicle', { hasPosition: false });

  await app.open(`/devices/${car.id}/playback`);

  await expect(page.getByText('No movement in this period')).toBeVisible();
});

test('a simulated trip plays back, and the report has its distance', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await car.simulator.driveTo({ lat: HOME.lat + 0.0072, lon: HOME.lon });
  await expect
    .poll(
      async () => {
        await car.simulator.perform({ kind: 'report' });
        return (await account.getDevice(car.id)).lastPosition?.lat;
      },
      { intervals: [1000], timeout: 60_000 },
    )
    .toBeGreaterThan(HOME.lat + 0.002);
  await car.simulator.update({ isOnline: false });
  await expect.poll(() => account.getDevice(car.id)).toMatchObject({ online: false });

  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: 'Playback, 1 trip today' }).click();
  await page.getByRole('radio', { name: '4×' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
  const distance = page.getByRole('group', { name: /^Distance: (?!0 km)/ });
  const distanceLabel = await distance.getAttribute('aria-label');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Reports, / }).click();

  await expect(page.getByRole('heading', { name: 'Distance per day' })).toBeVisible();
  await expect(distance).toHaveAttribute('aria-label', distanceLabel ?? '');
});

test('a day of 8,640 fixes follows a drag on the scrubber', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { hasPosition: false });
  await account.insertHistory(car, { isContinuous: true });
  await app.open(`/devices/${car.id}/playback`);
  await page.getByRole('button', { name: 'Previous day' }).click();
  const slider = page.getByRole('slider');
  const { x, y, width } = (await slider.boundingBox())!;

  await page.mouse.move(x + 5, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.75, y + 20, { steps: 30 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '75');
});

test('the period is shared as GPX', async ({ page, app, account }) => {
  const collar = await account.createDevice('pet', { name: '<b>Rex</b>' });
  await account.insertHistory(collar);
  await app.open(`/devices/${collar.id}/playback`);
  await page.getByRole('button', { name: 'Previous day' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as GPX' }).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('<trk><name>&lt;b&gt;Rex&lt;/b&gt;</name><trkseg><trkpt ');
});
