import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { useCardStyle } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTimeAgo } from '@/lib/time';
import type { Units } from '@/lib/units';
import { space } from '@/theme';

import { DeviceAvatar } from './DeviceAvatar';
import { describeDevice, hasLowBattery, LOW_BATTERY_PERCENT } from './status';

function getBatteryIcon(battery: number): IconName {
  if (battery <= LOW_BATTERY_PERCENT) return 'battery-dead';
  return battery < 75 ? 'battery-half' : 'battery-full';
}

interface Props {
  device: Device;
  units: Units;
  now: number;
}

export const DeviceCard = memo(function DeviceCard({ device, units, now }: Props): ReactNode {
  const cardStyle = useCardStyle();
  const { name, online, battery, lastFixAt } = device;
  const description = describeDevice(device, units, now);
  const fixAge = lastFixAt && formatTimeAgo(lastFixAt, now);
  const batteryColor = hasLowBattery(device) ? 'danger' : 'text';
  const facts = [name, online && 'online', description, battery !== null && `battery ${battery}%`, fixAge];
  return (
    <Touchable
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/devices/${device.id}`)}
      style={[cardStyle, styles.card]}
    >
      <DeviceAvatar device={device} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="subheading" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name={online ? 'ellipse' : 'ellipse-outline'} size={9} color={online ? 'success' : 'textMuted'} />
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {description}
        </Text>
      </View>
      <View style={styles.facts}>
        {battery !== null && (
          <View style={styles.line}>
            <Icon name={getBatteryIcon(battery)} size={16} color={batteryColor} />
            <Text variant="mono" color={batteryColor}>{`${battery}%`}</Text>
          </View>
        )}
        <Text variant="caption" color="textMuted">
          {fixAge}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md + 2 },
  texts: { flex: 1 },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  facts: { alignItems: 'flex-end' },
});
