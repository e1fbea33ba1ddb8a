import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { BindButton } from '@/features/devices/BindButton';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { useDevices } from '@/features/devices/queries';

import { useSharingSummaries } from './queries';
import { SharingInbox } from './SharingInbox';
import { describeDeviceSharing } from './wording';

function NoDevices(): ReactNode {
  return (
    <EmptyState
      icon="people"
      title="Nothing to share yet"
      message="Bind a device, then invite family to follow it too."
    >
      <BindButton />
    </EmptyState>
  );
}

export function CoGuardiansScreen(): ReactNode {
  const cardStyle = useCardStyle();
  const query = useDevices();
  const summaries = useSharingSummaries().data;

  function describeDevice({ id, role }: Device): string {
    if (role === 'viewer') return 'Shared with you';
    const summary = summaries?.find(({ deviceId }) => deviceId === id);
    return summary ? describeDeviceSharing(summary) : 'You are the owner';
  }

  return (
    <ListScreen
      title="Co-guardians"
      subtitle="Choose a device to invite or remove people"
      header={<SharingInbox maxCount={Infinity} />}
      list={{
        data: query.data ?? [],
        extraData: summaries,
        keyExtractor: ({ id }) => id,
        ListEmptyComponent: <QueryView query={query}>{() => <NoDevices />}</QueryView>,
        renderItem: ({ item }) => (
          <ListRow
            leading={<DeviceAvatar device={item} />}
            title={item.name}
            subtitle={describeDevice(item)}
            style={cardStyle}
            onPress={() => router.push(`/devices/${item.id}/sharing`)}
          />
        ),
      }}
    />
  );
}
