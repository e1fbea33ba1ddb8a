import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import type { Device, Position } from '@/api/types';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { DeviceAvatar } from '@/features/devices/DeviceAvatar';
import { openDirections } from '@/features/devices/externalActions';
import { describeDevice, isPositionCurrent } from '@/features/devices/status';
import { getCompassPoint, getLengthQuantity, getSpeedQuantity } from '@/lib/units';
import { space } from '@/theme';

import { LocateButton } from './LocateButton';

export function LivePanel({ device, position, now }: { device: Device; position: Position; now: number }): ReactNode {
  const units = useUnits();
  const isCurrent = isPositionCurrent(device, now);
  const isMoving = isCurrent && position.status === 'moving';
  const accuracy = getLengthQuantity(position.accuracyM, units);
  return (
    <>
      <View style={styles.summary}>
        <DeviceAvatar device={device} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {device.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeDevice(device, units, now)}
          </Text>
        </View>
      </View>
      <Card>
        <StatRow
          stats={[
            { label: 'Speed', ...(isCurrent && getSpeedQuantity(position.speedKmh, units)) },
            {
              label: 'Heading',
              ...(isMoving && { value: getCompassPoint(position.heading), unit: `${position.heading}°` }),
            },
            { label: 'Accuracy', value: `±${accuracy.value}`, unit: accuracy.unit },
          ]}
        />
      </Card>
      <ButtonRow>
        <LocateButton device={device} variant="primary" />
        <Button label="Directions" icon="open-outline" variant="secondary" onPress={() => openDirections(position)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
