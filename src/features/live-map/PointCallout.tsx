import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DeviceType, Position } from '@/api/types';
import { Text } from '@/components/Text';
import { describeMovement } from '@/features/devices/status';
import { formatClockTime } from '@/lib/time';
import { formatQuantity, getSpeedQuantity, type Units } from '@/lib/units';
import { defineStyles, radii, space } from '@/theme';

export function describePoint(position: Position, units: Units): string {
  const speed = formatQuantity(getSpeedQuantity(position.speedKmh, units));
  return `${formatClockTime(position.ts, { withSeconds: true })} · ${speed}`;
}

export function PointCallout(props: { position: Position; deviceType: DeviceType; units: Units }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.callout}>
      <Text variant="mono">{describePoint(props.position, props.units)}</Text>
      <Text variant="caption" color="textMuted">
        {describeMovement(props.position.status, props.deviceType)}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  callout: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
