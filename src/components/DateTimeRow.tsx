import { format, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatScheduleTime } from '@/lib/time';
import { useServices } from '@/services/ServicesProvider';
import type { DateTimePickerProps } from '@/services/types';

import { ListRow } from './ListRow';

interface Props extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  /** Without it, the row only shows the value. */
  onChange?: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** A row that shows a time (`HH:mm`) or a date (`yyyy-MM-dd`) and opens the phone's picker. */
export function DateTimeRow({ onChange, style, ...pickerProps }: Props): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, title, value } = pickerProps;
  return (
    <>
      <ListRow
        title={title}
        value={mode === 'time' ? formatScheduleTime(value) : format(parseISO(value), 'EEE d MMM')}
        onPress={onChange && (() => setIsOpen(true))}
        style={style}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onCancel={() => setIsOpen(false)}
          onConfirm={(newValue) => {
            setIsOpen(false);
            onChange?.(newValue);
          }}
        />
      )}
    </>
  );
}
