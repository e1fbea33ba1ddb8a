export interface Coordinate {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps a longitude, or a difference of longitudes, to [-180, 180). */
export function wrapLongitude(lon: number): number {
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}

export function computeDistanceM(start: Coordinate, end: Coordinate): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing from `start` to `end`, in degrees clockwise from north. */
export function computeBearingDeg(start: Coordinate, end: Coordinate): number {
  const [startLat, endLat] = [start.lat * RADIANS_PER_DEGREE, end.lat * RADIANS_PER_DEGREE];
  const lonDelta = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(endLat);
  const north = Math.cos(startLat) * Math.sin(endLat) - Math.sin(startLat) * Math.cos(endLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Moves `origin` on its tangent plane, which is accurate for a few kilometers. */
export function offsetCoordinate(origin: Coordinate, northM: number, eastM: number): Coordinate {
  const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + northM / metersPerDegree,
    lon: wrapLongitude(origin.lon + eastM / (metersPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE))),
  };
}

/** Returns two opposite corners of the square around a circle, for fitting the camera to it. */
export function getCircleCorners(center: Coordinate, radiusM: number): Coordinate[] {
  return [offsetCoordinate(center, -radiusM, -radiusM), offsetCoordinate(center, radiusM, radiusM)];
}
