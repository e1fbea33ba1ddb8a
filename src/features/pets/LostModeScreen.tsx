import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Device, Position } from '@/api/types';
import { IconButton } from '@/components/Button';
import { MapScreen, useMapPadding } from '@/components/MapScreen';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { UnsupportedScreen } from '@/features/commands/UnsupportedScreen';
import { useCurrentDevice } from '@/features/devices/DeviceLayout';
import { getDeviceMarkers } from '@/features/devices/status';
import { useFenceShapes } from '@/features/fences/useFenceShapes';
import { FreshnessPill } from '@/features/live-map/FreshnessPill';
import { useTrail } from '@/features/live-map/useTrail';
import { useNow } from '@/lib/useNow';
import type { MapController, MapMarker } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import { DirectionFinder } from './DirectionFinder';
import { LostModeButtons, LostModeStatus } from './LostModeControls';
import { usePhoneCoordinate } from './usePhoneCoordinate';

const TITLE = 'Lost mode';

function SearchMap({ device, position, footer }: { device: Device; position: Position; footer: ReactNode }): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const now = useNow(10_000);
  const padding = useMapPadding();
  const trail = useTrail(device);
  const { circles, polygons } = useFenceShapes(device);
  const phoneCoordinate = usePhoneCoordinate();
  const mapRef = useRef<MapController>(null);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (isFollowing) mapRef.current?.fitCoordinates(phoneCoordinate ? [position, phoneCoordinate] : [position]);
  }, [isFollowing, position, phoneCoordinate]);

  const phoneMarkers: MapMarker[] = phoneCoordinate
    ? [{ id: 'phone', kind: 'user', coordinate: phoneCoordinate, accessibilityLabel: 'You' }]
    : [];

  return (
    <MapScreen
      center={<FreshnessPill device={device} />}
      action={
        device.capabilities.includes('voice') && (
          <IconButton
            icon="megaphone-outline"
            label={`Call ${device.name} home`}
            onPress={() => router.navigate(`/devices/${device.id}/pet-actions`)}
          />
        )
      }
      mapButtons={
        !isFollowing && (
          <IconButton icon="scan" color="accent" label={`Follow ${device.name}`} onPress={() => setIsFollowing(true)} />
        )
      }
      footer={footer}
      map={
        <MapView
          ref={mapRef}
          accessibilityLabel={`Map of you and ${device.name}`}
          initialCoordinates={[position]}
          padding={padding}
          markers={[...phoneMarkers, ...getDeviceMarkers(device, now)]}
          polylines={[{ id: 'trail', coordinates: trail, color: colors.accent }]}
          circles={[
            ...circles,
            { id: 'accuracy', center: position, radiusM: position.accuracyM, color: colors.accent },
          ]}
          polygons={polygons}
          onUserMove={() => setIsFollowing(false)}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <DirectionFinder device={device} position={position} phoneCoordinate={phoneCoordinate} now={now} />
      <LostModeStatus device={device} />
    </MapScreen>
  );
}

export function LostModeScreen(): ReactNode {
  const device = useCurrentDevice();
  if (device.type !== 'pet') return <UnsupportedScreen title={TITLE} device={device} />;
  const footer = device.role === 'owner' && <LostModeButtons device={device} />;
  if (device.lastPosition) return <SearchMap device={device} position={device.lastPosition} footer={footer} />;
  return (
    <Screen title={TITLE} subtitle={device.name} footer={footer}>
      <EmptyState
        icon="paw"
        title="No location yet"
        message={`The map opens as soon as the collar reports where ${device.name} is.`}
      />
      <LostModeStatus device={device} />
    </Screen>
  );
}
