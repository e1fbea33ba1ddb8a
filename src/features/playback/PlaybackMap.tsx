import { useEffect, useMemo, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { useMapPadding } from '@/components/MapScreen';
import { useFenceShapes } from '@/features/fences/useFenceShapes';
import type { Coordinate } from '@/lib/geo';
import { formatDuration } from '@/lib/time';
import type { MapController, MapMarker } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import { decodeCoordinate, getEntryDurationS, type Timeline } from './route';
import { DEVICE_MARKER_ID, ROUTE_POLYLINE_ID, type Playback } from './usePlayback';

interface Props {
  mapRef: RefObject<MapController | null>;
  device: Device;
  timeline: Timeline | undefined;
  playback: Playback | null;
}

function listStopMarkers(timeline: Timeline, playback: Playback): MapMarker[] {
  return timeline.entries
    .map((entry, entryIndex) => ({ entry, entryIndex }))
    .filter(({ entry }) => entry.kind === 'stop')
    .map(({ entry, entryIndex }, stopIndex) => ({
      id: `stop-${stopIndex + 1}`,
      kind: 'number',
      value: stopIndex + 1,
      coordinate: decodeCoordinate(timeline, entry.startIndex),
      accessibilityLabel: `Stop ${stopIndex + 1}, ${formatDuration(getEntryDurationS(entry))}`,
      onPress: () => playback.player.seekToEntry(entryIndex),
    }));
}

export function PlaybackMap({ mapRef, device, timeline, playback }: Props): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const padding = useMapPadding();
  const { circles, polygons } = useFenceShapes(device);
  const { name, type: deviceType, lastPosition } = device;

  // Without a trip, this is the one position at which the device stayed.
  const coordinates = useMemo<Coordinate[]>(
    () => playback?.route.points ?? (timeline?.route.timesS.length ? [decodeCoordinate(timeline, 0)] : []),
    [playback, timeline],
  );
  useEffect(() => mapRef.current?.fitCoordinates(coordinates), [mapRef, coordinates]);

  const markers = useMemo<MapMarker[]>(() => {
    const [coordinate] = coordinates;
    if (!timeline || !coordinate) return [];
    const stopMarkers = playback ? listStopMarkers(timeline, playback) : [];
    return [...stopMarkers, { id: DEVICE_MARKER_ID, kind: 'device', deviceType, coordinate, accessibilityLabel: name }];
  }, [coordinates, timeline, playback, deviceType, name]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={`Route of ${name}`}
      initialCoordinates={coordinates.length === 0 && lastPosition ? [lastPosition] : coordinates}
      padding={padding}
      markers={markers}
      polylines={playback ? [{ id: ROUTE_POLYLINE_ID, coordinates, color: colors.accent }] : []}
      circles={circles}
      polygons={polygons}
      style={StyleSheet.absoluteFill}
    />
  );
}
