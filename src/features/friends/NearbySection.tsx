import { differenceInHours } from 'date-fns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button, IconButton } from '@/components/Button';
import { RowGroup, SectionTitle } from '@/components/Card';
import { EmptyState, QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';

import type { PetRowProps } from './linkRows';
import { describePet, formatDistance, getDiscoveredPets, type PeerPet } from './peerPets';
import { PetRow } from './PetRow';
import { useNearbyPets, useRequestFriendship } from './queries';

export const SEARCH_RADIUS_KM = 3;
const MAX_FIX_AGE_H = 24;

interface Props {
  device: Device;
  linkedPets: PeerPet[];
  onSelect: (pet: PeerPet) => void;
}

function NearbyRow({ device, pet, onSelect }: PetRowProps): ReactNode {
  const isOnline = useIsOnline();
  const units = useUnits();
  const request = useRequestFriendship(device.id);
  const action =
    pet.relation === 'declined' ? (
      <Text variant="caption" color="textMuted">
        Declined
      </Text>
    ) : (
      <IconButton
        icon="person-add"
        color="accent"
        label={`Add ${pet.name}`}
        isDisabled={!isOnline || request.isPending}
        onPress={() => request.mutate({ toDeviceId: pet.deviceId })}
      />
    );
  return <PetRow pet={pet} subtitle={describePet(pet, units)} onPress={() => onSelect(pet)} action={action} />;
}

function NearbyList({ device, linkedPets, onSelect }: Props): ReactNode {
  const query = useNearbyPets(device.id);
  const radius = formatDistance(SEARCH_RADIUS_KM, useUnits());
  return (
    <QueryView query={query}>
      {(nearbyPets) => {
        const pets = getDiscoveredPets(nearbyPets, linkedPets);
        if (pets.length === 0) {
          const title = nearbyPets.length > 0 ? 'No other pets nearby' : 'No pets nearby yet';
          const message = `Pets within ${radius} of ${device.name} show up here when their owners turn on Discoverable.`;
          return <EmptyState icon="paw" title={title} message={message} />;
        }
        return (
          <RowGroup note={`Distances are approximate, and measured from ${device.name}'s collar.`}>
            {pets.map((pet) => (
              <NearbyRow key={pet.deviceId} device={device} pet={pet} onSelect={onSelect} />
            ))}
          </RowGroup>
        );
      }}
    </QueryView>
  );
}

export function NearbySection(props: Props): ReactNode {
  const { id, name, lastFixAt } = props.device;
  const now = useNow(60_000);
  const hasRecentFix = lastFixAt !== null && differenceInHours(now, lastFixAt) < MAX_FIX_AGE_H;
  return (
    <>
      <SectionTitle>Nearby</SectionTitle>
      {hasRecentFix ? (
        <NearbyList {...props} />
      ) : (
        <EmptyState
          icon="locate"
          color="warning"
          title="No recent location"
          message={`Finding pets needs a location from the last 24 hours. Take ${name}'s collar outside, and it reports one.`}
        >
          <Button label="Open live map" variant="secondary" onPress={() => router.navigate(`/devices/${id}/map`)} />
        </EmptyState>
      )}
    </>
  );
}
