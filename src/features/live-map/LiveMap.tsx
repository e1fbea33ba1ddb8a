import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device, Position } from '@/api/types';
import { IconButton } from '@/components/Button';
import { MapScreen, useMapPadding } from '@/components/MapScreen';
import { showToast } from '@/components/toast';
import { useLocatePhone } from '@/components/useLocatePhone';
import { getDeviceMarkers, isPositionCurrent } from '@/features/devices/status';
import { useFenceShapes } from '@/features/fences/useFenceShapes';
import type { Coordinate } from '@/lib/geo';
import { useNow } from '@/lib/useNow';
import type { MapController, MapMarker } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import { FreshnessPill } from './FreshnessPill';
import { LivePanel } from './LivePanel';
import { describePoint, PointCallout } from './PointCallout';
import { useFollowCamera } from './useFollowCamera';
import { useTrail } from './useTrail';

const MAX_POINT_MARKER_COUNT = 120;

export function LiveMap({ device, position }: { device: Device; position: Position }): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const units = useUnits();
  const now = useNow(10_000);
  const padding = useMapPadding();
  const trail = useTrail(device);
  const { circles, polygons } = useFenceShapes(device);
  const locatePhone = useLocatePhone();
  const mapRef = useRef<MapController>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [selectedPoint, setSelectedPoint] = useState<Position | null>(null);
  const [phoneCoordinate, setPhoneCoordinate] = useState<Coordinate | null>(null);
  useFollowCamera(mapRef, isFollowing ? position : null);

  async function centerOnPhone(): Promise<void> {
    const coordinate = await locatePhone();
    setPhoneCoordinate(coordinate);
    setIsFollowing(!coordinate);
    mapRef.current?.centerOn(coordinate ?? position);
    if (!coordinate) showToast(`Your location is off, so the map stays on ${device.name}.`, 'warning');
  }

  const isMoving = position.status === 'moving' && isPositionCurrent(device, now);
  const markers: MapMarker[] = [
    ...trail.slice(-MAX_POINT_MARKER_COUNT, -1).map((point) => ({
      id: `point-${point.id}`,
      kind: 'point' as const,
      coordinate: point,
      accessibilityLabel: `Trail point, ${describePoint(point, units)}`,
      onPress: () => setSelectedPoint(point),
    })),
    ...getDeviceMarkers(device, now).map((marker) => ({
      ...marker,
      headingDeg: isMoving ? position.heading : undefined,
      onPress: () => setSelectedPoint(position),
    })),
  ];
  if (phoneCoordinate)
    markers.push({ id: 'phone', kind: 'user', coordinate: phoneCoordinate, accessibilityLabel: 'You' });

  return (
    <MapScreen
      center={<FreshnessPill device={device} />}
      mapButtons={
        <>
          {!isFollowing && (
            <IconButton
              icon="navigate"
              color="accent"
              label={`Follow ${device.name}`}
              onPress={() => setIsFollowing(true)}
            />
          )}
          <IconButton icon="person-circle-outline" label="Center on me" onPress={centerOnPhone} />
        </>
      }
      map={
        <MapView
          ref={mapRef}
          accessibilityLabel={`Live map of ${device.name}`}
          initialCoordinates={[position]}
          padding={padding}
          markers={markers}
          polylines={[{ id: 'trail', coordinates: trail, color: colors.accent }]}
          circles={[
            ...circles,
            { id: 'accuracy', center: position, radiusM: position.accuracyM, color: colors.accent },
          ]}
          polygons={polygons}
          callout={
            selectedPoint
              ? {
                  coordinate: selectedPoint,
                  content: <PointCallout position={selectedPoint} deviceType={device.type} units={units} />,
                }
              : undefined
          }
          onPress={() => setSelectedPoint(null)}
          onUserMove={() => setIsFollowing(false)}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <LivePanel device={device} position={position} now={now} />
    </MapScreen>
  );
}
