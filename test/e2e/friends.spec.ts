import { postText, typeAndSend } from './chat-actions';
import { befriendPets, createDiscoverablePet, createIsolatedLocation, shakeWatches } from './friend-actions';
import { expect, test } from './support';

/** Longer than one poll interval, after which a list shows another user's change. */
const POLL_TIMEOUT = { timeout: 25_000 };

test('two new users opt in, find each other, become friends and chat', async ({
  page,
  app,
  account,
  createAccount,
  createApp,
}) => {
  test.slow();
  const { lat, lon } = createIsolatedLocation();
  const neighbor = await createAccount();
  const pixel = await account.createDevice('pet', { name: 'Pixel', lat, lon });
  const biscuit = await neighbor.createDevice('pet', { name: 'Biscuit', lat: lat + 0.0135, lon });
  const neighborApp = await createApp(neighbor);
  await neighborApp.open(`/devices/${biscuit.id}/pet-friends`);
  await app.open(`/devices/${pixel.id}`);
  await page.getByRole('button', { name: 'Friends, Meet pets nearby' }).click();

  await page.getByRole('switch', { name: 'Discoverable' }).click();
  await expect(page.getByText('No pets nearby yet')).toBeVisible();
  await neighborApp.page.getByRole('switch', { name: 'Discoverable' }).click();
  await expect(neighborApp.page.getByText('About 1.5 km away')).toBeVisible(POLL_TIMEOUT);
  await neighborApp.page.getByRole('button', { name: 'Add Pixel' }).click();
  await page.getByRole('button', { name: 'Accept' }).click(POLL_TIMEOUT);
  await page.getByRole('button', { name: /Biscuit Say hello/ }).click();
  await typeAndSend(page, 'Park at five?');

  await expect(neighborApp.page.getByLabel('1 unread')).toBeVisible(POLL_TIMEOUT);
  await neighborApp.page.getByRole('button', { name: /Park at five\? 1 unread/ }).click();
  await typeAndSend(neighborApp.page, 'See you there');
  await expect(page.getByText('See you there', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('after a block, nothing more arrives', async ({ page, app, account, createAccount }) => {
  const location = createIsolatedLocation();
  const pixel = await createDiscoverablePet(account, { name: 'Pixel', ...location });
  const biscuit = await createDiscoverablePet(await createAccount(), { name: 'Biscuit', ...location });
  const threadId = await befriendPets(pixel, biscuit);
  await app.open(`/devices/${pixel.pet.id}/pet-friends`);

  await page.getByRole('button', { name: 'Options for Biscuit' }).click();
  await page.getByRole('button', { name: 'Block owner' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('No pets nearby yet')).toBeVisible();
  await expect(postText(biscuit.account, threadId, 'Hello?')).rejects.toMatchObject({ status: 404 });
  const request = biscuit.account.api.post(`/devices/${biscuit.pet.id}/friends`, { toDeviceId: pixel.pet.id });
  await expect(request).rejects.toMatchObject({ status: 404 });
  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByRole('button', { name: 'Add Biscuit' })).toBeVisible();
});

test('two watches shake, text each other, and lose the friendship when a parent removes it', async ({
  page,
  app,
  account,
  createAccount,
}) => {
  const location = createIsolatedLocation();
  const mila = await account.createDevice('watch', { name: 'Mila', ...location });
  const noah = await (await createAccount()).createDevice('watch', { name: 'Noah', ...location });
  await app.open(`/devices/${mila.id}/watch-friends`);
  await expect(page.getByText('No friends yet')).toBeVisible();

  await shakeWatches(mila, noah);
  await noah.simulator.perform({ kind: 'textFriend', friendWireId: mila.simulator.wireId, text: 'Hi 👋' });
  await expect.poll(() => mila.simulator.getState()).toMatchObject({ receivedTexts: ['Noah: Hi 👋'] });
  await page.getByRole('button', { name: 'Remove Noah' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No friends yet')).toBeVisible();
  await expect.poll(() => mila.simulator.getState()).toMatchObject({ friendWireIds: [] });
  await expect.poll(() => noah.simulator.getState()).toMatchObject({ friendWireIds: [] });
});
