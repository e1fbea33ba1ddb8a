import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '@/theme';

import { Text } from './Text';

export interface Stat {
  label: string;
  /** A dash is shown without it. */
  value?: string;
  unit?: string;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value === undefined ? 'unknown' : [value, unit].join(' ').trim()}`}
          style={styles.stat}
        >
          <Text variant="overline" color="textMuted">
            {label}
          </Text>
          <Text variant="monoLarge" color={color}>
            {value ?? '–'}
            {value !== undefined && unit ? <Text variant="caption" color="textMuted">{` ${unit}`}</Text> : null}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stat: { flexGrow: 1, gap: 2 },
});
