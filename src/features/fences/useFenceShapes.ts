import type { Device } from '@/api/types';
import type { MapCircle, MapPolygon } from '@/services/map/types';

export function useFenceShapes(_device: Device): { circles: MapCircle[]; polygons: MapPolygon[] } {
  return { circles: [], polygons: [] };
}
