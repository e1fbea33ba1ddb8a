import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Device } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import type { MapController } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';

import { getDeviceMarkers } from './status';

const HEIGHT_RATIO = 0.32;
const PADDING = { top: 40, right: 40, bottom: 40, left: 40 };

/** One map with every located device. The camera fits them again whenever `now` changes. */
export function OverviewMap({ devices, now }: { devices: Device[]; now: number }): ReactNode {
  const { MapView } = useServices();
  const cardStyle = useCardStyle();
  const { height } = useWindowDimensions();
  const mapRef = useRef<MapController>(null);
  const markers = devices.flatMap((device) => getDeviceMarkers(device, now));
  const coordinates = markers.map(({ coordinate }) => coordinate);

  const fitMarkers = useEffectEvent(() => mapRef.current?.fitCoordinates(coordinates));
  useEffect(() => fitMarkers(), [now, markers.length, height]);

  if (markers.length === 0) return null;
  return (
    <View style={[cardStyle, { height: height * HEIGHT_RATIO }]}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of your devices"
        initialCoordinates={coordinates}
        padding={PADDING}
        isInteractive={false}
        markers={markers}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
