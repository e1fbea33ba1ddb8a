import type { Services } from '@/services/types';

import * as browserServices from './browser';
import { LabelScanner } from './LabelScanner';
import { TownMapView } from './map/TownMapView';
import { townPhoneLocation } from './phoneLocation';
import { createOutboxPushGateway } from './pushGateway';

export function createDevServices(apiUrl: string): Services {
  return {
    ...browserServices,
    apiUrl,
    phoneLocation: townPhoneLocation,
    pushGateway: createOutboxPushGateway(apiUrl),
    crashReporter: { reportError: (error) => console.error(error) },
    MapView: TownMapView,
    Scanner: LabelScanner,
  };
}
