import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';

import { FenceEditor } from './FenceEditor';
import { FenceViewer } from './FenceViewer';
import type { Fence } from './outline';
import { useDeleteFence, useFences, useUpdateFence } from './queries';
import { FENCE_WORDING } from './wording';

function SavedFenceEditor({ device, fence }: { device: Device; fence: Fence }): ReactNode {
  const update = useUpdateFence(fence);
  const deletion = useDeleteFence(fence);
  return <FenceEditor device={device} fence={fence} onSave={update.mutateAsync} onDelete={deletion.mutateAsync} />;
}

export function FenceScreen(): ReactNode {
  const device = useCurrentDevice();
  const { fenceId } = useLocalSearchParams<{ fenceId: string }>();
  const query = useFences(device.id);
  const fence = query.data?.find(({ id }) => id === fenceId);
  const { icon, title, noun } = FENCE_WORDING[device.type];

  if (fence && device.role === 'owner') return <SavedFenceEditor device={device} fence={fence} />;
  if (fence) return <FenceViewer device={device} fence={fence} />;
  return (
    <Screen title={title} subtitle={device.name}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon={icon} title={`This ${noun} was deleted`} message="It raises no more alarms.">
            <Button label={`See all ${noun}s`} onPress={() => router.dismissTo(`/devices/${device.id}/fences`)} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
