import { choosePhoto, createCollar, recordComeHomeClip, sendCorrection, startRecording } from './pet-actions';
import { expect, HOME, test } from './support';

test('records the come-home call and plays it on the collar', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await app.open(`/devices/${collar.id}/pet-actions`);
  await recordComeHomeClip(page);
  await page.getByRole('button', { name: 'Save call' }).click();

  await page.getByRole('button', { name: 'Come home' }).click();

  await expect(page.getByText('Delivered')).toBeVisible();
  expect((await collar.simulator.getState()).receivedClipDurationsS).toHaveLength(1);
});

test('sends a voice clip to the collar', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await app.open(`/devices/${collar.id}/pet-actions`);
  await startRecording(page, 'Send voice');

  await page.getByRole('button', { name: 'Send recording' }).click();

  await expect(page.getByRole('button', { name: 'Send voice, Delivered' })).toBeVisible();
  expect((await collar.simulator.getState()).receivedClipDurationsS).toHaveLength(1);
});

test('rings the collar', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await app.open(`/devices/${collar.id}/pet-actions`);

  await page.getByRole('button', { name: 'Ring' }).click();

  await expect(page.getByRole('button', { name: 'Ring, Delivered' })).toBeVisible();
  expect(await collar.simulator.getState()).toMatchObject({ ringCount: 1 });
});

test('listens until the screen is left', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await app.open(`/devices/${collar.id}/pet-actions`);
  await page.getByRole('button', { name: 'Start listening' }).click();
  await expect(page.getByText('Listening', { exact: true })).toBeVisible();
  expect(await collar.simulator.getState()).toMatchObject({ isStreaming: true });

  await page.getByRole('button', { name: 'Voice messages' }).click();

  await expect.poll(() => collar.simulator.getState()).toMatchObject({ isStreaming: false });
});

test('blocks the fourth correction with a wait notice (acceptance check 9)', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await app.open(`/devices/${collar.id}/pet-actions`);

  for (const remainingCount of [2, 1, 0]) {
    await sendCorrection(page, 3);
    await expect(page.getByText(`${remainingCount} of 3 left`)).toBeVisible();
  }

  await expect(page.getByText(/^Wait 9:\d\d$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send level 3…' })).toBeDisabled();
  await expect.poll(() => collar.simulator.getState()).toMatchObject({ correctionLevels: [3, 3, 3] });
});

test('saves the name, species and photo of a pet', async ({ page, app, account }) => {
  const collar = await createCollar(account);
  await app.open(`/devices/${collar.id}`);
  await page.getByRole('button', { name: /^Pet profile/ }).click();

  await choosePhoto(page, 'assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Pet profile, Cat' })).toBeVisible();
  expect(await account.getDevice(collar.id)).toMatchObject({ name: 'Biscuit', photoUrl: expect.any(String) });
});

test('starts, extends and ends lost mode', async ({ page, app, account }) => {
  const collar = await createCollar(account, { lat: HOME.lat + 0.0072, lon: HOME.lon });
  await app.open(`/devices/${collar.id}/lost-mode`);
  await expect(page.getByText('north of you')).toBeVisible();

  await page.getByRole('button', { name: 'Start lost mode' }).click();
  await expect.poll(() => collar.simulator.getState()).toMatchObject({ reportIntervalS: 10 });

  await page.getByRole('button', { name: 'Extend' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^59:/);

  await page.getByRole('button', { name: 'Found' }).click();
  await page.getByRole('button', { name: 'End lost mode' }).click();
  await expect.poll(() => collar.simulator.getState()).toMatchObject({ reportIntervalS: 60 });
});
