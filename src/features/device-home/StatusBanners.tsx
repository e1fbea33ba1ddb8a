import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Banner } from '@/components/Banner';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { hasLowBattery } from '@/features/devices/status';
import { formatMoment } from '@/lib/time';

/** Everything abnormal about `device`, the most urgent first. */
export function StatusBanners({ device, now }: { device: Device; now: number }): ReactNode {
  const { noun } = DEVICE_TYPES[device.type];
  const isVehicle = device.type === 'vehicle';
  const restoreAction = { label: 'Restore', onPress: () => router.push(`/devices/${device.id}/commands`) };
  return (
    <>
      {isVehicle && device.fuelCut && (
        <Banner
          tone="danger"
          icon="water"
          title="Fuel is cut"
          message="The engine won't run until the fuel is restored."
          action={device.role === 'owner' ? restoreAction : undefined}
        />
      )}
      {isVehicle && device.externalPower === false && (
        <Banner
          tone="danger"
          icon="flash-off"
          title="Power is cut"
          message="The tracker was disconnected from the vehicle and runs on its own battery."
        />
      )}
      {!device.online && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`The ${noun} is offline`}
          message={`Last contact ${formatMoment(device.lastSeenAt, now)}. It may be switched off or out of coverage.`}
        />
      )}
      {device.online && device.gpsFixed === false && (
        <Banner
          icon="home"
          title={`The ${noun} is connected, but has no GPS signal`}
          message="It's probably indoors. Its location updates when it's outside again."
        />
      )}
      {hasLowBattery(device) && (
        <Banner
          tone="warning"
          icon="battery-dead"
          title="Battery is low"
          message={`${device.battery}% left. ${isVehicle ? 'Check its power supply.' : `Charge the ${noun} soon.`}`}
        />
      )}
    </>
  );
}
