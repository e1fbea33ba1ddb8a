import { expect } from '@playwright/test';

import type { Device, Schemas } from '@/api/types';

import type { Account, BoundDevice, DeviceOptions } from './support/account';

type FriendLink = Schemas['FriendLinkRead'];

export interface OwnedPet {
  account: Account;
  pet: Device;
}

/** Returns a location far from that of any other test, because all tests share one server. */
export function createIsolatedLocation(): { lat: number; lon: number } {
  return { lat: -Math.random() * 50, lon: Math.random() * 340 - 170 };
}

export async function createDiscoverablePet(account: Account, options: DeviceOptions): Promise<OwnedPet> {
  await account.api.patch('/me', { petDiscoverable: true });
  return { account, pet: await account.createDevice('pet', options) };
}

export async function waitUntilNearby({ account, pet }: OwnedPet, peer: OwnedPet): Promise<void> {
  await expect
    .poll(async () => (await account.api.get<unknown[]>(`/devices/${pet.id}/nearby-pets`)).data, { timeout: 20_000 })
    .toContainEqual(expect.objectContaining({ deviceId: peer.pet.id }));
}

export async function requestFriendship(sender: OwnedPet, recipient: OwnedPet): Promise<FriendLink> {
  await waitUntilNearby(sender, recipient);
  const request = { toDeviceId: recipient.pet.id };
  return (await sender.account.api.post<FriendLink>(`/devices/${sender.pet.id}/friends`, request)).data;
}

/** Returns the id of the friends' thread. */
export async function befriendPets(first: OwnedPet, second: OwnedPet): Promise<string> {
  await requestFriendship(first, second);
  const { threadId } = await requestFriendship(second, first);
  if (!threadId) throw new Error('crossing requests made no thread');
  return threadId;
}

export async function shakeWatches(first: BoundDevice<'watch'>, second: BoundDevice<'watch'>): Promise<void> {
  await Promise.all([first, second].map(({ simulator }) => simulator.perform({ kind: 'shake' })));
  await expect.poll(async () => (await first.simulator.getState()).friendWireIds).toContain(second.simulator.wireId);
}
