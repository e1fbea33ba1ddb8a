import type { Schemas } from '@/api/types';

import { expect, test } from './support';

test("acceptance check 12: a week's distance chart has 7 bars that match the stored values", async ({
  page,
  app,
  account,
}) => {
  const car = await account.createDevice('vehicle');
  await account.insertHistory(car, { daysAgo: 1, dayCount: 14 });
  await app.open('/reports');
  await page.getByRole('heading', { name: 'Distance per day' }).waitFor();

  const response = page.waitForResponse(
    (candidate) => candidate.url().includes('/reports?') && candidate.request().method() === 'GET',
  );
  await page.getByRole('button', { name: 'Previous week' }).click();

  const { dailyStats }: Schemas['ReportRead'] = await (await response).json();
  const bars = page.getByRole('radiogroup', { name: 'Distance per day' }).getByRole('radio');
  await expect(bars).toHaveCount(7);
  for (const [index, { distanceKm }] of dailyStats.entries()) {
    await expect(bars.nth(index)).toHaveAccessibleName(new RegExp(`: ${Number(distanceKm.toFixed(1))} km$`));
  }
});

test('a table row opens its day by hour, and that day plays back', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await account.insertHistory(watch, { daysAgo: 1, dayCount: 14 });
  await app.open(`/reports?deviceId=${watch.id}`);
  await page.getByRole('button', { name: 'Previous week' }).click();

  await page.getByRole('button', { name: /^Wed .*, Distance/ }).click();
  await expect(page.getByRole('heading', { name: 'Distance per hour' })).toBeVisible();
  await page.getByRole('button', { name: 'Play back this day' }).click();

  await expect(page.getByRole('button', { name: /^Wed .*Change the period/ })).toBeVisible();
  await expect(page.getByRole('slider')).toBeVisible();
});
