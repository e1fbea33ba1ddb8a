import { createGuardedWatch, createMorningWatch, SCHOOL, STREET } from '../e2e/school-guard-actions';
import { captureScreen, expect } from '../e2e/support';

captureScreen('empty', async ({ page, app, account }) => {
  const watch = await createMorningWatch(account);
  await app.open(`/devices/${watch.id}/school-guard`);
  await expect(page.getByRole('button', { name: 'Set up School guard' })).toBeVisible();
});

captureScreen('loading', async ({ page, app, account }) => {
  const watch = await createMorningWatch(account);
  await app.holdRequests(/\/school-guard$/);
  await app.open(`/devices/${watch.id}/school-guard`);
  await expect(page.getByRole('heading', { name: 'School guard' })).toBeVisible();
});

captureScreen('error', async ({ page, app, account }) => {
  const watch = await createMorningWatch(account);
  await app.failRequests(/\/school-guard$/);
  await app.open(`/devices/${watch.id}/school-guard`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureScreen('at-school', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account);
  await watch.simulator.jumpTo(STREET, 2);
  await watch.simulator.jumpTo(SCHOOL, 1);
  await app.open(`/devices/${watch.id}/school-guard`);
  await expect(page.getByText(/^At school since/)).toBeVisible();
});

captureScreen('late', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account, { start: '06:30' });
  await watch.simulator.jumpTo(STREET, 2);
  await watch.simulator.update({ isOnline: false });
  // The server reports this state only 15 minutes after a start time that it has seen pass.
  await page.route(`${account.api.defaults.baseURL}/devices/${watch.id}/school-guard`, async (route) => {
    const response = await route.fetch();
    const guard = await response.json();
    await route.fulfill({ response, json: { ...guard, today: { ...guard.today, isLate: true } } });
  });
  await app.open(`/devices/${watch.id}/school-guard`);
  await expect(page.getByText('Not seen at school')).toBeVisible();
});

captureScreen('viewer', async ({ page, app, account, createViewer }) => {
  const watch = await createGuardedWatch(account);
  await app.open(`/devices/${watch.id}/school-guard`, await createViewer(watch));
  await expect(page.getByText(/Only the owner/)).toBeVisible();
});

captureScreen('skipped-offline', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account);
  await app.open(`/devices/${watch.id}/school-guard`);
  await page.getByRole('switch', { name: 'Skip today' }).click();
  await expect(page.getByText('Skipped today')).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByRole('switch', { name: 'Skip today' })).toBeDisabled();
});

captureScreen('editor-new', async ({ page, app, account }) => {
  const watch = await createMorningWatch(account);
  await app.open(`/devices/${watch.id}/school-guard/edit`);
  await page.getByRole('button', { name: 'Save School guard' }).click();
  await expect(page.getByText(/Choose School/)).toBeVisible();
});

captureScreen('editor', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account, { days: [1, 2, 3, 4, 5] });
  await app.open(`/devices/${watch.id}/school-guard/edit`);
  await expect(page.getByRole('button', { name: 'School on the map' })).toBeVisible();
});

captureScreen('holiday', async ({ page, app, account }) => {
  const watch = await createGuardedWatch(account, { holidayStart: '2099-02-02', holidayEnd: '2099-02-13' });
  await app.open(`/devices/${watch.id}/school-guard/holiday`);
  await expect(page.getByText('12 days without school alarms')).toBeVisible();
});
