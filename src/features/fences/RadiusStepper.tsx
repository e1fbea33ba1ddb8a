import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/api/profile';
import { IconButton } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatQuantity, getLengthQuantity } from '@/lib/units';

import { PANEL_ROW_STYLE } from './EditorLayout';
import { MAX_RADIUS_M, MIN_RADIUS_M } from './outline';

const RADIUS_STEPS_M = [MIN_RADIUS_M, 150, 200, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 4000, MAX_RADIUS_M];

export function RadiusStepper({
  radiusM,
  onChange,
}: {
  radiusM: number;
  onChange: (radiusM: number) => void;
}): ReactNode {
  const units = useUnits();
  const smallerM = Math.max(MIN_RADIUS_M, ...RADIUS_STEPS_M.filter((stepM) => stepM < radiusM));
  const largerM = Math.min(MAX_RADIUS_M, ...RADIUS_STEPS_M.filter((stepM) => stepM > radiusM));
  return (
    <ListRow
      title="Radius"
      style={PANEL_ROW_STYLE}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label="Smaller radius"
            isDisabled={smallerM === radiusM}
            onPress={() => onChange(smallerM)}
          />
          <Text variant="mono" isCentered aria-live="polite" style={styles.value}>
            {formatQuantity(getLengthQuantity(radiusM, units))}
          </Text>
          <IconButton
            icon="add"
            label="Larger radius"
            isDisabled={largerM === radiusM}
            onPress={() => onChange(largerM)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 76, fontSize: 14 },
});
