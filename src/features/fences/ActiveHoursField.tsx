import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Button } from '@/components/Button';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatScheduleTime } from '@/lib/time';
import { GUTTER, space } from '@/theme';

import { PANEL_ROW_STYLE } from './EditorLayout';
import { ALL_DAY, type FenceFormValues } from './fenceForm';
import { getTimeZoneNote } from './timeZoneNote';
import { describeHours, isAllDay } from './wording';

const DEFAULT_HOURS = { start: '08:00', end: '18:00' };

type Hours = FenceFormValues['hours'];

function explainHours(hours: Hours): string {
  if (isAllDay(hours)) return 'You get alarms at any hour of the days you chose.';
  if (hours.end > hours.start) return 'You get no alarms outside these hours.';
  return `Starts on the days you chose, and ends at ${formatScheduleTime(hours.end)} the next day.`;
}

export function ActiveHoursField(props: { device: Device; hours: Hours; onChange: (hours: Hours) => void }): ReactNode {
  const { device, hours, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Active hours"
        value={describeHours(hours)}
        onPress={() => setIsOpen(true)}
        style={PANEL_ROW_STYLE}
      />
      <Sheet title="Active hours" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SwitchRow
          title="All day"
          value={isAllDay(hours)}
          onChange={(isOn) => onChange(isOn ? ALL_DAY : DEFAULT_HOURS)}
        />
        {!isAllDay(hours) && (
          <>
            <DateTimeRow
              mode="time"
              title="From"
              value={hours.start}
              onChange={(start) => onChange({ ...hours, start })}
            />
            <DateTimeRow mode="time" title="Until" value={hours.end} onChange={(end) => onChange({ ...hours, end })} />
          </>
        )}
        <View style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {[explainHours(hours), getTimeZoneNote(device)].filter(Boolean).join(' ')}
          </Text>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.lg, paddingHorizontal: GUTTER, paddingTop: space.xs } });
