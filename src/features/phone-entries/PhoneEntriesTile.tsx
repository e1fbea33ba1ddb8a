import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { useIsOutOfSync } from '@/features/commands/SyncBanner';

import { getListDescription, MAX_ENTRY_COUNT } from './listDescription';
import { usePhoneEntries } from './queries';

function describeEntryCount(entryCount: number | undefined): string {
  if (entryCount === undefined) return 'Who can call';
  return entryCount === 0 ? 'None yet' : `${entryCount} of ${MAX_ENTRY_COUNT}`;
}

export function PhoneEntriesTile({ device }: { device: Device }): ReactNode {
  const { icon, tileTitle, routeSegment } = getListDescription(device);
  const entryCount = usePhoneEntries(device.id).data?.length;
  const isOutOfSync = useIsOutOfSync(device.id, 'syncNumbers');
  return (
    <FeatureTile
      icon={icon}
      title={tileTitle}
      subtitle={isOutOfSync ? 'Not synced yet' : describeEntryCount(entryCount)}
      isHighlighted={isOutOfSync}
      href={`/devices/${device.id}/${routeSegment}`}
    />
  );
}
