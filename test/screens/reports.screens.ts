import type { Page } from '@playwright/test';

import { captureScreen, expect } from '../e2e/support';
import type { Fixtures } from '../e2e/support/fixtures';

async function openPreviousPeriod(
  { page, app, account }: Fixtures & { page: Page },
  type: 'vehicle' | 'watch' | 'pet',
  range: 'Day' | 'Week',
): Promise<void> {
  await account.createDevice('vehicle', { name: 'Delivery van' });
  const device = await account.createDevice(type);
  await account.insertHistory(device, { daysAgo: 1, dayCount: 14 });
  await app.open(`/reports?deviceId=${device.id}`);
  await page.getByRole('radio', { name: range, exact: true }).click();
  await page.getByRole('button', { name: /^Previous/ }).click();
  await expect(page.getByRole('radiogroup', { name: 'Top speed' })).toBeVisible();
}

captureScreen('week', (fixtures) => openPreviousPeriod(fixtures, 'vehicle', 'Week'));

captureScreen('week-table', async (fixtures) => {
  await openPreviousPeriod(fixtures, 'vehicle', 'Week');
  await fixtures.page.getByText('Tap a day to see its hours.').scrollIntoViewIfNeeded();
});

captureScreen('day', (fixtures) => openPreviousPeriod(fixtures, 'watch', 'Day'));

captureScreen('month', async (fixtures) => {
  await openPreviousPeriod(fixtures, 'pet', 'Week');
  await fixtures.page.getByRole('radio', { name: 'Month' }).click();
  await expect(
    fixtures.page.getByRole('radiogroup', { name: 'Active time' }).getByRole('radio').nth(27),
  ).toBeAttached();
});

captureScreen('empty', async ({ page, app, account }) => {
  await account.createDevice('vehicle', { name: 'Служебный микроавтобус отдела доставки' });
  await app.open('/reports');
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('Nothing recorded')).toBeVisible();
});

captureScreen('no-devices', async ({ page, app }) => {
  await app.open('/reports');
  await expect(page.getByText('No reports yet')).toBeVisible();
});

captureScreen('loading', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.holdRequests(/\/reports$/);
  await app.open('/reports');
  await expect(page.getByRole('button', { name: 'Previous week' })).toBeVisible();
});

captureScreen('error', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.failRequests(/\/reports$/);
  await app.open('/reports');
  await expect(page.getByText("This didn't load")).toBeVisible();
});

captureScreen('offline', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.open('/reports');
  await page.getByText('Lowest battery').waitFor();
  await app.setOffline(true);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
});
