import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, getTint, MIN_TOUCH_SIZE, radii, space, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger', plain: 'accent' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={variant === 'primary' ? 'press' : undefined}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={styles.cell}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: getTint(colors.danger) },
  plain: {},
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
