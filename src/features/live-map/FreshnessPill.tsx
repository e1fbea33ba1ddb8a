import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Pill } from '@/components/Pill';
import { isFixStale, isPositionCurrent } from '@/features/devices/status';
import { formatTimeAgo } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';

/** The age of the last fix. It keeps its own clock, so the map does not render every second. */
export function FreshnessPill({ device }: { device: Device }): ReactNode {
  const now = useNow(1000);
  const isOnline = useIsOnline();
  if (!device.lastFixAt) return <Pill icon="ellipse" color="textMuted" label="No location yet" />;
  const age = formatTimeAgo(device.lastFixAt, now, { withSeconds: true });
  if (isFixStale(device, now)) return <Pill icon="time" color="warning" label={`Stale · ${age}`} />;
  if (isOnline && isPositionCurrent(device, now))
    return <Pill icon="ellipse" color="success" label={`Live · ${age}`} />;
  return <Pill icon="time" color="textMuted" label={`Last seen ${age}`} />;
}
