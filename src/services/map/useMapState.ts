import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Coordinate } from '@/lib/geo';

import { fitCamera, type Camera, type Size } from './camera';
import { createMotionStore, resetMovedMarkers, type MotionStore } from './motionStore';
import type { MapPadding, MapViewProps } from './types';

const CAMERA_DURATION_MS = 320;
const UNMEASURED_SIZE: Size = { width: 0, height: 0 };

/** A fit is kept as its coordinates, so that it follows later changes of the size and the padding. */
type CameraRequest = { coordinates: Coordinate[]; zoom?: number; durationMs: number } | { userCamera: Camera };

export interface MapState {
  size: Size;
  isMeasured: boolean;
  targetCamera: Camera;
  cameraDurationMs: number;
  isUserCamera: boolean;
  motionStore: MotionStore;
  handleLayout(event: LayoutChangeEvent): void;
  applyUserMove(updateCamera: (camera: Camera) => Camera): void;
}

function resolveCamera(request: CameraRequest, size: Size, padding: MapPadding): Camera {
  return 'userCamera' in request ? request.userCamera : fitCamera(request.coordinates, size, padding, request.zoom);
}

/** Implements MapController on `props.ref`, and returns the state that a map renders. */
export function useMapState(props: MapViewProps): MapState {
  const { ref, initialCoordinates, markers, onUserMove } = props;
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.padding ?? {};
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const [motionStore] = useState(createMotionStore);
  const [request, setRequest] = useState<CameraRequest>({ coordinates: initialCoordinates, durationMs: 0 });
  const targetCamera = useMemo(() => resolveCamera(request, size, padding), [request, size, padding]);

  if ('coordinates' in request && request.coordinates.length === 0 && initialCoordinates.length > 0) {
    setRequest({ coordinates: initialCoordinates, durationMs: 0 });
  }

  const previousMarkers = useRef(markers);
  useEffect(() => {
    resetMovedMarkers(motionStore, previousMarkers.current ?? [], markers ?? []);
    previousMarkers.current = markers;
  }, [motionStore, markers]);

  useImperativeHandle(ref, () => {
    const isMeasured = size !== UNMEASURED_SIZE;
    const durationMs = isMeasured ? CAMERA_DURATION_MS : 0;
    return {
      fitCoordinates(coordinates) {
        if (coordinates.length > 0) setRequest({ coordinates, durationMs });
      },
      centerOn(coordinate) {
        setRequest((current) => {
          const hasZoom = isMeasured && ('userCamera' in current || current.coordinates.length > 0);
          const zoom = hasZoom ? resolveCamera(current, size, padding).zoom : undefined;
          return { coordinates: [coordinate], zoom, durationMs };
        });
      },
      moveMarker: motionStore.getState().moveMarker,
      setPolylineProgress: motionStore.getState().setPolylineProgress,
    };
  }, [motionStore, size, padding]);

  return {
    size,
    isMeasured: size !== UNMEASURED_SIZE,
    targetCamera,
    cameraDurationMs: 'userCamera' in request ? 0 : request.durationMs,
    isUserCamera: 'userCamera' in request,
    motionStore,
    handleLayout({ nativeEvent: { layout } }) {
      // A screen under another one can be laid out with no size.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
    applyUserMove(updateCamera) {
      setRequest((current) => ({ userCamera: updateCamera(resolveCamera(current, size, padding)) }));
      onUserMove?.();
    },
  };
}
