import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { defineStyles, getTint, radii, useTheme, type ColorName } from '@/theme';

/** The first character of `text` in a circle. It is decorative. */
export function CharacterTile({ text, color = 'accent' }: { text: string; color?: ColorName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTint(colors[color]) }]}>
      <Text variant="subheading" color={color} allowFontScaling={false}>
        {[...text][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
}));
