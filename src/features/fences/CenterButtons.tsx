import type { ReactNode, RefObject } from 'react';

import type { Device } from '@/api/types';
import { IconButton } from '@/components/Button';
import { showToast } from '@/components/toast';
import { useLocatePhone } from '@/components/useLocatePhone';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import type { MapController } from '@/services/map/types';

/** The map buttons of an editor. They move the camera to the device or to the phone. */
export function CenterButtons(props: { device: Device; mapRef: RefObject<MapController | null> }): ReactNode {
  const { device, mapRef } = props;
  const { lastPosition } = device;
  const locatePhone = useLocatePhone();

  async function centerOnPhone(): Promise<void> {
    const coordinate = await locatePhone();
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
