import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, defineStyles, MIN_TOUCH_SIZE, radii, space, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const satisfies Record<string, IconName>;

export interface BannerProps {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
}

export function Banner({ tone = 'accent', icon, title, message, action }: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const color = colors[tone];
  // The light theme's dark tones turn gray as a tint.
  const backgroundColor = scheme === 'dark' ? applyOpacity(color, 0.08) : colors.surface;
  return (
    <View
      testID="banner"
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { borderColor: applyOpacity(color, 0.45), backgroundColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} disabled={action.isDisabled} style={styles.action}>
          <Text variant="label" color={tone} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  texts: { flex: 1, paddingVertical: space.md },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, maxWidth: '35%', justifyContent: 'center' },
}));
