import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Device } from '@/api/types';
import { Touchable } from '@/components/Touchable';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { getDeviceMarkers } from '@/features/devices/status';
import { useFenceShapes } from '@/features/fences/useFenceShapes';
import { useFollowCamera } from '@/features/live-map/useFollowCamera';
import { useTrail } from '@/features/live-map/useTrail';
import type { MapController } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { applyOpacity, getTint, useTheme } from '@/theme';

const HEIGHT_RATIO = 0.36;
const FADE_HEIGHT = 120;

/** The picture at the top of Device Home: the last position and the recent trail, fading into the screen. */
export function HeroMap({ device, now, onPress }: { device: Device; now: number; onPress: () => void }): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const height = useWindowDimensions().height * HEIGHT_RATIO + topInset;
  const mapRef = useRef<MapController>(null);
  const trail = useTrail(device);
  const fenceShapes = useFenceShapes(device);
  useFollowCamera(mapRef, device.lastPosition);

  return (
    <View style={{ height }}>
      {device.lastPosition ? (
        <MapView
          ref={mapRef}
          accessibilityLabel={`Last location of ${device.name}`}
          initialCoordinates={[device.lastPosition]}
          padding={{ top: topInset, bottom: FADE_HEIGHT / 4 }}
          isInteractive={false}
          markers={getDeviceMarkers(device, now)}
          polylines={[{ id: 'trail', coordinates: trail, color: colors.accent }]}
          {...fenceShapes}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[styles.placeholder, { backgroundColor: getTint(colors.accent) }]}>
          <DeviceAvatar device={device} size={88} />
        </View>
      )}
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), applyOpacity(colors.background, 0.9), colors.background]}
        locations={[0, 0.7, 1]}
        style={styles.fade}
      />
      <Touchable aria-label="Open the map" onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: FADE_HEIGHT },
});
