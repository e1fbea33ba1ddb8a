import type { Coordinate } from '@/lib/geo';

import { getWorldSize, projectToWorld, wrapWorldDelta, type Point } from '../camera';

const MIN_SEGMENT_LENGTH = 1.5;

/** `index` is the position in the source coordinates. `command` is the SVG path command that reaches the vertex. */
export interface PathVertex {
  index: number;
  command: string;
}

/** Returns the command that draws a line to `coordinate`, in pixels from the world point `origin` at `zoom`. */
export function formatLineCommand(coordinate: Coordinate, origin: Point, zoom: number): string {
  return formatOffset(computeOffset(coordinate, origin, zoom));
}

function computeOffset(coordinate: Coordinate, origin: Point, zoom: number): Point {
  const { x, y } = projectToWorld(coordinate);
  return { x: wrapWorldDelta(x - origin.x) * getWorldSize(zoom), y: (y - origin.y) * getWorldSize(zoom) };
}

function formatOffset({ x, y }: Point): string {
  return `L${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Skips each vertex within MIN_SEGMENT_LENGTH pixels of the one before it, except the last. */
export function buildPathVertices(coordinates: Coordinate[], origin: Point, zoom: number): PathVertex[] {
  const vertices: PathVertex[] = [];
  let previous: Point = { x: 0, y: 0 };
  coordinates.forEach((coordinate, index) => {
    const offset = computeOffset(coordinate, origin, zoom);
    const isNear = Math.hypot(offset.x - previous.x, offset.y - previous.y) < MIN_SEGMENT_LENGTH;
    if (isNear && index < coordinates.length - 1) return;
    vertices.push({ index, command: formatOffset(offset) });
    previous = offset;
  });
  return vertices;
}

export function joinPathVertices(vertices: PathVertex[]): string {
  return `M0 0${vertices.map((vertex) => vertex.command).join('')}`;
}
