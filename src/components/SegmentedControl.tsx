import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WEEKDAY_NAMES } from '@/lib/time';
import { defineStyles, getTint, MIN_TOUCH_SIZE, radii, space } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={value === props.value}
          haptic="select"
          disabled={props.isDisabled}
          onPress={() => props.onChange(value)}
          style={[styles.segment, value === props.value && styles.selected]}
        >
          <Text variant="label" color={value === props.value ? 'text' : 'textMuted'} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface WeekdayPickerProps {
  /** 1 is Monday. */
  days: readonly number[];
  onChange: (days: number[]) => void;
  isDisabled?: boolean;
}

export function WeekdayPicker({ days, onChange, isDisabled }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.weekdays}>
      {WEEKDAY_NAMES.map((name, index) => {
        const day = index + 1;
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            haptic="select"
            disabled={isDisabled}
            onPress={() => onChange(isSelected ? days.filter((other) => other !== day) : [...days, day].sort())}
            style={[styles.segment, styles.weekday, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
              {name[0]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.surfaceRaised },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  weekdays: { flexDirection: 'row', gap: space.xs },
  weekday: { borderRadius: radii.tile, backgroundColor: colors.surfaceRaised },
}));
