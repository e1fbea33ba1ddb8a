import { offsetCoordinate } from '@/lib/geo';
import type { PhoneLocation, Unsubscribe } from '@/services/types';

import town from '../town.json';

const PHONE_COORDINATE = offsetCoordinate(town.center, -120, -90);
const PHONE_HEADING_DEG = 20;

function reportOnce<Value>(value: Value, listener: (value: Value) => void): Unsubscribe {
  const timer = setTimeout(() => listener(value));
  return () => clearTimeout(timer);
}

/** A phone that stands in the generated town, near the simulators. */
export const townPhoneLocation: PhoneLocation = {
  getCoordinate: async () => PHONE_COORDINATE,
  watchCoordinate: (listener) => reportOnce(PHONE_COORDINATE, listener),
  watchHeading: (listener) => reportOnce(PHONE_HEADING_DEG, listener),
};
