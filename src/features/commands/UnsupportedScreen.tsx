import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';

/** Stands in for the screen `title` when a link opens it for a device that lacks the feature. */
export function UnsupportedScreen({ title, device }: { title: string; device: Device }): ReactNode {
  const { icon, noun } = DEVICE_TYPES[device.type];
  return (
    <Screen title={title} subtitle={device.name}>
      <EmptyState icon={icon} title="Not available" message={`This ${noun} doesn't have this feature.`} />
    </Screen>
  );
}
