import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, MIN_TOUCH_SIZE, radii, space, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  color?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Makes the pill a button that opens a choice. */
  onPress?: () => void;
}

export function Pill({ label, color = 'text', icon, iconColor = color, onPress }: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 8 : 16} color={iconColor} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.pill}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.pill, styles.button]}>
      {content}
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, fontSize: 13 },
}));
