import { createStore, useStore, type StoreApi } from 'zustand';

import type { Coordinate } from '@/lib/geo';

import type { MapController, MapMarker } from './types';

const MARKER_DURATION_MS = 600;

export interface MarkerMove {
  coordinate: Coordinate;
  durationMs: number;
}

export interface PolylineProgress {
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

export function useMarkerMove(store: MotionStore, { id, coordinate }: MapMarker): MarkerMove {
  return useStore(store, (state) => state.markerMoves[id]) ?? { coordinate, durationMs: MARKER_DURATION_MS };
}

export function usePolylineProgress(store: MotionStore, id: string): PolylineProgress | undefined {
  return useStore(store, (state) => state.polylineProgress[id]);
}
