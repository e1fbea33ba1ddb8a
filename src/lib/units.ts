export type Units = 'metric' | 'imperial';

export interface Quantity {
  value: string;
  unit: string;
}

const KM_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** Converts kilometers to the user's long unit, and km/h to their speed unit. */
export function convertFromKm(km: number, units: Units): number {
  return units === 'metric' ? km : km / KM_PER_MILE;
}

export function convertToKm(value: number, units: Units): number {
  return units === 'metric' ? value : value * KM_PER_MILE;
}

export function getSpeedQuantity(speedKmh: number, units: Units): Quantity {
  return { value: convertFromKm(speedKmh, units).toFixed(0), unit: units === 'metric' ? 'km/h' : 'mph' };
}

export function getDistanceQuantity(distanceKm: number, units: Units): Quantity {
  const distance = convertFromKm(distanceKm, units);
  return { value: String(Number(distance.toFixed(distance < 100 ? 1 : 0))), unit: units === 'metric' ? 'km' : 'mi' };
}

/** For an accuracy, a radius or a short distance: uses meters or feet below 1,000 of them. */
export function getLengthQuantity(lengthM: number, units: Units): Quantity {
  const length = Math.round(units === 'metric' ? lengthM : lengthM / METERS_PER_FOOT);
  if (length >= 1000) return getDistanceQuantity(lengthM / 1000, units);
  return { value: String(length), unit: units === 'metric' ? 'm' : 'ft' };
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function getCompassPoint(headingDeg: number): string {
  return COMPASS_POINTS[Math.round(headingDeg / 45) % COMPASS_POINTS.length] ?? 'N';
}
