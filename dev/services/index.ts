import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { LabelScanner } from './LabelScanner';
import { TownMapView } from './map/TownMapView';
import { townPhoneLocation } from './phoneLocation';
import { createOutboxPushGateway } from './pushGateway';

/** Each module is evaluated only on its own platform, because the other platform lacks the APIs that it imports. */
function loadPlatformServices(): typeof import('./browser') | typeof import('@/services/phoneServices') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return Platform.OS === 'web' ? require('./browser') : require('@/services/phoneServices');
}

export function createDevServices(apiUrl: string): Services {
  return {
    ...loadPlatformServices(),
    apiUrl,
    phoneLocation: townPhoneLocation,
    pushGateway: createOutboxPushGateway(apiUrl),
    crashReporter: { reportError: (error) => console.error(error) },
    MapView: TownMapView,
    Scanner: LabelScanner,
  };
}
