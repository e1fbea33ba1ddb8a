import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, format, parse, parseISO } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../types';
import { PickerDialog } from './PickerDialog';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day with no daylight saving change, on which every time of day exists. */
const REFERENCE_DATE = new Date(2021, 0, 15);

function convertToNativeProps({ mode, value, minDate, maxDate }: DateTimePickerProps): {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    mode,
    value: parse(value, VALUE_FORMATS[mode], REFERENCE_DATE),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? endOfDay(parseISO(maxDate)) : undefined,
  };
}

/** Uses the imperative API: the component resets the open dialog whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(format(date, VALUE_FORMATS[mode])));
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const getNativeProps = useEffectEvent(() => convertToNativeProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, onConfirm, onCancel } = props;
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <NativePicker
        {...convertToNativeProps({ ...props, value })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setValue(format(date, VALUE_FORMATS[mode]))}
      />
    </PickerDialog>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
