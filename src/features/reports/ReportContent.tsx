import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useUnits } from '@/api/profile';
import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { getOldestDate } from '@/features/playback/period';
import { toDateString } from '@/lib/dates';
import { useNow } from '@/lib/useNow';

import { ChartCard } from './ChartCard';
import type { ReportRange } from './ranges';
import { ReportTable } from './ReportTable';
import { createMetrics, listIntervals, sumStats, type Report } from './series';

interface Props {
  device: Device;
  range: ReportRange;
  report: Report;
  onSelectDay: (date: string) => void;
}

export function ReportContent({ device, range, report, onSelectDay }: Props): ReactNode {
  const { id, type, timeZone } = device;
  const units = useUnits();
  const nowMs = useNow(60_000);
  const metrics = useMemo(() => createMetrics(type, range, units), [type, range, units]);
  const intervals = useMemo(() => listIntervals(report, timeZone, nowMs), [report, timeZone, nowMs]);
  const total = sumStats(report.dailyStats);
  const { distance, moving, speed, alarms, battery } = metrics;
  const date = report.dailyStats[0]?.date ?? '';
  const hasPlayback = range === 'day' && total.distanceKm > 0 && date >= getOldestDate(toDateString(nowMs, timeZone));

  return (
    <>
      <Card>
        <StatRow
          stats={[distance, moving, speed, alarms].map(({ label, getQuantity }) => ({ label, ...getQuantity(total) }))}
        />
      </Card>
      <ChartCard metric={distance} intervals={intervals} />
      {hasPlayback && (
        <Button
          label="Play back this day"
          icon="play"
          variant="secondary"
          onPress={() => router.navigate(`/devices/${id}/playback?date=${date}`)}
        />
      )}
      <ChartCard metric={battery} intervals={intervals} isLevel />
      <ChartCard metric={moving} intervals={intervals} />
      <ChartCard metric={speed} intervals={intervals} />
      <ChartCard metric={alarms} intervals={intervals} />
      <ReportTable metrics={metrics} intervals={intervals} onSelectDay={onSelectDay} />
    </>
  );
}
