import { expect, test } from './support';

test('a class time reaches the watch, and leaves it when switched off', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await app.open(`/devices/${watch.id}`);
  await page.getByRole('button', { name: /^Class mode/ }).click();

  await page.getByRole('button', { name: 'Add class time' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const slotSwitch = page.getByRole('switch', { name: '08:00–12:00, Mon–Fri' });
  await expect(slotSwitch).toBeChecked();
  await expect(page.getByText('Saved on the watch')).toBeVisible();
  expect((await watch.simulator.getState()).classSlots).toEqual([expect.stringMatching(/^0?8:00-12:00-0111110$/)]);

  await slotSwitch.click();

  await expect(page.getByText('Class mode is off')).toBeVisible();
  await expect.poll(() => watch.simulator.getState()).toMatchObject({ classSlots: [] });
});

test('an offline watch gets the schedule when it reconnects', async ({ page, app, account }) => {
  const watch = await account.createDevice('watch');
  await watch.simulator.update({ isOnline: false });
  await account.api.post(`/devices/${watch.id}/class-slots`, { days: [1], start: '08:00', end: '12:00' });
  await app.open(`/devices/${watch.id}/class-mode`);
  await expect(page.getByText('Not on the watch yet')).toBeVisible();

  await watch.simulator.update({ isOnline: true });

  await expect(page.getByText('Saved on the watch')).toBeVisible();
});
