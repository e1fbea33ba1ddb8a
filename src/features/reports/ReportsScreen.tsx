import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { BindButton } from '@/features/devices/BindButton';
import { useDevices } from '@/features/devices/queries';
import { ThemeProvider } from '@/theme';

import { DeviceReport, ReportSkeleton } from './DeviceReport';

export function ReportsScreen(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId?: string }>();
  const query = useDevices();
  const devices = query.data ?? [];
  const device = devices.find(({ id }) => id === deviceId) ?? devices[0];

  if (device) {
    return (
      <ThemeProvider accent={device.type}>
        <DeviceReport device={device} devices={devices} onSelectDevice={(id) => router.setParams({ deviceId: id })} />
      </ThemeProvider>
    );
  }
  return (
    <Screen isTab title="Reports">
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {() => (
          <EmptyState
            icon="stats-chart"
            title="No reports yet"
            message="Bind a tracker, watch or collar to see its distance, alarms and battery day by day."
          >
            <BindButton />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
