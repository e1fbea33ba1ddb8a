import { wrapLongitude, type Coordinate } from '@/lib/geo';

import type { MapPadding } from './types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the center in world units: the Mercator plane is 1 wide, and `y` grows southward. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Size {
  camera: Camera;
}

const STREET_ZOOM = 16;
const MIN_ZOOM = 0;
const MAX_ZOOM = 20;
const MAX_FIT_ZOOM = 17;
const TILE_SIZE = 256;
const FIT_MARGIN = 36;
const MIN_FIT_SIZE = 40;
const MAX_LATITUDE = 85;
const EQUATOR_LENGTH_M = 40_075_016.686;
/** Yandex Maps projects the WGS 84 ellipsoid (EPSG:3395), not the sphere of Web Mercator. */
const ECCENTRICITY = 0.0818191908426;
const INVERSE_ITERATION_COUNT = 5;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function computeEllipsoidTerm(latRad: number): number {
  return ECCENTRICITY * Math.atanh(ECCENTRICITY * Math.sin(latRad));
}

/** Maps a difference of world `x` values to the shorter way around the globe. */
export function wrapWorldDelta(delta: number): number {
  return delta - Math.round(delta);
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectToWorld({ lat, lon }: Coordinate): Point {
  const latRad = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  const isometricLat = Math.atanh(Math.sin(latRad)) - computeEllipsoidTerm(latRad);
  return { x: lon / 360 + 0.5, y: 0.5 - isometricLat / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Coordinate {
  const isometricLat = (0.5 - y) * 2 * Math.PI;
  let latRad = 0;
  for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
    latRad = Math.atan(Math.sinh(isometricLat + computeEllipsoidTerm(latRad)));
  }
  return { lat: latRad / RADIANS_PER_DEGREE, lon: wrapLongitude((x - 0.5) * 360) };
}

export function convertWorldToScreen(point: Point, { camera, width, height }: Viewport): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: width / 2 + wrapWorldDelta(point.x - camera.x) * worldSize,
    y: height / 2 + (point.y - camera.y) * worldSize,
  };
}

export function projectToScreen(coordinate: Coordinate, viewport: Viewport): Point {
  return convertWorldToScreen(projectToWorld(coordinate), viewport);
}

export function unprojectFromScreen(point: Point, { camera, width, height }: Viewport): Coordinate {
  return unprojectFromWorld(panCamera(camera, { x: width / 2 - point.x, y: height / 2 - point.y }));
}

export function computePixelsPerMeter(lat: number, zoom: number): number {
  const latRad = lat * RADIANS_PER_DEGREE;
  const parallelScale = Math.cos(latRad) / Math.sqrt(1 - (ECCENTRICITY * Math.sin(latRad)) ** 2);
  return getWorldSize(zoom) / (EQUATOR_LENGTH_M * parallelScale);
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - offset.x / worldSize,
    y: clampValue(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Changes the zoom by `zoomDelta`. The coordinate under the screen point `focus` stays there. */
export function zoomCamera({ camera, width, height }: Viewport, zoomDelta: number, focus: Point): Camera {
  const offset = { x: focus.x - width / 2, y: focus.y - height / 2 };
  const focused = panCamera(camera, { x: -offset.x, y: -offset.y });
  return panCamera({ ...focused, zoom: clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) }, offset);
}

export function interpolateCamera(start: Camera, end: Camera, fraction: number): Camera {
  return {
    x: start.x + wrapWorldDelta(end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    zoom: start.zoom + (end.zoom - start.zoom) * fraction,
  };
}

/** Returns the narrowest box around `points`, which is the complement of the widest gap between their `x` values. */
function computeWorldBounds(points: Point[]): Point & Size {
  const xValues = Float64Array.from(points, (point) => point.x).sort();
  const yValues = Float64Array.from(points, (point) => point.y).sort();
  let [left, widestGap] = [0, -1];
  xValues.forEach((x, index) => {
    const gap = x - (xValues[index - 1] ?? xValues[xValues.length - 1]! - 1);
    if (gap > widestGap) [left, widestGap] = [x, gap];
  });
  const top = yValues[0]!;
  return { x: left, y: top, width: Math.max(0, 1 - widestGap), height: yValues[yValues.length - 1]! - top };
}

/** Centers `coordinates` in the area that `padding` leaves. Without `zoom`, it also zooms so that all are in view. */
export function fitCamera(coordinates: Coordinate[], size: Size, padding: Partial<MapPadding>, zoom?: number): Camera {
  if (coordinates.length === 0) return { x: 0.5, y: 0.5, zoom: 2 };
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const bounds = computeWorldBounds(coordinates.map(projectToWorld));
  const worldSize = Math.min(
    Math.max(MIN_FIT_SIZE, size.width - left - right - 2 * FIT_MARGIN) / bounds.width,
    Math.max(MIN_FIT_SIZE, size.height - top - bottom - 2 * FIT_MARGIN) / bounds.height,
  );
  const isSinglePoint = bounds.width + bounds.height < 1e-12;
  const fitZoom = isSinglePoint ? STREET_ZOOM : clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_FIT_ZOOM);
  return panCamera(
    { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2, zoom: zoom ?? fitZoom },
    { x: (left - right) / 2, y: (top - bottom) / 2 },
  );
}
