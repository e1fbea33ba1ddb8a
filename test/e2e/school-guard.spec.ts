import { getHandleCenter } from './fence-actions';
import { createGuardedWatch, createMorningWatch } from './school-guard-actions';
import { expect, test } from './support';

test('sets up School guard and shows the arrival at school', async ({ page, app, account }) => {
  const watch = await createMorningWatch(account);
  await app.open(`/devices/${watch.id}`);
  await page.getByRole('button', { name: 'School guard, Not set up' }).click();
  await page.getByRole('button', { name: 'Set up School guard' }).click();
  const home = await getHandleCenter(page, 'Home on the map');
  await page.mouse.click(home.x + 80, home.y - 70);
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('button', { name: 'Save School guard' }).click();
  await expect(page.getByText('Every day · 08:00–15:00')).toBeVisible();
  const { data: guard } = await account.api.get(`/devices/${watch.id}/school-guard`);

  await watch.simulator.jumpTo({ lat: guard.schoolLat, lon: guard.schoolLon }, 1);

  await expect(page.getByRole('heading', { name: /^At school since/ })).toBeVisible();
  const { data: alarms } = await account.api.get('/alarms', { params: { deviceId: watch.id } });
  expect(alarms.items).toMatchObject([{ type: 'schoolArrive' }]);
});

test('skips today', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account);
  await app.open(`/devices/${watch.id}/school-guard`);

  await page.getByRole('switch', { name: 'Skip today' }).click();

  await expect(page.getByRole('heading', { name: 'Skipped today' })).toBeVisible();
});

test('starts a holiday', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account);
  await app.open(`/devices/${watch.id}/school-guard`);
  await page.getByRole('button', { name: /Holiday/ }).click();

  await page.getByRole('button', { name: 'Save holiday' }).click();

  await expect(page.getByRole('heading', { name: 'On holiday' })).toBeVisible();
});
