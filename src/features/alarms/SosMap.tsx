import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Alarm } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { DEVICE_TYPES } from '@/features/devices/deviceTypes';
import { formatMoment } from '@/lib/time';
import { formatQuantity, getLengthQuantity } from '@/lib/units';
import type { MapController } from '@/services/map/types';
import { useServices } from '@/services/ServicesProvider';
import { space, useTheme } from '@/theme';

import type { SosPosition } from './alarmPosition';

const MIN_MAP_HEIGHT = 140;

export function SosMap({ alarm, position, now }: { alarm: Alarm; position: SosPosition; now: number }): ReactNode {
  const { MapView } = useServices();
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const units = useUnits();
  const mapRef = useRef<MapController>(null);
  const { lat, lon, accuracyM, isLastKnown } = position;
  useEffect(() => mapRef.current?.centerOn({ lat, lon }), [lat, lon]);

  const fixTime = formatMoment(position.fixAt, now);
  const accuracy = accuracyM ? `Accurate to ${formatQuantity(getLengthQuantity(accuracyM, units))}` : undefined;
  return (
    <View style={[cardStyle, styles.card]}>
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
      <ListRow
        icon="location"
        color={isLastKnown ? 'warning' : 'accent'}
        title={isLastKnown ? `Last known location, ${fixTime}` : `Location from ${fixTime}`}
        subtitle={isLastKnown ? `From before the SOS. ${alarm.deviceName} may be somewhere else.` : accuracy}
      />
    </View>
  );
}

export function SosMapPlaceholder({ alarm }: { alarm: Alarm }): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <View style={[cardStyle, styles.card, styles.placeholder]}>
      <IconTile name="location" color="warning" size={48} />
      <Text variant="subheading">No location yet</Text>
      <Text color="textMuted" isCentered>
        {`The ${DEVICE_TYPES[alarm.deviceType].noun} has no GPS signal. The map appears here as soon as it has one.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
});
