import { useEffect, type RefObject } from 'react';

import type { Coordinate } from '@/lib/geo';
import type { MapController } from '@/services/map/types';

/** Keeps the camera on `target`. Null leaves the camera to the user. */
export function useFollowCamera(mapRef: RefObject<MapController | null>, target: Coordinate | null): void {
  const [lat, lon] = [target?.lat, target?.lon];
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) mapRef.current?.centerOn({ lat, lon });
  }, [mapRef, lat, lon]);
}
