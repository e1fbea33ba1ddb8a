import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { useCurrentWeek } from '@/features/reports/queries';

import { MOVEMENT_WORDS } from './wording';

export function PlaybackTile({ device }: { device: Device }): ReactNode {
  const tripCount = useCurrentWeek(device)?.today?.tripCount;
  const noun = `${MOVEMENT_WORDS[device.type].trip.toLowerCase()}${tripCount === 1 ? '' : 's'}`;
  const subtitle = tripCount === undefined ? 'Past routes' : `${tripCount || 'No'} ${noun} today`;
  return <FeatureTile icon="play" title="Playback" subtitle={subtitle} href={`/devices/${device.id}/playback`} />;
}
