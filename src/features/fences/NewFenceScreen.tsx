import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentDevice } from '@/features/devices/DeviceLayout';

import { FenceEditor } from './FenceEditor';
import { useCreateFence } from './queries';

export function NewFenceScreen(): ReactNode {
  const device = useCurrentDevice();
  const creation = useCreateFence(device.id);
  if (device.role !== 'owner') return <Redirect href={`/devices/${device.id}/fences`} />;
  return <FenceEditor device={device} onSave={creation.mutateAsync} />;
}
