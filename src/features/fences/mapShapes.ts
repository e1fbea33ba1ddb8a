import type { MapCircle, MapPolygon } from '@/services/map/types';

import { getVertices, MIN_POINT_COUNT, type Outline } from './outline';

export interface MapShapes {
  circles: MapCircle[];
  polygons: MapPolygon[];
}

export function buildMapShapes(items: { id: string; outline: Outline; color: string }[]): MapShapes {
  const shapes: MapShapes = { circles: [], polygons: [] };
  for (const { id, outline, color } of items) {
    const [center] = outline.points;
    const coordinates = getVertices(outline);
    if (outline.shape === 'circle' && center) shapes.circles.push({ id, center, radiusM: outline.radiusM, color });
    else if (coordinates.length >= MIN_POINT_COUNT) shapes.polygons.push({ id, coordinates, color });
  }
  return shapes;
}
