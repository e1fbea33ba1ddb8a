import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { useNow } from '@/lib/useNow';

import { useSchoolGuard } from './queries';
import { summarizeSchoolDay } from './schoolDay';

export function SchoolGuardTile({ device }: { device: Device }): ReactNode {
  const guard = useSchoolGuard(device.id).data;
  const now = useNow(30_000);
  const summary = guard && summarizeSchoolDay(guard, device.timeZone, now);
  return (
    <FeatureTile
      icon="school"
      title="School guard"
      subtitle={summary?.shortTitle ?? (guard === null ? 'Not set up' : 'Arrival alarms')}
      isHighlighted={summary?.color === 'danger'}
      href={`/devices/${device.id}/school-guard`}
    />
  );
}
