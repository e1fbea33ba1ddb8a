import type { ReactNode, RefObject } from 'react';

import type { Device } from '@/api/types';
import { IconButton } from '@/components/Button';
import { usePermission } from '@/components/permissions';
import { showToast } from '@/components/toast';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import type { MapController } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';

/** The map buttons of an editor. They move the camera to the device or to the phone. */
export function CenterButtons(props: { device: Device; mapRef: RefObject<MapController | null> }): ReactNode {
  const { device, mapRef } = props;
  const { lastPosition } = device;
  const { phoneLocation } = useServices();
  const locationPermission = usePermission('location');

  async function centerOnPhone(): Promise<void> {
    const isGranted = await locationPermission.request();
    const coordinate = isGranted ? await phoneLocation.getCoordinate().catch(() => null) : null;
    if (coordinate) mapRef.current?.fitCoordinates([coordinate]);
    else showToast('Your location is off. Move the map with your fingers instead.', 'warning');
  }

  return (
    <>
      {lastPosition && (
        <IconButton
          icon={DEVICE_TYPES[device.type].icon}
          label={`Center on ${device.name}`}
          onPress={() => mapRef.current?.centerOn(lastPosition)}
        />
      )}
      <IconButton icon="person-circle-outline" label="Center on me" onPress={centerOnPhone} />
    </>
  );
}
