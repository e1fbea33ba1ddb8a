import { formatQuantity, getDistanceQuantity, type Units } from '@/lib/units';

import type { FriendLink, NearbyPet } from './queries';

type Relation = 'none' | 'incoming' | 'outgoing' | 'declined' | 'friend';

/** Another owner's pet, from a link, from the nearby list or from both. */
export interface PeerPet {
  deviceId: string;
  name: string;
  species: string;
  photoUrl: string | null;
  relation: Relation;
  link?: FriendLink;
  distanceKm?: number;
}

const MIN_DISTANCE_KM = 0.5;

function getRelation(link: FriendLink, deviceId: string): Relation {
  if (link.state === 'accepted') return 'friend';
  if (link.state === 'declined') return 'declined';
  return link.toDeviceId === deviceId ? 'incoming' : 'outgoing';
}

export function getLinkedPets(links: FriendLink[], deviceId: string): PeerPet[] {
  return links.map((link) => ({
    deviceId: link.fromDeviceId === deviceId ? link.toDeviceId : link.fromDeviceId,
    name: link.peerName,
    species: link.peerSpecies,
    photoUrl: link.peerPhotoUrl,
    relation: getRelation(link, deviceId),
    link,
  }));
}

/** Returns the pets of the nearby section: `nearbyPets`, except those that have a row in another section. */
export function getDiscoveredPets(nearbyPets: NearbyPet[], linkedPets: PeerPet[]): PeerPet[] {
  return nearbyPets
    .map(({ petName, ...pet }): PeerPet => {
      const linkedPet = linkedPets.find(({ deviceId }) => deviceId === pet.deviceId);
      return { ...pet, name: petName, relation: linkedPet?.relation ?? 'none', link: linkedPet?.link };
    })
    .filter(({ relation }) => relation === 'none' || relation === 'declined');
}

/** The space does not break, because the result goes into sentences. */
export function formatDistance(distanceKm: number, units: Units): string {
  return formatQuantity(getDistanceQuantity(distanceKm, units)).replace(' ', '\u00A0');
}

/** Returns "Dog · About 1.5 km away", without the parts that are unknown. */
export function describePet({ species, distanceKm }: PeerPet, units: Units): string {
  const distance = distanceKm && formatDistance(distanceKm, units);
  const distanceText = distanceKm === MIN_DISTANCE_KM ? `Within ${distance}` : `About ${distance} away`;
  return [species, distance && distanceText].filter(Boolean).join(' · ');
}
