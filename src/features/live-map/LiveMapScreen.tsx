import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';

import { LiveMap } from './LiveMap';
import { LocateButton } from './LocateButton';

export function LiveMapScreen(): ReactNode {
  const device = useCurrentDevice();
  if (device.lastPosition) return <LiveMap device={device} position={device.lastPosition} />;
  return (
    <Screen title="Live map" subtitle={device.name}>
      <EmptyState
        icon="navigate"
        title="No location yet"
        message={`Take the ${DEVICE_TYPES[device.type].noun} outside. Its first GPS location can take a few minutes.`}
      >
        <LocateButton device={device} variant="primary" />
      </EmptyState>
    </Screen>
  );
}
