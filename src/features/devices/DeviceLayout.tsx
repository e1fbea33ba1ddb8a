import { router, useLocalSearchParams } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { PlainStack } from '@/components/PlainStack';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryFallback } from '@/components/states';
import { ThemeProvider } from '@/theme';

import { useDevice } from './queries';

const DeviceContext = createContext<Device | null>(null);

/** Returns the device of the enclosing /devices/[deviceId] route. */
export function useCurrentDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useCurrentDevice was called outside DeviceLayout');
  return device;
}

/** Loads the route's device, and gives its screens the accent of its type. */
export function DeviceLayout(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const query = useDevice(deviceId);

  if (query.data) {
    return (
      <DeviceContext value={query.data}>
        <ThemeProvider accent={query.data.type}>
          <PlainStack />
        </ThemeProvider>
      </DeviceContext>
    );
  }
  return (
    <Screen title="Device">
      {query.data === null ? (
        <EmptyState
          icon="unlink"
          title="This device isn't in your list"
          message="It was unbound, or its owner stopped sharing it with you."
        >
          <Button label="Go to Devices" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
