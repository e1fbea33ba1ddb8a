import { createReadStream } from 'node:fs';
import path from 'node:path';

import { postText } from '../e2e/chat-actions';
import {
  befriendPets,
  createDiscoverablePet,
  createIsolatedLocation,
  requestFriendship,
  shakeWatches,
  waitUntilNearby,
  type OwnedPet,
} from '../e2e/friend-actions';
import { captureScreen, expect } from '../e2e/support';
import type { Account } from '../e2e/support/account';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/icon.png');
const DEGREES_PER_KM = 0.009;

type CreateAccount = () => Promise<Account>;

/** Returns Pixel, and a function that creates another owner's pet at a distance from Pixel. */
async function createNeighborhood(account: Account, createAccount: CreateAccount) {
  const { lat, lon } = createIsolatedLocation();
  async function createNeighbor(name: string, species: string, distanceKm: number): Promise<OwnedPet> {
    const options = { name, lat: lat + distanceKm * DEGREES_PER_KM, lon };
    const neighbor = await createDiscoverablePet(await createAccount(), options);
    await neighbor.account.api.put(`/devices/${neighbor.pet.id}/pet-profile`, { petName: name, species });
    return neighbor;
  }
  const pixel = await createDiscoverablePet(account, { name: 'Pixel', lat, lon });
  return { pixel, createNeighbor, route: `/devices/${pixel.pet.id}/pet-friends` };
}

async function uploadPhoto({ account, pet }: OwnedPet): Promise<void> {
  await account.api.putForm(`/devices/${pet.id}/pet-profile/photo`, { photo: createReadStream(PHOTO_PATH) });
}

async function createWatchWithFriends(account: Account, createAccount: CreateAccount) {
  const location = createIsolatedLocation();
  const watch = await account.createDevice('watch', location);
  const otherParent = await createAccount();
  for (const name of ['Noah', 'Александра Константинопольская-Петрова']) {
    await shakeWatches(watch, await otherParent.createDevice('watch', { name, ...location }));
  }
  return watch;
}

captureScreen('watch-empty', async ({ page, app, account }) => {
  await app.open(`/devices/${(await account.createDevice('watch')).id}/watch-friends`);
  await expect(page.getByText('No friends yet')).toBeVisible();
});

captureScreen('watch-list', async ({ page, app, account, createAccount }) => {
  await app.open(`/devices/${(await createWatchWithFriends(account, createAccount)).id}/watch-friends`);
  await expect(page.getByText('2 of 10')).toBeVisible();
});

captureScreen('watch-viewer-offline', async ({ page, app, account, createAccount, createViewer }) => {
  const watch = await createWatchWithFriends(account, createAccount);
  await app.open(`/devices/${watch.id}/watch-friends`, await createViewer(watch));
  await expect(page.getByText('2 of 10')).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

captureScreen('watch-error', async ({ page, app, account }) => {
  await app.failRequests(/\/friends$/);
  await app.open(`/devices/${(await account.createDevice('watch')).id}/watch-friends`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureScreen('pet-hidden', async ({ page, app, account }) => {
  await app.open(`/devices/${(await account.createDevice('pet')).id}/pet-friends`);
  await expect(page.getByText('Your pets are hidden')).toBeVisible();
});

captureScreen('pet-list', async ({ page, app, account, createAccount }) => {
  const { pixel, createNeighbor, route } = await createNeighborhood(account, createAccount);
  const [biscuit, luna, rex] = await Promise.all([
    createNeighbor('Biscuit', 'Dog', 1),
    createNeighbor('Luna', 'Cat', 1),
    createNeighbor('Rex', 'Dog', 0),
    createNeighbor('Барон Мюнхгаузен фон Пушистый Хвост', 'Maine Coon', 2),
  ]);
  await uploadPhoto(rex);
  await postText(
    biscuit.account,
    await befriendPets(pixel, biscuit),
    'Park at five? Biscuit has a new ball to show off',
  );
  await requestFriendship(luna, pixel);
  await app.open(route);
  await expect(page.getByText('Dog · Within 0.5 km')).toBeVisible();
});

captureScreen('pet-sheet', async ({ page, app, account, createAccount }) => {
  const { pixel, createNeighbor, route } = await createNeighborhood(account, createAccount);
  const rex = await createNeighbor('Rex', 'Dog', 1.5);
  await uploadPhoto(rex);
  await waitUntilNearby(pixel, rex);
  await app.open(route);
  await page.getByRole('button', { name: /^Rex/ }).click();
  await expect(page.getByRole('button', { name: 'Block owner' })).toBeVisible();
});

captureScreen('pet-blocked-offline', async ({ page, app, account, createAccount }) => {
  const { pixel, createNeighbor, route } = await createNeighborhood(account, createAccount);
  const [rex, luna] = await Promise.all([createNeighbor('Rex', 'Dog', 1), createNeighbor('Luna', 'Cat', 1)]);
  await requestFriendship(pixel, luna);
  await waitUntilNearby(pixel, rex);
  await account.api.post(`/devices/${pixel.pet.id}/pet-blocks`, { deviceId: rex.pet.id });
  await app.open(route);
  await expect(page.getByText('No other pets nearby')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeEnabled();
  await app.setOffline(true);
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeDisabled();
});

captureScreen('pet-no-location', async ({ page, app, account }) => {
  const { pet } = await createDiscoverablePet(account, { hasPosition: false });
  await app.open(`/devices/${pet.id}/pet-friends`);
  await expect(page.getByText('No recent location')).toBeVisible();
});

captureScreen('pet-loading', async ({ page, app, account, createAccount }) => {
  await app.holdRequests(/\/nearby-pets$/);
  await app.open((await createNeighborhood(account, createAccount)).route);
  await expect(page.getByRole('heading', { name: 'Nearby' })).toBeVisible();
});

captureScreen('pet-error', async ({ page, app, account, createAccount }) => {
  await app.failRequests(/\/(nearby-pets|pet-blocks)$/);
  await app.open((await createNeighborhood(account, createAccount)).route);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureScreen('pet-viewer', async ({ page, app, account, createAccount, createViewer }) => {
  const { pixel, createNeighbor, route } = await createNeighborhood(account, createAccount);
  await befriendPets(pixel, await createNeighbor('Biscuit', 'Dog', 1));
  await app.open(route, await createViewer(pixel.pet));
  await expect(page.getByText('Biscuit')).toBeVisible();
});
