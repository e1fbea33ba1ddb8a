import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { useIsOutOfSync } from '@/features/commands/SyncBanner';
import { formatScheduleTime, formatWeekdays } from '@/lib/time';
import { useNow } from '@/lib/useNow';

import { useClassSlots } from './queries';
import { getScheduleState, getWeekTime, type ScheduleState } from './schedule';

function describeState(state: ScheduleState | undefined): string {
  if (!state) return 'Quiet at school';
  if (state.kind === 'off') return 'Off';
  if (state.kind === 'active') return `On until ${formatScheduleTime(state.end)}`;
  return `${state.dayOffset === 0 ? 'Today' : formatWeekdays([state.day])} at ${formatScheduleTime(state.start)}`;
}

export function ClassModeTile({ device }: { device: Device }): ReactNode {
  const slots = useClassSlots(device.id).data;
  const now = useNow(10_000);
  const state = slots && getScheduleState(slots, getWeekTime(now, device.timeZone));
  const isOutOfSync = useIsOutOfSync(device.id, 'classMode');
  return (
    <FeatureTile
      icon="book"
      title="Class mode"
      subtitle={isOutOfSync ? 'Not synced yet' : describeState(state)}
      isHighlighted={isOutOfSync || state?.kind === 'active'}
      href={`/devices/${device.id}/class-mode`}
    />
  );
}
