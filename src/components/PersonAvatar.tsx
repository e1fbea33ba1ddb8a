import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, getTint, radii } from '@/theme';

import { Text } from './Text';

/** Decorative: the name stands beside it. */
export function PersonAvatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'heading' : 'label'} color="accent" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: getTint(colors.accent),
  },
}));
