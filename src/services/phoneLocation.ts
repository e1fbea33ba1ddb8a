import * as Location from 'expo-location';

import type { Coordinate } from '@/lib/geo';

import type { PhoneLocation, Unsubscribe } from './types';

const RECENT_POSITION = { maxAge: 30_000, requiredAccuracy: 100 };

function convertToCoordinate({ coords }: Location.LocationObject): Coordinate {
  return { lat: coords.latitude, lon: coords.longitude };
}

/** A watch that cannot start (no permission, no compass, location switched off) reports nothing. */
function createUnsubscribe(pendingSubscription: Promise<Location.LocationSubscription>): Unsubscribe {
  const subscription = pendingSubscription.catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}

export const phoneLocation: PhoneLocation = {
  async getCoordinate() {
    const recentPosition = await Location.getLastKnownPositionAsync(RECENT_POSITION);
    return convertToCoordinate(
      recentPosition ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })),
    );
  },
  watchCoordinate: (listener) =>
    createUnsubscribe(
      Location.watchPositionAsync({ accuracy: Location.Accuracy.High, distanceInterval: 2 }, (position) =>
        listener(convertToCoordinate(position)),
      ),
    ),
  watchHeading: (listener) =>
    createUnsubscribe(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) => listener(trueHeading < 0 ? magHeading : trueHeading)),
    ),
};
