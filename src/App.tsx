import '@/lib/intlPolyfills';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import type { Services } from '@/services/types';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
