import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { getDeviceMarkers } from '@/features/devices/status';
import { useEditorMapPadding } from '@/features/fences/EditorLayout';
import type { Coordinate } from '@/lib/geo';
import { useNow } from '@/lib/useNow';
import type { MapController } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import {
  getPlaceBounds,
  getPlaceCircles,
  listPlaces,
  PLACE_LABELS,
  type GuardPlaces,
  type PlaceKind,
} from './guardPlaces';

/** How much of the neighborhood is in view while the school is still to be found. */
const SEARCH_RADIUS_M = 800;

interface Props {
  mapRef: Ref<MapController>;
  device: Device;
  places: GuardPlaces;
  /** The place that a tap on the map moves. */
  selectedKind: PlaceKind;
  onSelect: (kind: PlaceKind) => void;
  onMove: (kind: PlaceKind, coordinate: Coordinate) => void;
}

export function PlacesMap({ mapRef, device, places, selectedKind, onSelect, onMove }: Props): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const padding = useEditorMapPadding();
  const now = useNow(10_000);
  const [initialCoordinates] = useState(() => getPlaceBounds(places, places.school ? undefined : SEARCH_RADIUS_M));
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel="Map for placing home and school"
      initialCoordinates={initialCoordinates}
      padding={padding}
      markers={getDeviceMarkers(device, now)}
      circles={getPlaceCircles(places, colors.accent)}
      dragHandles={listPlaces(places).map(({ kind, coordinate }) => ({
        id: kind,
        coordinate,
        label: PLACE_LABELS[kind].charAt(0),
        accessibilityLabel: `${PLACE_LABELS[kind]} on the map`,
        isSelected: kind === selectedKind,
        onPress: () => onSelect(kind),
        onDragStart: () => onSelect(kind),
        onDrag: (target) => onMove(kind, target),
      }))}
      onPress={(coordinate) => onMove(selectedKind, coordinate)}
      style={StyleSheet.absoluteFill}
    />
  );
}
