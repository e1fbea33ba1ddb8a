import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { formatClockTime } from '@/lib/time';

export function LostModeTile({ device: { id, lostModeUntil } }: { device: Device }): ReactNode {
  return (
    <FeatureTile
      icon="search"
      title="Lost mode"
      subtitle={lostModeUntil ? `On until ${formatClockTime(lostModeUntil)}` : 'Off'}
      isHighlighted={lostModeUntil !== null}
      href={`/devices/${id}/lost-mode`}
    />
  );
}
