import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';

import { usePetProfile } from './queries';

export function PetProfileTile({ device }: { device: Device }): ReactNode {
  const species = usePetProfile(device.id).data?.species;
  return (
    <FeatureTile
      icon="paw"
      title="Pet profile"
      subtitle={species || 'Name and photo'}
      href={`/devices/${device.id}/pet-profile`}
    />
  );
}
