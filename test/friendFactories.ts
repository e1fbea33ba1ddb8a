import type { FriendLink, NearbyPet } from '@/features/friends/queries';

/** An accepted request from Biscuit (`pet-2`) to `pet-1`. */
export function createFriendLink(fields: Partial<FriendLink> = {}): FriendLink {
  return {
    id: 'link-1',
    fromDeviceId: 'pet-2',
    toDeviceId: 'pet-1',
    state: 'accepted',
    origin: 'nearby',
    createdAt: '2020-01-06T09:00:00Z',
    peerName: 'Biscuit',
    peerSpecies: 'Dog',
    peerPhotoUrl: null,
    threadId: 'thread-1',
    ...fields,
  };
}

export function createNearbyPet(fields: Partial<NearbyPet> = {}): NearbyPet {
  return { deviceId: 'pet-2', petName: 'Biscuit', species: 'Dog', photoUrl: null, distanceKm: 1.5, ...fields };
}
