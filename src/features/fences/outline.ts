import type { Schemas } from '@/api/types';
import { computeDistanceM, getCircleCorners, offsetCoordinate, wrapLongitude, type Coordinate } from '@/lib/geo';

export type Fence = Schemas['FenceRead'];
export type FenceShape = Schemas['FenceShape'];
type ShapeFields = Pick<Fence, 'shape' | 'points' | 'radiusM'>;

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 5000;
export const MIN_POINT_COUNT = 3;
export const MAX_POINT_COUNT = 20;
const RADIUS_PRECISION_M = 10;

/** A fence's geometry. `points` is a circle's center, a rect's opposite corners, or the vertices. It is empty until placed. */
export interface Outline {
  shape: FenceShape;
  points: Coordinate[];
  /** Only a circle sends it to the server. For another shape, it is the size to start from. */
  radiusM: number;
}

export function clampRadiusM(radiusM: number): number {
  return Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, Math.round(radiusM / RADIUS_PRECISION_M) * RADIUS_PRECISION_M));
}

export function parseOutline({ shape, points, radiusM }: ShapeFields): Outline {
  return { shape, points: points.map(([lat, lon]) => ({ lat, lon })), radiusM: radiusM ?? MIN_RADIUS_M };
}

export function serializeOutline({ shape, points, radiusM }: Outline): ShapeFields {
  return { shape, points: points.map(({ lat, lon }) => [lat, lon]), radiusM: shape === 'circle' ? radiusM : null };
}

/** Returns a circle or a square around `center`. A polygon starts with no vertices. */
export function createOutline(shape: FenceShape, center: Coordinate | null, radiusM: number): Outline {
  if (!center || shape === 'polygon') return { shape, points: [], radiusM };
  const corners = [offsetCoordinate(center, radiusM, -radiusM), offsetCoordinate(center, -radiusM, radiusM)];
  return { shape, points: shape === 'circle' ? [center] : corners, radiusM };
}

/** Returns the vertices of a polygon or a rect, and the corners of the square around a circle. */
export function getVertices({ shape, points, radiusM }: Outline): Coordinate[] {
  const [first, second] = points;
  if (shape === 'circle' && first) return getCircleCorners(first, radiusM);
  if (shape === 'rect' && first && second) {
    return [first, { lat: first.lat, lon: second.lon }, second, { lat: second.lat, lon: first.lon }];
  }
  return points;
}

/** Returns the mean of `points`, also across the antimeridian. */
export function computeCenter(points: Coordinate[]): Coordinate | null {
  const [origin] = points;
  if (!origin) return null;
  const latSum = points.reduce((sum, point) => sum + point.lat, 0);
  const lonOffsetSum = points.reduce((sum, point) => sum + wrapLongitude(point.lon - origin.lon), 0);
  return { lat: latSum / points.length, lon: wrapLongitude(origin.lon + lonOffsetSum / points.length) };
}

/** Returns an outline of `shape` with about the center and the size of `outline`. */
export function convertOutline(outline: Outline, shape: FenceShape): Outline {
  const center = computeCenter(outline.points);
  if (!center || outline.shape === 'circle') return createOutline(shape, center, outline.radiusM);
  const radiusM = Math.max(...outline.points.map((point) => computeDistanceM(center, point))) / Math.SQRT2;
  return createOutline(shape, center, clampRadiusM(radiusM));
}

/** Returns the positions of the drag handles. A circle has one on its center and one on its eastern edge. */
export function getHandleCoordinates({ shape, points, radiusM }: Outline): Coordinate[] {
  const [center] = points;
  return shape === 'circle' && center ? [center, offsetCoordinate(center, 0, radiusM)] : points;
}

export function moveHandle(outline: Outline, handleIndex: number, coordinate: Coordinate): Outline {
  const [center] = outline.points;
  if (outline.shape === 'circle' && center && handleIndex === 1) {
    return { ...outline, radiusM: clampRadiusM(computeDistanceM(center, coordinate)) };
  }
  return { ...outline, points: outline.points.map((point, index) => (index === handleIndex ? coordinate : point)) };
}
