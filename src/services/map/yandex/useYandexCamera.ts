import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { YamapProps, YamapRef } from 'react-native-yamap-plus';

import { wrapLongitude } from '@/lib/geo';

import { getWorldSize, projectToWorld, unprojectFromWorld, type Camera } from '../camera';
import type { MapState } from '../useMapState';

/** A larger measured offset comes from a view that has no size yet, or that shows the whole world. */
const MAX_ZOOM_OFFSET = 2;

type CameraProps = Pick<
  YamapProps,
  'initialRegion' | 'onCameraPositionChange' | 'onCameraPositionChangeEnd' | 'onMapLoaded'
>;

/** Keeps the native camera and `state` in step. Returns the native camera and the props that connect it. */
export function useYandexCamera(mapRef: RefObject<YamapRef | null>, state: MapState): [Camera, CameraProps] {
  const { targetCamera, isUserCamera, size } = state;
  const durationS = useReducedMotion() ? 0 : state.cameraDurationMs / 1000;
  const [initialRegion] = useState(() => ({ ...unprojectFromWorld(targetCamera), zoom: targetCamera.zoom }));
  const [nativeCamera, setNativeCamera] = useState(targetCamera);
  /** Our zoom minus MapKit's zoom at the same scale. It depends on MapKit's scale factor, so it is measured. */
  const [zoomOffset, setZoomOffset] = useState(0);
  const isCalibrated = useRef(false);

  useEffect(() => {
    if (isUserCamera) return;
    mapRef.current?.setCenter(unprojectFromWorld(targetCamera), targetCamera.zoom - zoomOffset, 0, 0, durationS);
  }, [mapRef, targetCamera, isUserCamera, zoomOffset, durationS]);

  function measureZoomOffset(): void {
    if (isCalibrated.current) return;
    let nativeZoom = NaN;
    // The two commands run in order within one frame, so they describe the same camera.
    mapRef.current?.getCameraPosition(({ zoom }) => (nativeZoom = zoom));
    mapRef.current?.getVisibleRegion(({ topLeft, topRight }) => {
      const visibleWidth = (wrapLongitude(topRight.lon - topLeft.lon) / 360) * getWorldSize(nativeZoom);
      const offset = Math.log2(size.width / visibleWidth);
      isCalibrated.current = Math.abs(offset) < MAX_ZOOM_OFFSET;
      if (isCalibrated.current) setZoomOffset(offset);
    });
  }

  return [
    { ...nativeCamera, zoom: nativeCamera.zoom + zoomOffset },
    {
      initialRegion,
      onMapLoaded: measureZoomOffset,
      onCameraPositionChangeEnd: measureZoomOffset,
      onCameraPositionChange({ nativeEvent: { point, zoom, reason } }) {
        const center = projectToWorld(point);
        setNativeCamera({ ...center, zoom });
        if (reason === 'GESTURES') state.applyUserMove(() => ({ ...center, zoom: zoom + zoomOffset }));
      },
    },
  ];
}
