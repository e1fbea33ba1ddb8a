import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Alarm } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatMoment } from '@/lib/time';
import { formatQuantity, getLengthQuantity } from '@/lib/units';
import type { MapController } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

import type { SosPosition } from './alarmPosition';
import { NoLocationNotice } from './NoLocationNotice';

const MIN_MAP_HEIGHT = 140;

export function SosMap({ alarm, position, now }: { alarm: Alarm; position: SosPosition; now: number }): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const units = useUnits();
  const mapRef = useRef<MapController>(null);
  const { lat, lon, accuracyM, placeName, isLastKnown } = position;
  useEffect(() => mapRef.current?.centerOn({ lat, lon }), [lat, lon]);

  const fixTime = formatMoment(position.fixAt, now);
  const details = [
    placeName && `Near ${placeName}`,
    accuracyM && `Accurate to ${formatQuantity(getLengthQuantity(accuracyM, units))}`,
  ];
  return (
    <View style={[cardStyle, styles.card]}>
      <ListRow
        icon="location"
        color={isLastKnown ? 'warning' : 'text'}
        title={isLastKnown ? `Last known location, ${fixTime}` : `Location from ${fixTime}`}
        subtitle={
          isLastKnown ? 'It is from before the SOS and may be out of date.' : details.filter(Boolean).join(' · ')
        }
      />
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          accessibilityLabel={`Map with the last location of ${alarm.deviceName}`}
          initialCoordinates={[{ lat, lon }]}
          isInteractive={false}
          markers={[{ id: 'sos', kind: 'alarm', coordinate: { lat, lon }, accessibilityLabel: alarm.deviceName }]}
          circles={
            accuracyM ? [{ id: 'accuracy', center: { lat, lon }, radiusM: accuracyM, color: colors.danger }] : []
          }
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

export function SosMapPlaceholder({ alarm }: { alarm: Alarm }): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, styles.card]}>
      <NoLocationNotice
        title="No location yet"
        message={`The ${DEVICE_TYPES[alarm.deviceType].noun} has no GPS signal. The map appears here as soon as it has one.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});
