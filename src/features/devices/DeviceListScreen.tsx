import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUnits } from '@/api/profile';
import { IconButton } from '@/components/Button';
import { ListScreen, Screen } from '@/components/Screen';
import { EmptyState, QueryView, Skeleton } from '@/components/states';
import { SharingInbox } from '@/features/sharing/SharingInbox';
import { useNow } from '@/lib/useNow';
import { useIsOnline } from '@/stores/connectivity';

import { BindButton } from './BindButton';
import { DeviceCard } from './DeviceCard';
import { OverviewMap } from './OverviewMap';
import { useDevices } from './queries';

export function DeviceListScreen(): ReactNode {
  const query = useDevices();
  const units = useUnits();
  const isOnline = useIsOnline();
  const now = useNow(10_000);
  const devices = query.data ?? [];
  const action = (
    <IconButton icon="add" label="Bind a new device" onPress={() => router.push('/bind')} isDisabled={!isOnline} />
  );

  if (devices.length === 0) {
    return (
      <Screen isTab title="Devices" action={action}>
        <SharingInbox />
        <QueryView query={query} skeleton={<Skeleton heights={[240, 68, 68]} />}>
          {() => (
            <EmptyState
              icon="navigate-circle"
              title="No devices yet"
              message="Bind a vehicle tracker, a child's watch or a pet collar to see where it is."
            >
              <BindButton />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ListScreen
      isTab
      title="Devices"
      subtitle={`${devices.filter(({ online }) => online).length} of ${devices.length} online`}
      action={action}
      header={
        <>
          <SharingInbox />
          <OverviewMap devices={devices} now={now} />
        </>
      }
      list={{
        data: devices,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <DeviceCard device={item} units={units} now={now} />,
      }}
    />
  );
}
