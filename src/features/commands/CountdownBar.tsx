import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, radii } from '@/theme';

/** Decorative: the timer beside it carries the value. `fraction` is 0 to 1. */
export function CountdownBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { height: 3, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 3, borderRadius: radii.round, backgroundColor: colors.accent },
}));
