import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

function createTiming(duration: number): WithTimingConfig {
  return { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };
}

export const SHORT_TIMING = createTiming(160);
export const LONG_TIMING = createTiming(220);
