import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textStyles, useTheme, type ColorName, type TextVariant } from '@/theme';

export const MAX_FONT_MULTIPLIER = 1.6;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      style={[textStyles[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
