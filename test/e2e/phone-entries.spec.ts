import type { Page } from '@playwright/test';

import { expect, test } from './support';

async function submitEntry(page: Page, label: string, number: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(number);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('an authorized number reaches the tracker, which drops other callers', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await app.open(`/devices/${car.id}`);
  await page.getByRole('button', { name: /^Numbers/ }).click();

  await page.getByRole('button', { name: 'Add number' }).click();
  await submitEntry(page, 'Anna', '0049 (170) 765-4321');
  await expect(page.getByText('Saved on the tracker')).toBeVisible();
  await car.simulator.perform({ kind: 'receiveCall', number: '+491707654321' });
  await car.simulator.perform({ kind: 'receiveCall', number: '+491700000000' });

  expect((await car.simulator.getState()).calls).toEqual([
    { number: '+491707654321', isAccepted: true },
    { number: '+491700000000', isAccepted: false },
  ]);
});

test('edits and deletes a number', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle');
  await account.api.post(`/devices/${car.id}/numbers`, { label: 'Anna', number: '+491707654321' });
  await app.open(`/devices/${car.id}/numbers`);

  await page.getByRole('button', { name: /^Anna/ }).click();
  await submitEntry(page, 'Garage', '+49 30 901820');
  await expect.poll(() => car.simulator.getState()).toMatchObject({ allowedNumbers: ['+4930901820'] });
  await page.getByRole('button', { name: /^Garage/ }).click();
  await page.getByRole('button', { name: 'Delete number' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No numbers yet')).toBeVisible();
  await expect.poll(() => car.simulator.getState()).toMatchObject({ allowedNumbers: [] });
});

test('says that a stock tracker cannot filter callers', async ({ page, app, account }) => {
  const car = await account.createDevice('vehicle', { hasExtensions: false });
  await account.api.post(`/devices/${car.id}/numbers`, { label: 'Anna', number: '+491707654321' });

  await app.open(`/devices/${car.id}/numbers`);

  await expect(page.getByText("This tracker can't filter callers")).toBeVisible();
});

test('a contact, the SOS order and the caller policy reach the watch', async ({ page, app, createAccount }) => {
  const phone = `+49151${String(Date.now()).slice(-8)}`;
  const parent = await createAccount({ displayName: 'Anna', phone });
  const watch = await parent.createDevice('watch');
  await app.open(`/devices/${watch.id}/contacts`, parent);

  await page.getByRole('button', { name: 'Add contact' }).click();
  await submitEntry(page, 'Mum,]*', '+49 170 7654321');
  await page.getByRole('switch', { name: 'Reject unknown callers' }).click();

  await expect
    .poll(() => watch.simulator.getState())
    .toMatchObject({
      contacts: [
        { name: 'Mum,]*', number: '+491707654321' },
        { name: 'Anna', number: phone },
      ],
      sosNumbers: [phone, '+491707654321'],
      rejectsUnknownCallers: true,
    });
  await expect(page.getByText('Saved on the watch')).toBeVisible();
});
