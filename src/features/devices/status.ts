import { differenceInSeconds } from 'date-fns';

import type { Device, DeviceType, Position } from '@/api/types';
import { formatMoment } from '@/lib/time';
import { formatQuantity, getSpeedQuantity, type Units } from '@/lib/units';
import type { MapMarker } from '@/services/map/types';

const STALE_AGE_S = 5 * 60;
export const LOW_BATTERY_PERCENT = 20;

export function isFixStale({ lastFixAt }: Device, now: number): boolean {
  return lastFixAt !== null && differenceInSeconds(now, lastFixAt) > STALE_AGE_S;
}

/** Whether the last position tells where the device is now. */
export function isPositionCurrent(device: Device, now: number): boolean {
  return device.online && device.lastFixAt !== null && device.gpsFixed !== false && !isFixStale(device, now);
}

export function hasLowBattery({ battery }: Device): boolean {
  return battery !== null && battery <= LOW_BATTERY_PERCENT;
}

export function describeMovement(status: Position['status'], deviceType: DeviceType): string {
  if (status === 'moving') return 'Moving';
  if (deviceType !== 'vehicle') return 'Not moving';
  return status === 'ignitionOff' ? 'Parked' : 'Stopped';
}

function describeLastFix({ place }: Device, position: Position, now: number): string {
  const where = place && !place.leftAt ? ` at ${place.name},` : '';
  return `last seen${where} ${formatMoment(position.ts, now)}`;
}

/** Returns what a person wants to know first. An old position is never worded as the present one. */
export function describeDevice(device: Device, units: Units, now: number): string {
  const { lastPosition: position, place, type } = device;
  if (!position) return device.online ? 'Connected · waiting for GPS' : 'Offline · no location yet';
  if (!isPositionCurrent(device, now)) {
    const connection = device.gpsFixed === false ? 'No GPS signal' : 'Connected';
    return `${device.online ? connection : 'Offline'} · ${describeLastFix(device, position, now)}`;
  }
  if (type === 'vehicle' && position.status === 'moving') {
    return `Moving · ${formatQuantity(getSpeedQuantity(position.speedKmh, units))}`;
  }
  const movement = describeMovement(position.status, type);
  if (!place) return movement;
  if (place.leftAt) return `${movement} · left ${place.name} ${formatMoment(place.leftAt, now)}`;
  if (type === 'pet') return `Inside ${place.name}`;
  return place.enteredAt ? `At ${place.name} since ${formatMoment(place.enteredAt, now)}` : `At ${place.name}`;
}

/** Returns the marker of `device`, or none before its first fix. */
export function getDeviceMarkers(device: Device, now: number): (MapMarker & { kind: 'device' })[] {
  if (!device.lastPosition) return [];
  const { lat, lon } = device.lastPosition;
  return [
    {
      id: device.id,
      kind: 'device',
      deviceType: device.type,
      coordinate: { lat, lon },
      isStale: !isPositionCurrent(device, now),
      accessibilityLabel: `${device.name} on the map`,
    },
  ];
}
