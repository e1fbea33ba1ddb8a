import { useImperativeHandle, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Coordinate } from '@/lib/geo';
import type { MapController, MapViewProps } from '@/services/map/types';

const DEFAULT_PRESS_COORDINATE: Coordinate = { lat: 50, lon: 10 };

/** The controller of every FakeMapView. `createFakeServices` clears its calls. */
export const fakeMapController = {
  fitCoordinates: jest.fn(),
  centerOn: jest.fn(),
  moveMarker: jest.fn(),
  setPolylineProgress: jest.fn(),
} satisfies MapController;

/**
 * Renders each overlay as a plain view that carries the overlay's fields as props.
 *
 * - Test ids: `map`, `map-callout` and `map-<marker|polyline|circle|polygon|handle>-<id>`.
 * - Tap the map: `fireEvent.press(screen.getByTestId('map'), coordinate)`. Pan it: `fireEvent(map, 'userMove')`.
 * - Drag a handle: `fireEvent(handle, 'dragStart')`, then `fireEvent(handle, 'drag', coordinate)`.
 */
export function FakeMapView({ ref, ...props }: MapViewProps): ReactNode {
  const { accessibilityLabel, initialCoordinates, padding, isInteractive, onPress, onUserMove, callout } = props;
  useImperativeHandle(ref, () => fakeMapController, []);
  const mapProps = {
    initialCoordinates,
    padding,
    isInteractive,
    onUserMove,
    onPress: (coordinate?: Coordinate) =>
      onPress?.(coordinate && 'lat' in coordinate ? coordinate : DEFAULT_PRESS_COORDINATE),
  };
  const shapes = { polyline: props.polylines, circle: props.circles, polygon: props.polygons };

  return (
    <View style={props.style}>
      <View testID="map" accessible accessibilityLabel={accessibilityLabel} {...(mapProps as object)} />
      {Object.entries(shapes).flatMap(([kind, overlays = []]) =>
        overlays.map((overlay) => <View key={kind + overlay.id} testID={`map-${kind}-${overlay.id}`} {...overlay} />),
      )}
      {props.markers?.map((marker) => (
        <Pressable
          key={marker.id}
          testID={`map-marker-${marker.id}`}
          role={marker.onPress ? 'button' : 'img'}
          {...marker}
        />
      ))}
      {props.dragHandles?.map((handle) => (
        <Pressable
          key={handle.id}
          testID={`map-handle-${handle.id}`}
          role="button"
          aria-selected={handle.isSelected}
          {...handle}
        >
          <Text>{handle.label}</Text>
        </Pressable>
      ))}
      {callout && <View testID="map-callout">{callout.content}</View>}
    </View>
  );
}
