import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { triggerHaptic, type HapticMeaning } from '@/lib/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  haptic?: HapticMeaning;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.45;

/** The base of every control: a button role, and feedback by opacity. */
export function Touchable({ onPress, haptic, disabled, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        if (haptic) triggerHaptic(haptic);
        onPress?.();
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
