import { parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { DateTimeRow } from '@/components/DateTimeRow';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shiftDate } from '@/lib/dates';
import { formatDay, formatScheduleRange, getPhoneTimeZone } from '@/lib/time';
import { defineStyles, GUTTER, MIN_TOUCH_SIZE, radii, space } from '@/theme';

import { endsOnNextDay, getOldestDate, isWholeDay, WHOLE_DAY, type PeriodSelection } from './period';

interface Props {
  selection: PeriodSelection;
  today: string;
  timeZone: string;
  onChange: (selection: PeriodSelection) => void;
}

function describeSelection(selection: PeriodSelection, timeZone: string): string {
  const city = timeZone.split('/').at(-1)?.replaceAll('_', ' ');
  return [
    endsOnNextDay(selection) ? 'It ends on the next day.' : 'Up to 24 hours, from the last 180 days.',
    timeZone !== getPhoneTimeZone() && `Times are in ${city} time.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The day arrows, and the sheet that sets the date and the times. */
export function PeriodControl({ selection, today, timeZone, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { date, startTime, endTime } = selection;
  const update = (changes: Partial<PeriodSelection>): void => onChange({ ...selection, ...changes });
  const day = formatDay(parseISO(date), parseISO(today));
  const times = formatScheduleRange({ start: startTime, end: endTime });

  const renderArrow = (dayCount: -1 | 1, isDisabled: boolean): ReactNode => (
    <Touchable
      aria-label={dayCount < 0 ? 'Previous day' : 'Next day'}
      haptic="select"
      disabled={isDisabled}
      onPress={() => update({ date: shiftDate(date, dayCount) })}
      style={styles.arrow}
    >
      <Icon name={dayCount < 0 ? 'chevron-back' : 'chevron-forward'} size={18} />
    </Touchable>
  );

  return (
    <View style={styles.pill}>
      {renderArrow(-1, date <= getOldestDate(today))}
      <Touchable
        aria-label={`${day}, ${times}. Change the period`}
        onPress={() => setIsOpen(true)}
        style={styles.label}
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {day}
        </Text>
        <Text variant="mono" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.times}>
          {times}
        </Text>
      </Touchable>
      {renderArrow(1, date >= today)}
      <Sheet title="Period" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DateTimeRow
          mode="date"
          title="Date"
          value={date}
          minDate={getOldestDate(today)}
          maxDate={today}
          onChange={(value) => update({ date: value })}
        />
        <DateTimeRow mode="time" title="Start" value={startTime} onChange={(value) => update({ startTime: value })} />
        <DateTimeRow mode="time" title="End" value={endTime} onChange={(value) => update({ endTime: value })} />
        <View style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {describeSelection(selection, timeZone)}
          </Text>
          <ButtonRow>
            <Button
              label="Whole day"
              variant="secondary"
              isDisabled={isWholeDay(selection)}
              onPress={() => update(WHOLE_DAY)}
            />
            <Button label="Done" onPress={() => setIsOpen(false)} />
          </ButtonRow>
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  arrow: { width: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { minWidth: 96, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  times: { fontSize: 11, lineHeight: 14 },
  footer: { gap: space.lg, paddingHorizontal: GUTTER, paddingTop: space.xs },
}));
