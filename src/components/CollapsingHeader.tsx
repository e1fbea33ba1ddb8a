import type { ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { defineStyles, space } from '@/theme';

import { BackButton, HeaderBar } from './ScreenFrame';
import { Text } from './Text';

const FADE_DISTANCE = 24;

export function useScrollOffset(): [SharedValue<number>, (event: NativeSyntheticEvent<NativeScrollEvent>) => void] {
  const offset = useSharedValue(0);
  return [offset, (event) => offset.set(event.nativeEvent.contentOffset.y)];
}

interface Props {
  title: string;
  hasBackButton: boolean;
  action?: ReactNode;
  offset: SharedValue<number>;
  /** The value of `offset` at which the background and the title start to appear. */
  fadeStartOffset?: number;
  style?: StyleProp<ViewStyle>;
}

/** A header whose background and title appear as the screen's large title scrolls away. */
export function CollapsingHeader({
  title,
  hasBackButton,
  action,
  offset,
  fadeStartOffset = 24,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get() - fadeStartOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <View style={style}>
      <Animated.View style={[styles.background, fade]} />
      <HeaderBar>
        {hasBackButton && <BackButton />}
        <Animated.View aria-hidden style={[styles.title, fade]}>
          <Text variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </HeaderBar>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  title: { flex: 1, pointerEvents: 'none' },
  action: { maxWidth: '50%', flexDirection: 'row', gap: space.sm },
}));
