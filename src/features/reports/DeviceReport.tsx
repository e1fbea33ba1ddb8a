import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Button, IconButton } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { OptionSheet } from '@/components/Sheet';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { useToday } from '@/lib/dates';
import { space } from '@/theme';

import { useReport } from './queries';
import { formatPeriod, getPeriodStart, type ReportRange } from './ranges';
import { ReportContent } from './ReportContent';
import { hasActivity, type Report } from './series';

const RANGE_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function ReportSkeleton(): ReactNode {
  return <Skeleton heights={[78, 230, 200]} />;
}

interface Props {
  device: Device;
  devices: Device[];
  onSelectDevice: (deviceId: string) => void;
}

function DevicePicker({ device, devices, onSelectDevice }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        label={device.name}
        icon={DEVICE_TYPES[device.type].icon}
        iconColor="accent"
        onPress={devices.length > 1 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        title="Device"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={devices.map(({ id, name, type }) => ({ value: id, label: name, icon: DEVICE_TYPES[type].icon }))}
        value={device.id}
        onChange={onSelectDevice}
      />
    </>
  );
}

function hasData({ dailyStats }: Report): boolean {
  return dailyStats.some((stat) => hasActivity(stat) || stat.minBattery !== null);
}

export function DeviceReport(props: Props): ReactNode {
  const { device } = props;
  const today = useToday(device.timeZone);
  const [range, setRange] = useState<ReportRange>('week');
  // Null follows the current date.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const startDate = getPeriodStart(range, selectedDate ?? today);
  const currentStartDate = getPeriodStart(range, today);
  const isCurrent = startDate >= currentStartDate;
  const query = useReport(device, range, startDate);

  function shiftPeriod(periodCount: number): void {
    const date = getPeriodStart(range, startDate, periodCount);
    setSelectedDate(date < currentStartDate ? date : null);
  }

  function showDay(date: string): void {
    setRange('day');
    setSelectedDate(date);
  }

  return (
    <Screen isTab title="Reports" subtitle={formatPeriod(range, startDate, today)} action={<DevicePicker {...props} />}>
      <View style={styles.periodControls}>
        <IconButton icon="chevron-back" label={`Previous ${range}`} onPress={() => shiftPeriod(-1)} />
        <View style={styles.ranges}>
          <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
        </View>
        <IconButton
          icon="chevron-forward"
          label={`Next ${range}`}
          isDisabled={isCurrent}
          onPress={() => shiftPeriod(1)}
        />
      </View>
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(report) =>
          hasData(report) ? (
            <ReportContent
              key={[device.id, range, startDate].join()}
              device={device}
              range={range}
              report={report}
              onSelectDay={showDay}
            />
          ) : (
            <EmptyState
              icon="stats-chart"
              title="Nothing recorded"
              message={`${device.name} reported no movement, alarms or battery level in this period.`}
            >
              <Button
                label={isCurrent ? `Show the ${range} before` : 'Back to today'}
                variant="secondary"
                onPress={() => (isCurrent ? shiftPeriod(-1) : setSelectedDate(null))}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodControls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ranges: { flex: 1 },
});
