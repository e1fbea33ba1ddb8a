import { captureScreen, expect, type Account } from '../e2e/support';

const LABELS = ['Grandma', 'Uncle Tom', 'Бабушка Валентина Петровна с очень длинным именем', '🚕 Taxi'];

async function addEntries(account: Account, deviceId: string, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    const entry = { label: LABELS[index] ?? `Driver ${index}`, number: `+49170765432${index}` };
    await account.api.post(`/devices/${deviceId}/numbers`, entry);
  }
}

captureScreen('numbers-empty', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}/numbers`);
  await expect(page.getByText('No numbers yet')).toBeVisible();
});

captureScreen('numbers-limit', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await addEntries(account, car.id, 10);
  await app.open(`/devices/${car.id}/numbers`);
  await page.getByRole('button', { name: 'Add number' }).click();
  await expect(page.getByText(/You can save up to 10 numbers/)).toBeVisible();
});

captureScreen('numbers-unsupported', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { hasExtensions: false });
  await addEntries(account, car.id, 2);
  await app.open(`/devices/${car.id}/numbers`);
  await expect(page.getByText("This tracker can't filter callers")).toBeVisible();
});

captureScreen('form-duplicate', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await addEntries(account, car.id, 2);
  app.expectFailedRequests(/\/numbers\//);
  await app.open(`/devices/${car.id}/numbers`);
  await page.getByRole('button', { name: /^Uncle Tom/ }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+49 170 7654320');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This number is already in the list.')).toBeVisible();
});

captureScreen('contacts-empty', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}/contacts`);
  await expect(page.getByText('SOS calls no one')).toBeVisible();
});

captureScreen('contacts', async ({ page, app, createAccount }) => {
  const parent = await createAccount({ displayName: 'Anna', phone: `+49151${String(Date.now()).slice(-8)}` });
  const watch = await parent.createDevice('watch');
  await addEntries(parent, watch.id, 2);
  await parent.api.patch(`/devices/${watch.id}`, { rejectUnknown: true });
  await app.open(`/devices/${watch.id}/contacts`, parent);
  await expect(page.getByText('Can always call')).toBeVisible();
});

captureScreen('contacts-viewer', async ({ page, app, account, createViewer }) => {
  const watch = await account.createDevice('watch');
  await addEntries(account, watch.id, 1);
  await app.open(`/devices/${watch.id}/contacts`, await createViewer(watch));
  await page.getByText('Jonas (you)').scrollIntoViewIfNeeded();
});
