import { useState, type ReactNode } from 'react';

import { useProfile } from '@/api/profile';
import type { Device, User } from '@/api/types';
import { RowGroup } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';

import { BlockedOwners } from './BlockedOwners';
import { DiscoverySwitch } from './DiscoverySwitch';
import { FriendRow, IncomingRequestRow, OutgoingRequestRow } from './linkRows';
import { NearbySection, SEARCH_RADIUS_KM } from './NearbySection';
import { formatDistance, getLinkedPets, type PeerPet } from './peerPets';
import { PetRow } from './PetRow';
import { PetSheet } from './PetSheet';
import { useFriendLinks } from './queries';

const LINK_SECTIONS = [
  { relation: 'incoming', title: 'Requests', Row: IncomingRequestRow },
  { relation: 'friend', title: 'Friends', Row: FriendRow },
  { relation: 'outgoing', title: 'Sent requests', Row: OutgoingRequestRow },
] as const;

interface Props {
  device: Device;
  linkedPets: PeerPet[];
}

function OwnerContent({ device, linkedPets, user }: Props & { user: User }): ReactNode {
  // The pet outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ pet: PeerPet; isOpen: boolean }>();
  const openSheet = (pet: PeerPet): void => setSheet({ pet, isOpen: true });
  const closeSheet = (): void => setSheet((current) => current && { ...current, isOpen: false });
  return (
    <>
      <DiscoverySwitch user={user} />
      {LINK_SECTIONS.map(({ relation, title, Row }) => {
        const pets = linkedPets.filter((pet) => pet.relation === relation);
        return (
          pets.length > 0 && (
            <RowGroup key={relation} title={title}>
              {pets.map((pet) => (
                <Row key={pet.deviceId} device={device} pet={pet} onSelect={openSheet} />
              ))}
            </RowGroup>
          )
        );
      })}
      {user.petDiscoverable ? (
        <NearbySection device={device} linkedPets={linkedPets} onSelect={openSheet} />
      ) : (
        <EmptyState
          icon="paw"
          title="Meet pets nearby"
          message={`Turn on Discoverable to see pets within ${formatDistance(SEARCH_RADIUS_KM, user.units)} of ${device.name} and chat with their owners.`}
        />
      )}
      <BlockedOwners deviceId={device.id} />
      {sheet && <PetSheet device={device} {...sheet} onClose={closeSheet} />}
    </>
  );
}

function ViewerContent({ device, linkedPets }: Props): ReactNode {
  const note = `Only the owner can find friends for ${device.name} and chat with them.`;
  if (linkedPets.length === 0) return <EmptyState icon="paw" title="No friends yet" message={note} />;
  return (
    <RowGroup note={note}>
      {linkedPets.map((pet) => (
        <PetRow key={pet.deviceId} pet={pet} subtitle={pet.species} />
      ))}
    </RowGroup>
  );
}

export function PetFriendsScreen(): ReactNode {
  const device = useCurrentDevice();
  const linksQuery = useFriendLinks(device.id);
  const profileQuery = useProfile();
  return (
    <Screen title="Pet friends" subtitle={device.name}>
      <QueryView query={linksQuery}>
        {(links) => {
          const props = { device, linkedPets: getLinkedPets(links, device.id) };
          if (device.role !== 'owner') return <ViewerContent {...props} />;
          return <QueryView query={profileQuery}>{(user) => <OwnerContent {...props} user={user} />}</QueryView>;
        }}
      </QueryView>
    </Screen>
  );
}
