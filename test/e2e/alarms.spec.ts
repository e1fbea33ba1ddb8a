import { devClient, expect, HOME, test, type Account, type BoundDevice } from './support';

const POINT_800_M_NORTH = { lat: HOME.lat + 0.0072, lon: HOME.lon };

async function createExitFence(account: Account, device: BoundDevice, name: string): Promise<void> {
  const fence = { name, shape: 'circle', points: [[HOME.lat, HOME.lon]], radiusM: 500, onEnter: false, onExit: true };
  await account.api.post(`/devices/${device.id}/fences`, fence);
}

test('acceptance check 4: a fence exit gives one alarm, and its notification opens it', async ({
  page,
  app,
  account,
}) => {
  const car = await account.createDevice('vehicle');
  await createExitFence(account, car, 'Home');
  await app.open('/alarms');
  await expect(page.getByText('All quiet')).toBeVisible();

  await car.simulator.jumpTo(POINT_800_M_NORTH, 2);
  await page.getByTestId('notification-banner').getByText('Family car left Home.').click();

  await expect(page.getByRole('heading', { name: 'Left Home' })).toBeVisible();
  await expect(page.getByLabel('Where it happened')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('None unread')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Left Home, Family car/ })).toHaveCount(1);
});

test("a device's tile opens its alarms, which are marked read apart from the others", async ({
  page,
  app,
  account,
}) => {
  const [car, pet] = await Promise.all([account.createDevice('vehicle'), account.createDevice('pet')]);
  await car.simulator.perform({ kind: 'raiseAlarm', alarmType: 'vibration' });
  await pet.simulator.perform({ kind: 'raiseAlarm', alarmType: 'lowBattery' });
  await app.open(`/devices/${car.id}`);

  await page.getByRole('button', { name: 'Alarms, 1 unread' }).click();
  await expect(page.getByRole('button', { name: /^Vibration, Family car.*unread$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('tab', { name: 'Alarms, 1 unread' })).toBeVisible();
  await page.getByRole('button', { name: 'Family car', exact: true }).click();
  await page.getByRole('radio', { name: 'All devices' }).click();

  await expect(page.getByRole('button', { name: /unread$/ })).toHaveAccessibleName(/^Low battery, Pixel/);
});

test('the feed loads the next page while it scrolls', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await car.simulator.perform({ kind: 'raiseAlarm', alarmType: 'vibration' });
  for (let index = 0; index < 35; index += 1) await createExitFence(account, car, `Area ${index}`);
  await car.simulator.jumpTo(POINT_800_M_NORTH, 3);
  await expect.poll(async () => (await account.api.get('/alarms/unread')).data.totalCount).toBe(36);
  await app.open('/alarms');
  await page
    .getByRole('button', { name: /^Left Area/ })
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Vibration')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('an SOS closes an open sheet that would cover it', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open('/alarms');
  await page.getByRole('button', { name: 'All types' }).click();
  await expect(page.getByRole('radio', { name: 'SOS' })).toBeInViewport();

  await watch.simulator.perform({ kind: 'raiseAlarm', alarmType: 'sos' });

  await expect(page.getByRole('heading', { name: 'Mila needs help' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'SOS' })).toBeHidden();
});

test('an SOS without a fix opens the alert, sends an e-mail, and returns on launch until seen', async ({
  page,
  app,
  account,
}) => {
  const watch = await account.createDevice('watch', { hasPosition: false });
  await app.open('/alarms');
  await expect(page.getByText('All quiet')).toBeVisible();

  await watch.simulator.perform({ kind: 'raiseAlarm', alarmType: 'sos' });

  await expect(page.getByRole('heading', { name: 'Mila needs help' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Mila' })).toBeVisible();
  await expect
    .poll(() => devClient.listMessages(account.user.email ?? ''))
    .toEqual([expect.objectContaining({ subject: 'SOS from Mila' })]);
  await app.open('/');
  await page.getByRole('button', { name: "I've seen this" }).click();
  await expect(page.getByRole('tab', { name: 'Alarms', exact: true })).toBeVisible();
});
