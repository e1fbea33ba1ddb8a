import { z } from 'zod';

import type { Device } from '@/api/types';
import { computeDistanceM, type Coordinate } from '@/lib/geo';
import { weekdaysSchema } from '@/lib/validation';

import { getGuardPlaces } from './guardPlaces';
import { getGuardSettings, type GuardSettings, type SchoolGuard } from './queries';

/** Closer points cannot be told apart by a watch's GPS. */
const MIN_SEPARATION_M = 50;

function createPlaceSchema(message: string): z.ZodType<Coordinate, Coordinate | null> {
  return z.custom<Coordinate | null>().pipe(z.object({ lat: z.number(), lon: z.number() }, message));
}

export const guardFormSchema = z
  .object({
    home: createPlaceSchema('Choose Home, then tap the map where it is.'),
    school: createPlaceSchema('Choose School, then tap the map where it is.'),
    start: z.string(),
    end: z.string(),
    days: weekdaysSchema,
  })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'School has to end after it starts.' })
  .refine(({ home, school }) => computeDistanceM(home, school) >= MIN_SEPARATION_M, {
    path: ['school'],
    error: 'Home and school are in the same spot. Move one of them.',
  });

type GuardFormInput = z.input<typeof guardFormSchema>;

/** A new guard suggests the watch's position as home. */
export function getGuardFormValues({ lastPosition }: Device, guard: SchoolGuard | null): GuardFormInput {
  if (guard) return { ...getGuardPlaces(guard), start: guard.start, end: guard.end, days: guard.days };
  const home = lastPosition && { lat: lastPosition.lat, lon: lastPosition.lon };
  return { home, school: null, start: '08:00', end: '15:00', days: [1, 2, 3, 4, 5] };
}

export function buildGuardSettings(values: z.output<typeof guardFormSchema>, guard: SchoolGuard | null): GuardSettings {
  const { home, school, ...schedule } = values;
  return {
    ...(guard && getGuardSettings(guard)),
    ...schedule,
    homeLat: home.lat,
    homeLon: home.lon,
    schoolLat: school.lat,
    schoolLon: school.lon,
  };
}
