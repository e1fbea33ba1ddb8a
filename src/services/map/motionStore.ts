import { Easing } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Coordinate } from '@/lib/geo';

import { projectToWorld, type Point } from './camera';
import type { MapController, MapMarker } from './types';
import { useAnimatedCamera } from './useAnimatedCamera';

const MARKER_DURATION_MS = 600;

interface MarkerMove {
  coordinate: Coordinate;
  durationMs: number;
}

interface PolylineProgress {
  pointCount: number;
  head: Coordinate;
}

interface MotionState extends Pick<MapController, 'moveMarker' | 'setPolylineProgress'> {
  markerMoves: Record<string, MarkerMove | undefined>;
  polylineProgress: Record<string, PolylineProgress | undefined>;
}

/** Holds the per-frame updates of one map, so that each renders only the marker or polyline that it changes. */
export type MotionStore = StoreApi<MotionState>;

export function createMotionStore(): MotionStore {
  return createStore<MotionState>((set) => ({
    markerMoves: {},
    polylineProgress: {},
    moveMarker: (id, coordinate, durationMs) =>
      set((state) => ({ markerMoves: { ...state.markerMoves, [id]: { coordinate, durationMs } } })),
    setPolylineProgress: (id, pointCount, head) =>
      set((state) => ({ polylineProgress: { ...state.polylineProgress, [id]: { pointCount, head } } })),
  }));
}

/** Drops the move of each marker that was removed or whose `coordinate` prop changed. */
export function resetMovedMarkers(store: MotionStore, previousMarkers: MapMarker[], markers: MapMarker[]): void {
  for (const { id, coordinate } of previousMarkers) {
    if (!store.getState().markerMoves[id]) continue;
    const current = markers.find((marker) => marker.id === id)?.coordinate;
    if (current?.lat === coordinate.lat && current.lon === coordinate.lon) continue;
    store.setState((state) => ({ markerMoves: { ...state.markerMoves, [id]: undefined } }));
  }
}

/** Returns the world position of `marker` in the current frame of its animation. */
export function useMarkerPosition(store: MotionStore, marker: MapMarker): Point {
  const move = useStore(store, (state) => state.markerMoves[marker.id]);
  const target = { ...projectToWorld(move?.coordinate ?? marker.coordinate), zoom: 0 };
  return useAnimatedCamera(target, move?.durationMs ?? MARKER_DURATION_MS, Easing.linear);
}

export function usePolylineProgress(store: MotionStore, id: string): PolylineProgress | undefined {
  return useStore(store, (state) => state.polylineProgress[id]);
}
