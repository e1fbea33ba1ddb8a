import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';

export function PetActionsTile({ device }: { device: Device }): ReactNode {
  return (
    <FeatureTile
      icon="megaphone"
      title="Pet actions"
      subtitle={device.capabilities.includes('voice') ? 'Come home, voice' : 'Not on this collar'}
      href={`/devices/${device.id}/pet-actions`}
    />
  );
}
