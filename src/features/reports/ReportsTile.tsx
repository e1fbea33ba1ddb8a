import type { ReactNode } from 'react';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { FeatureTile } from '@/components/FeatureTile';
import { formatQuantity, getDistanceQuantity } from '@/lib/units';

import { useCurrentWeek } from './queries';

export function ReportsTile({ device }: { device: Device }): ReactNode {
  const units = useUnits();
  const total = useCurrentWeek(device)?.total;
  const subtitle = total ? `${formatQuantity(getDistanceQuantity(total.distanceKm, units))} this week` : 'Daily charts';
  return (
    <FeatureTile
      icon="stats-chart"
      title="Reports"
      subtitle={subtitle}
      opensTab
      href={`/reports?deviceId=${device.id}`}
    />
  );
}
