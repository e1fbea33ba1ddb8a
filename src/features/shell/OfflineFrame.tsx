import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { ScreenOffsetContext } from '@/components/KeyboardFrame';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/stores/connectivity';
import { defineStyles, space } from '@/theme';

/** Puts the offline bar above `children`. The bar then covers the status bar's inset in their stead. */
export function OfflineFrame({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const remainingInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [insets, isOnline]);
  return (
    <View style={styles.frame}>
      {!isOnline && (
        <View
          role="status"
          aria-live="polite"
          onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
          style={[styles.bar, { paddingTop: insets.top + space.sm }]}
        >
          <Icon name="cloud-offline" size={16} color="warning" />
          <Text variant="caption" color="warning">
            {text}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>
        <ScreenOffsetContext value={isOnline ? 0 : barHeight}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
