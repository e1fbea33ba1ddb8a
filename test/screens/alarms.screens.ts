import type { Page } from '@playwright/test';

import type { Alarm, Schemas } from '@/api/types';

import { captureScreen, expect, HOME, type Account, type BoundDevice } from '../e2e/support';

const LONG_NAME = 'Александра Константиновна Преображенская';

async function waitForAlarm(account: Account, device: BoundDevice, type: Alarm['type']): Promise<Alarm> {
  const params = { deviceId: device.id, type };
  const listAlarms = async () => (await account.api.get<Schemas['Page_AlarmRead_']>('/alarms', { params })).data.items;
  await expect.poll(listAlarms).toHaveLength(1);
  return (await listAlarms())[0]!;
}

async function raiseAlarm(account: Account, device: BoundDevice, alarmType: 'sos' | 'powerCut' | 'lowBattery') {
  await device.simulator.perform({ kind: 'raiseAlarm', alarmType });
  return waitForAlarm(account, device, alarmType);
}

async function raiseFenceExit(account: Account, device: BoundDevice, name: string): Promise<Alarm> {
  const fence = { name, shape: 'circle', points: [[HOME.lat, HOME.lon]], radiusM: 150, onEnter: true, onExit: true };
  await account.api.post(`/devices/${device.id}/fences`, fence);
  await device.simulator.jumpTo({ lat: HOME.lat + 0.002, lon: HOME.lon }, 2);
  return waitForAlarm(account, device, 'fenceOut');
}

/** For the states that take hours to reach: changes `fields` in every API response that holds `alarm`. */
async function overrideAlarm(page: Page, alarm: Alarm, fields: Partial<Alarm>): Promise<void> {
  await page.route(
    (url) => url.pathname.startsWith('/alarms'),
    async (route) => {
      if (route.request().isNavigationRequest()) return route.fallback();
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), (_, value) =>
        value?.id === alarm.id ? { ...value, ...fields } : value,
      );
      return route.fulfill({ response, json });
    },
  );
}

function getStaleFix(): { fixAt: string; fixFreshness: 'stale' } {
  return { fixAt: new Date(Date.now() - 18 * 3_600_000).toISOString(), fixFreshness: 'stale' };
}

captureScreen('feed', async ({ page, app, account }) => {
  const [car, watch, pet] = await Promise.all([
    account.createDevice('vehicle'),
    account.createDevice('watch', { name: LONG_NAME }),
    account.createDevice('pet'),
  ]);
  const oldAlarm = await raiseAlarm(account, watch, 'lowBattery');
  await overrideAlarm(page, oldAlarm, { ts: getStaleFix().fixAt });
  await raiseFenceExit(account, car, 'Home');
  await account.api.post('/alarms/mark-read', {});
  await raiseFenceExit(account, pet, 'Garden');
  await raiseAlarm(account, car, 'powerCut');
  await app.open('/alarms');
  await expect(page.getByText('Left Home')).toBeVisible();
});

captureScreen('feed-type-filter', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/alarms?deviceId=${watch.id}`);
  await page.getByRole('button', { name: 'All types' }).click();
  await expect(page.getByRole('radio', { name: 'SOS' })).toBeInViewport();
});

captureScreen('feed-empty-permission-denied', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.presetPermission('notifications', 'blocked');
  await app.open('/alarms');
  await expect(page.getByText('All quiet')).toBeVisible();
});

captureScreen('feed-loading', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.holdRequests('/alarms');
  await app.open('/alarms');
  await expect(page.getByText('All devices')).toBeVisible();
});

captureScreen('feed-error', async ({ page, app, account }) => {
  await account.createDevice('vehicle');
  await app.failRequests('/alarms');
  await app.open('/alarms');
  await expect(page.getByText("This didn't load")).toBeVisible();
});

captureScreen('feed-offline', async ({ page, app, account }) => {
  await raiseAlarm(account, await account.createDevice('vehicle'), 'powerCut');
  await app.open('/alarms');
  await expect(page.getByText('Power cut')).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByText('Offline — showing saved data')).toBeVisible();
});

captureScreen('alarm-pet-exit', async ({ page, app, account }) => {
  const alarm = await raiseFenceExit(account, await account.createDevice('pet'), 'Garden');
  await app.open(`/alarms/${alarm.id}`);
  await expect(page.getByText('Find Pixel with lost mode')).toBeVisible();
});

captureScreen('alarm-pet-exit-viewer', async ({ page, app, account, createViewer }) => {
  const pet = await account.createDevice('pet');
  const alarm = await raiseFenceExit(account, pet, 'Garden');
  await app.open(`/alarms/${alarm.id}`, await createViewer(pet));
  await expect(page.getByText('Pixel got out of Garden.')).toBeVisible();
});

captureScreen('alarm-school-no-signal', async ({ page, app, account }) => {
  const alarm = await raiseAlarm(account, await account.createDevice('watch'), 'lowBattery');
  await overrideAlarm(page, alarm, { type: 'schoolLate', ...getStaleFix() });
  await app.open(`/alarms/${alarm.id}`);
  await expect(page.getByText('No signal at school time')).toBeVisible();
});

captureScreen('alarm-no-location', async ({ page, app, account }) => {
  const alarm = await raiseAlarm(account, await account.createDevice('vehicle', { hasPosition: false }), 'powerCut');
  await app.open(`/alarms/${alarm.id}`);
  await expect(page.getByText('No location', { exact: true })).toBeVisible();
});

captureScreen('sos', async ({ page, app, account }) => {
  await raiseAlarm(account, await account.createDevice('watch'), 'sos');
  await app.open('/');
  await expect(page.getByText('Call Mila')).toBeVisible();
});

captureScreen('sos-last-known-long-name', async ({ page, app, account }) => {
  const alarm = await raiseAlarm(
    account,
    await account.createDevice('watch', { name: LONG_NAME, hasPosition: false }),
    'sos',
  );
  await overrideAlarm(page, alarm, { lat: HOME.lat, lon: HOME.lon, ...getStaleFix() });
  await app.open('/');
  await expect(page.getByText(/^Last known location/)).toBeVisible();
});

captureScreen('sos-no-location', async ({ page, app, account }) => {
  await raiseAlarm(account, await account.createDevice('watch', { hasPosition: false }), 'sos');
  await app.open('/');
  await expect(page.getByText('Call Mila')).toBeVisible();
});
