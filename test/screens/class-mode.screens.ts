import { captureScreen, expect, type Account, type BoundDevice } from '../e2e/support';

async function createScheduledWatch(account: Account): Promise<BoundDevice<'watch'>> {
  const watch = await account.createDevice('watch');
  const path = `/devices/${watch.id}/class-slots`;
  await account.api.post(path, { days: [1, 2, 3, 4, 5], start: '08:00', end: '12:00' });
  await account.api.post(path, { days: [1, 3], start: '13:00', end: '15:30' });
  await account.api.post(path, { days: [6], start: '10:00', end: '11:00', enabled: false });
  return watch;
}

captureScreen('empty', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/class-mode`);
  await expect(page.getByText('No class times yet')).toBeVisible();
});

captureScreen('active', async ({ page, app, account }) => {
  const watch = await createScheduledWatch(account);
  await page.clock.setSystemTime('2027-01-11T08:30:00Z');
  await app.open(`/devices/${watch.id}/class-mode`);
  await expect(page.getByText('The watch only shows the time')).toBeVisible();
});

captureScreen('viewer', async ({ page, app, account, createViewer }) => {
  const watch = await createScheduledWatch(account);
  await app.open(`/devices/${watch.id}/class-mode`, await createViewer(watch));
  await expect(page.getByText('Only the owner can change these.')).toBeVisible();
});

captureScreen('form-overlap', async ({ page, app, account }) => {
  const watch = await createScheduledWatch(account);
  await app.open(`/devices/${watch.id}/class-mode`);
  await page.getByRole('button', { name: /^Edit 10:00/ }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await expect(page.getByText(/^This overlaps/)).toBeVisible();
});

captureScreen('tiles', async ({ page, app, account }) => {
  const watch = await createScheduledWatch(account);
  await app.open(`/devices/${watch.id}`);
  await page.getByRole('button', { name: /^Controls/ }).scrollIntoViewIfNeeded();
});
