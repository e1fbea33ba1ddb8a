import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';

import type { Fence } from './outline';
import { useFences } from './queries';
import { FENCE_WORDING } from './wording';

function summarizeFences(fences: Fence[] | undefined): string {
  if (!fences) return 'Exit alarms';
  if (fences.length === 0) return 'None yet';
  const activeCount = fences.filter((fence) => fence.active).length;
  return activeCount > 0 ? `${activeCount} active` : 'Paused';
}

export function FencesTile({ device }: { device: Device }): ReactNode {
  const { icon, title } = FENCE_WORDING[device.type];
  const subtitle = summarizeFences(useFences(device.id).data);
  return <FeatureTile icon={icon} title={title} subtitle={subtitle} href={`/devices/${device.id}/fences`} />;
}
