import type { DeviceType } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatDuration } from '@/lib/time';
import { formatQuantity, getLengthQuantity, type Quantity, type Units } from '@/lib/units';

import { getEntryDurationS, type TimelineEntry } from './route';

interface MovementWords {
  /** The caption of the time on trips. */
  moving: string;
  movingTime: string;
  trip: string;
  icon: IconName;
}

export const MOVEMENT_WORDS: Record<DeviceType, MovementWords> = {
  vehicle: { moving: 'Driving', movingTime: 'Drive time', trip: 'Trip', icon: 'car-sport' },
  watch: { moving: 'Moving', movingTime: 'Time on the move', trip: 'Trip', icon: 'walk' },
  pet: { moving: 'Active', movingTime: 'Active time', trip: 'Walk', icon: 'paw' },
};

/** Gives "47 min" below an hour, and "5:12 h" from there. */
export function getDurationQuantity(durationMin: number): Quantity {
  const minuteCount = Math.round(durationMin);
  if (minuteCount < 60) return { value: String(minuteCount), unit: 'min' };
  return { value: `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`, unit: 'h' };
}

export interface EntryDescription {
  entry: TimelineEntry;
  /** Counts trips and stops separately, from 1. */
  number: number;
  title: string;
  subtitle: string;
}

function getEntryTitle({ kind, startPlaceName, endPlaceName }: TimelineEntry, number: number, trip: string): string {
  if (kind === 'stop') return startPlaceName ? `Stop ${number} · ${startPlaceName}` : `Stop ${number}`;
  if (startPlaceName && endPlaceName) {
    return startPlaceName === endPlaceName
      ? `${trip} from ${endPlaceName} and back`
      : `${startPlaceName} to ${endPlaceName}`;
  }
  if (startPlaceName) return `${trip} from ${startPlaceName}`;
  return endPlaceName ? `${trip} to ${endPlaceName}` : `${trip} ${number}`;
}

export function describeEntries(entries: TimelineEntry[], deviceType: DeviceType, units: Units): EntryDescription[] {
  const counts = { trip: 0, stop: 0 };
  return entries.map((entry) => {
    const number = ++counts[entry.kind];
    const duration = formatDuration(getEntryDurationS(entry));
    const distance = formatQuantity(getLengthQuantity(entry.distanceKm * 1000, units));
    return {
      entry,
      number,
      title: getEntryTitle(entry, number, MOVEMENT_WORDS[deviceType].trip),
      subtitle: entry.kind === 'stop' ? duration : `${distance} · ${duration}`,
    };
  });
}
