import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';
import { CameraScanner } from './CameraScanner';
import { createSentryCrashReporter } from './crashReporter';
import { createYandexMapView } from './map/yandex/createYandexMapView';
import { phoneLocation } from './phoneLocation';
import * as phoneServices from './phoneServices';
import { createEventStreamPushGateway } from './pushGateway';
import type { Services } from './types';

export function createNativeServices(): Services {
  const { sentryDsn, yandexMapsApiKey } = Constants.expoConfig?.extra ?? {};
  const crashReporter = createSentryCrashReporter(sentryDsn);
  return {
    ...phoneServices,
    apiUrl: resolveApiUrl(),
    crashReporter,
    phoneLocation,
    pushGateway: createEventStreamPushGateway(),
    MapView: createYandexMapView(yandexMapsApiKey, crashReporter),
    Scanner: CameraScanner,
  };
}
