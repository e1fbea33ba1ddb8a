import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { ConfirmationHost } from '@/components/confirmation';
import { PlainStack } from '@/components/PlainStack';
import { ToastHost } from '@/components/toast';
import { useSessionStore } from '@/stores/session';
import { useTheme } from '@/theme';

import { OfflineFrame } from './OfflineFrame';
import { useConnectivityMonitor } from './useConnectivityMonitor';

export function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  useConnectivityMonitor();
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.background), [colors.background]);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <OfflineFrame text={isSignedIn ? 'Offline — showing saved data' : 'Offline — connect to sign in'}>
          <PlainStack>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </PlainStack>
        </OfflineFrame>
      </BottomSheetModalProvider>
      <ToastHost />
      <ConfirmationHost />
    </>
  );
}
