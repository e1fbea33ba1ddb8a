import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Screen } from '@/components/Screen';
import { QueryFallback } from '@/components/states';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';

import { useSchoolGuard, type SchoolGuard } from './queries';

interface Props {
  title: string;
  /** Returns the form, or null if it does not apply to `guard`. */
  children: (device: Device, guard: SchoolGuard | null) => ReactNode;
}

/** Loads the guard for an owner's form. Anyone else goes to the overview. */
export function GuardFormLoader({ title, children }: Props): ReactNode {
  const device = useCurrentDevice();
  const query = useSchoolGuard(device.id);
  if (query.data === undefined) {
    return (
      <Screen title={title} subtitle={device.name}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const form = device.role === 'owner' ? children(device, query.data) : null;
  return form ?? <Redirect href={`/devices/${device.id}/school-guard`} />;
}
