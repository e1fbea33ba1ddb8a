import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity, useTheme } from '@/theme';

import { buildBarPath } from './waveformGeometry';

interface WaveformProps {
  /** Bar heights from 0 to 1. They are resampled to the number of bars that fit. */
  levels: readonly number[];
  /** The part from the left (0 to 1) that is drawn in `activeColor`. It animates without a React render. */
  progress?: SharedValue<number>;
  height?: number;
  barWidth?: number;
  barGap?: number;
  color?: string;
  activeColor?: string;
  style?: StyleProp<ViewStyle>;
}

function getHiddenWidth(width: number, progress: number | undefined): number {
  'worklet';
  return width * (1 - Math.min(1, Math.max(0, progress ?? 0)));
}

/** Fills the available width. It is decorative: the control around it carries the accessibility role. */
export const Waveform = memo(function Waveform(props: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const { levels, progress, height = 28, barWidth = 3, barGap = 2, style } = props;
  const { color = applyOpacity(colors.textMuted, 0.35), activeColor = colors.accent } = props;
  const [width, setWidth] = useState(0);
  const path = useMemo(
    () => buildBarPath(levels, { width, height, barWidth, barGap }),
    [levels, width, height, barWidth, barGap],
  );
  // The clipping view and its content move in opposite directions, so that only transforms change.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -getHiddenWidth(width, progress?.get()) }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getHiddenWidth(width, progress?.get()) }],
  }));

  const renderBars = (stroke: string): ReactNode => (
    <Svg width={width} height={height}>
      <Path d={path} stroke={stroke} strokeWidth={barWidth} strokeLinecap="round" />
    </Svg>
  );

  return (
    <View
      aria-hidden
      testID="waveform"
      style={[styles.container, { height }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={StyleSheet.absoluteFill}>{renderBars(color)}</View>
      {progress && (
        <Animated.View testID="waveform-progress" style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={contentStyle}>{renderBars(activeColor)}</Animated.View>
        </Animated.View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
});
