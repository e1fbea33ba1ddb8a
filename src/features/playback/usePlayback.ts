import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Coordinate } from '@/lib/geo';
import { useIsScreenVisible } from '@/lib/useIsScreenVisible';
import type { MapController } from '@/services/map/types';

import { Player } from './player';
import { buildPlaybackRoute, type PlaybackRoute, type Timeline } from './route';

export const DEVICE_MARKER_ID = 'device';
export const ROUTE_POLYLINE_ID = 'route';

export interface Playback {
  route: PlaybackRoute;
  player: Player;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

/** Plays `timeline` on the map and on a shared value, without rendering the caller. Null means that it has no trip. */
export function usePlayback(timeline: Timeline | undefined, mapRef: RefObject<MapController | null>): Playback | null {
  const route = useMemo(() => (timeline ? buildPlaybackRoute(timeline) : null), [timeline]);
  const player = useMemo(() => route && new Player(route), [route]);
  const progress = useSharedValue(0);
  const isVisible = useIsScreenVisible();

  // A return to the app refreshes the timeline, which must not rewind it.
  const previousPlayerRef = useRef<Player>(null);
  useEffect(() => {
    if (!player) return;
    if (previousPlayerRef.current) player.continueFrom(previousPlayerRef.current);
    previousPlayerRef.current = player;
  }, [player]);

  useEffect(() => {
    let previous: { pointCount: number; coordinate: Coordinate } | undefined;
    return player?.subscribeToFrames((frame) => {
      const { durationMs } = frame;
      mapRef.current?.moveMarker(DEVICE_MARKER_ID, frame.coordinate, durationMs);
      // The marker is still leaving the previous frame's position, and the line must not run ahead of it.
      const head = (durationMs > 0 && previous) || frame;
      mapRef.current?.setPolylineProgress(ROUTE_POLYLINE_ID, head.pointCount, head.coordinate);
      previous = frame;
      if (frame.isScrubbing) return;
      progress.set(
        durationMs ? withTiming(frame.progress, { duration: durationMs, easing: Easing.linear }) : frame.progress,
      );
    });
  }, [player, mapRef, progress]);

  useEffect(() => {
    if (!isVisible) player?.pause();
  }, [player, isVisible]);

  return useMemo(() => route && player && { route, player, progress }, [route, player, progress]);
}
