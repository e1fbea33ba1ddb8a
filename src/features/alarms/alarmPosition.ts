import { differenceInSeconds } from 'date-fns';

import type { Alarm, Device } from '@/api/types';
import type { Coordinate } from '@/lib/geo';

export interface SosPosition extends Coordinate {
  fixAt: string;
  /** Whether the fix is from before the SOS, so that the device may have been elsewhere. */
  isLastKnown: boolean;
  accuracyM?: number;
  placeName?: string | null;
}

const MAX_CURRENT_FIX_AGE_S = 60;

export function getAlarmCoordinate({ lat, lon }: Alarm): Coordinate | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns the newest position of the device, because its first fix often arrives after the SOS. */
export function getSosPosition(alarm: Alarm, device: Device | null | undefined): SosPosition | null {
  const latest = device?.lastPosition;
  if (latest && (!alarm.fixAt || Date.parse(latest.ts) >= Date.parse(alarm.fixAt))) {
    const isLastKnown = differenceInSeconds(alarm.ts, latest.ts) > MAX_CURRENT_FIX_AGE_S;
    const placeName = device.place?.leftAt ? null : device.place?.name;
    return { lat: latest.lat, lon: latest.lon, fixAt: latest.ts, accuracyM: latest.accuracyM, placeName, isLastKnown };
  }
  const coordinate = getAlarmCoordinate(alarm);
  if (!coordinate || !alarm.fixAt) return null;
  return {
    ...coordinate,
    fixAt: alarm.fixAt,
    placeName: alarm.placeName,
    isLastKnown: alarm.fixFreshness !== 'current',
  };
}
