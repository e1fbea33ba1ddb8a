import type { ErrorTexts } from '@/api/errors';
import type { DeviceType } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatMoment, formatScheduleRange, formatWeekdays } from '@/lib/time';

import type { Fence } from './outline';
import { OUTLINE_ERROR_TEXTS } from './outlineError';
import { MAX_FENCE_COUNT } from './queries';

interface FenceWording {
  icon: IconName;
  title: string;
  /** One fence, in the middle of a sentence. */
  noun: string;
  exampleName: string;
  examplePlaces: string;
}

const VEHICLE_WORDING: FenceWording = {
  icon: 'scan',
  title: 'Fences',
  noun: 'fence',
  exampleName: 'Home, Work, Garage…',
  examplePlaces: 'home, work or a car park',
};

export const FENCE_WORDING: Record<DeviceType, FenceWording> = {
  vehicle: VEHICLE_WORDING,
  watch: {
    ...VEHICLE_WORDING,
    exampleName: "Playground, Grandma's…",
    examplePlaces: "the playground, a club or Grandma's",
  },
  pet: {
    icon: 'shield-checkmark',
    title: 'Safe areas',
    noun: 'safe area',
    exampleName: 'Garden, Park…',
    examplePlaces: 'your home or garden',
  },
};

export function describeFenceLimit(deviceType: DeviceType): string {
  return `You can save up to ${MAX_FENCE_COUNT} ${FENCE_WORDING[deviceType].noun}s. Delete one to add another.`;
}

export function getFenceErrorTexts(deviceType: DeviceType): ErrorTexts {
  return {
    fence_limit: describeFenceLimit(deviceType),
    fence_self_intersecting: OUTLINE_ERROR_TEXTS.selfIntersecting,
    fence_too_small: OUTLINE_ERROR_TEXTS.tooSmall,
  };
}

export function isAllDay({ start, end }: { start: string; end: string }): boolean {
  return start === '00:00' && end === '00:00';
}

export function describeHours(hours: { start: string; end: string }): string {
  return isAllDay(hours) ? 'All day' : formatScheduleRange(hours);
}

export function describeTriggers({ active, onEnter, onExit }: Fence): string {
  if (!active) return 'Alarms paused';
  if (onEnter && onExit) return 'Alarms on entering and leaving';
  if (onEnter) return 'Alarms on entering';
  return onExit ? 'Alarms on leaving' : 'Alarms off';
}

export function describeSchedule({ schedule }: Fence): string {
  if (!schedule) return 'At all times';
  const days = formatWeekdays(schedule.days);
  return isAllDay(schedule) ? days : `${days} ${describeHours(schedule)}`;
}

/** An old position is never worded as the present one. */
export function describePresence({ isInside, crossedAt }: Fence, isPositionCurrent: boolean, now: number): string {
  if (isInside === null) return 'Waiting for a location';
  if (!isPositionCurrent) return isInside ? 'Last seen inside' : 'Last seen outside';
  const side = isInside ? 'Inside' : 'Outside';
  return crossedAt ? `${side} since ${formatMoment(crossedAt, now)}` : `${side} now`;
}
