import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ActivityBar } from '@/features/activity/ActivityBar';
import { useUnreadAlarmCount } from '@/features/alarms/useUnreadAlarmCount';
import { defineStyles, fontFamilies, LONG_TIMING, radii, space, useTheme } from '@/theme';

const TABS = [
  { name: 'index', label: 'Devices', icon: 'navigate-circle' },
  { name: 'alarms', label: 'Alarms', icon: 'notifications' },
  { name: 'reports', label: 'Reports', icon: 'stats-chart' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

const INDICATOR_WIDTH = 28;
const MAX_BADGE_COUNT = 99;

function TabBar({ state, navigation, bottomInset }: BottomTabBarProps & { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadAlarmCount();
  const tabWidth = useWindowDimensions().width / TABS.length;
  const indicatorOffset = (state.index + 0.5) * tabWidth - INDICATOR_WIDTH / 2;
  const indicatorPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(indicatorOffset, LONG_TIMING) }],
  }));
  return (
    <View>
      <ActivityBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
        <Animated.View style={[styles.indicator, indicatorPosition]} />
        {TABS.map(({ name, label, icon }, index) => {
          const color = index === state.index ? 'accent' : 'textMuted';
          const badgeCount = name === 'alarms' ? unreadCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={badgeCount ? `${label}, ${badgeCount} unread` : label}
              aria-selected={index === state.index}
              haptic="select"
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
              {badgeCount > 0 && (
                <Text color="onAccent" isCentered allowFontScaling={false} style={styles.badge}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so its screens must not add it again.
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        tabBar={(props) => <TabBar {...props} bottomInset={insets.bottom} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  indicator: {
    position: 'absolute',
    top: -1,
    width: INDICATOR_WIDTH,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: space.xs },
  badge: {
    position: 'absolute',
    top: 6,
    left: '53%',
    minWidth: 16,
    paddingHorizontal: space.xs,
    borderRadius: 8,
    backgroundColor: colors.danger,
    fontFamily: fontFamilies.bold,
    fontSize: 10,
    lineHeight: 16,
    overflow: 'hidden',
  },
}));
