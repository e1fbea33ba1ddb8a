import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { persistOptions, queryClient } from '@/api/queryClient';
import { ServicesProvider } from '@/services/ServicesProvider';
import type { Services } from '@/services/types';
import { usePreferencesStore } from '@/stores/preferences';
import { ThemeProvider } from '@/theme';

import { StartupGate } from './StartupGate';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = usePreferencesStore((state) => state.theme);
  return (
    <GestureHandlerRootView>
      <ServicesProvider value={services}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider scheme={preference === 'system' ? systemScheme : preference}>
            <StartupGate>{children}</StartupGate>
          </ThemeProvider>
        </PersistQueryClientProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
