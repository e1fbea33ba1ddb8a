import type { Position } from '@/api/types';
import { computeBearingDeg, computeDistanceM, type Coordinate } from '@/lib/geo';
import { formatQuantity, getCompassPoint, getLengthQuantity, type Units } from '@/lib/units';

const MIN_DIRECTION_DISTANCE_M = 15;
const COMPASS_WORDS: Partial<Record<string, string>> = { N: 'north', E: 'east', S: 'south', W: 'west' };

interface PetDirection {
  distanceText: string;
  directionText: string;
  /** Null when the phone is within the error of the fix, where a bearing would be noise. */
  bearingDeg: number | null;
}

export function describeDirection(phone: Coordinate, position: Position, units: Units): PetDirection {
  const distanceM = computeDistanceM(phone, position);
  const errorRadiusM = Math.max(position.accuracyM, MIN_DIRECTION_DISTANCE_M);
  if (distanceM <= errorRadiusM) {
    const radiusText = formatQuantity(getLengthQuantity(errorRadiusM, units));
    return { distanceText: `Within ${radiusText}`, directionText: 'of you. Look around and call.', bearingDeg: null };
  }
  const bearingDeg = computeBearingDeg(phone, position);
  const compassWord = [...getCompassPoint(bearingDeg)].map((letter) => COMPASS_WORDS[letter]).join('');
  return {
    distanceText: formatQuantity(getLengthQuantity(distanceM, units)),
    directionText: `${compassWord} of you`,
    bearingDeg,
  };
}
