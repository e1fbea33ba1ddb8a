import { useState, type Dispatch, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { getDeviceMarkers } from '@/features/devices/status';
import { useNow } from '@/lib/useNow';
import type { MapController, MapDragHandle } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import { useEditorMapPadding } from './EditorLayout';
import { buildMapShapes } from './mapShapes';
import { getHandleCoordinates, getVertices, MAX_POINT_COUNT, type FenceShape } from './outline';
import type { OutlineAction, OutlineState } from './outlineReducer';
import { FENCE_WORDING } from './wording';

function describeHandle(shape: FenceShape, index: number): { label: string; name: string } {
  if (shape === 'circle') return index === 0 ? { label: '+', name: 'Center' } : { label: '‹›', name: 'Edge' };
  return { label: String(index + 1), name: `${shape === 'rect' ? 'Corner' : 'Point'} ${index + 1}` };
}

/** Returns what a tap on the map does. */
export function getMapHint({ outline: { shape, points }, selectedIndex }: OutlineState): string {
  if (selectedIndex !== null) return `Tap to move ${describeHandle(shape, selectedIndex).name.toLowerCase()}`;
  if (shape === 'polygon') {
    const count = `${points.length} of ${MAX_POINT_COUNT}`;
    return points.length < MAX_POINT_COUNT ? `Tap to add a point · ${count}` : `${count} points`;
  }
  if (points.length === 0) return 'Tap the map to place it';
  return shape === 'circle' ? 'Tap or drag to move it' : 'Tap or drag a corner';
}

interface Props {
  mapRef: Ref<MapController>;
  device: Device;
  state: OutlineState;
  dispatch: Dispatch<OutlineAction>;
  isInvalid: boolean;
}

export function OutlineMap({ mapRef, device, state, dispatch, isInvalid }: Props): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const padding = useEditorMapPadding();
  const now = useNow(10_000);
  const { outline, selectedIndex } = state;
  // A map without coordinates would zoom to the first point that is placed.
  const [initialCoordinates] = useState(() => getVertices(outline));
  const color = isInvalid ? colors.danger : colors.accent;
  const isOpenPolygon = outline.shape === 'polygon' && outline.points.length === 2;

  const dragHandles = getHandleCoordinates(outline).map((coordinate, index): MapDragHandle => {
    const { label, name } = describeHandle(outline.shape, index);
    return {
      id: String(index),
      coordinate,
      label,
      accessibilityLabel: name,
      isSelected: index === selectedIndex,
      onPress: () => dispatch({ type: 'toggleHandle', index }),
      onDragStart: () => dispatch({ type: 'startDrag' }),
      onDrag: (target) => dispatch({ type: 'drag', index, coordinate: target }),
    };
  });

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={`Map for drawing the ${FENCE_WORDING[device.type].noun}`}
      initialCoordinates={initialCoordinates}
      padding={padding}
      markers={getDeviceMarkers(device, now)}
      polylines={isOpenPolygon ? [{ id: 'outline', coordinates: outline.points, color }] : []}
      {...buildMapShapes([{ id: 'outline', outline, color }])}
      dragHandles={dragHandles}
      onPress={(coordinate) => dispatch({ type: 'tapMap', coordinate })}
      style={StyleSheet.absoluteFill}
    />
  );
}
