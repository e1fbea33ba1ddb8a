import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles, radii, SHORT_TIMING, space, type ColorName } from '@/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The color of the icon. `danger` colors the title too. */
  color?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function RowContent({ title, subtitle, icon, color, leading }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} color={color} size={36} />)}
      <View style={styles.texts}>
        <Text variant="label" color={color === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowProps {
  /** A short value at the end of the row. */
  value?: string;
  /** Replaces the chevron. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ value, trailing, onPress, isDisabled, style, ...content }: ListRowProps): ReactNode {
  const styles = useStyles();
  const children = (
    <>
      <RowContent {...content} />
      {value ? <Text variant="mono">{value}</Text> : null}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={16} color="textMuted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={[styles.row, style]}>
      {children}
    </Touchable>
  );
}

/** One of several options. */
export function RadioRow(props: RowProps & { isSelected: boolean; onSelect: () => void }): ReactNode {
  const { isSelected, onSelect, isDisabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="select"
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.row, style]}
    >
      <RowContent {...props} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textMuted'}
      />
    </Touchable>
  );
}

export function SwitchRow(props: RowProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { title, value, onChange, isDisabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      haptic="select"
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <RowContent {...props} />
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;

/** The picture of a switch. The control around it carries the role. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SHORT_TIMING) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round, backgroundColor: colors.textMuted },
  activeThumb: { backgroundColor: '#FFFFFF' },
}));
