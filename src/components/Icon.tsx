import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint, radii, useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({ name, size = 40, color = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size > 48 ? radii.sheet : radii.tile };
  return (
    <View style={[shape, { backgroundColor: getTint(colors[color]), alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
