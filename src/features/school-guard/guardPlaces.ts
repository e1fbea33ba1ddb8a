import { getCircleCorners, type Coordinate } from '@/lib/geo';
import type { MapCircle } from '@/services/map/types';

import type { SchoolGuard } from './queries';

export const GUARD_RADIUS_M = 200;
export const PLACE_LABELS = { home: 'Home', school: 'School' } as const;

export type PlaceKind = keyof typeof PLACE_LABELS;
export type GuardPlaces = Record<PlaceKind, Coordinate | null>;

export function getGuardPlaces(guard: SchoolGuard): GuardPlaces {
  return { home: { lat: guard.homeLat, lon: guard.homeLon }, school: { lat: guard.schoolLat, lon: guard.schoolLon } };
}

/** Leaves out a place that is not set. */
export function listPlaces(places: GuardPlaces): { kind: PlaceKind; coordinate: Coordinate }[] {
  return (['home', 'school'] as const).flatMap((kind) => (places[kind] ? [{ kind, coordinate: places[kind] }] : []));
}

export function getPlaceCircles(places: GuardPlaces, color: string): MapCircle[] {
  return listPlaces(places).map(({ kind, coordinate }) => ({
    id: kind,
    center: coordinate,
    radiusM: GUARD_RADIUS_M,
    color,
  }));
}

export function getPlaceBounds(places: GuardPlaces, marginM = GUARD_RADIUS_M): Coordinate[] {
  return listPlaces(places).flatMap(({ coordinate }) => getCircleCorners(coordinate, marginM));
}
