import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatScheduleTime, WEEKDAY_NAMES } from '@/lib/time';
import { defineStyles, radii, space } from '@/theme';

import { getMinuteOfDay, type Period, type WeekTime } from './schedule';

const DEFAULT_START_HOUR = 6;
const DEFAULT_END_HOUR = 18;

function formatHour(hour: number): string {
  return formatScheduleTime(`${String(hour % 24).padStart(2, '0')}:00`);
}

/** One column per weekday, with `periods` as blocks and a line at `time`. It repeats the list, so it is decorative. */
export function WeekChart({ periods, time }: { periods: Period[]; time: WeekTime }): ReactNode {
  const styles = useStyles();
  const startHour = Math.min(DEFAULT_START_HOUR, ...periods.map(({ start }) => Math.floor(getMinuteOfDay(start) / 60)));
  const endHour = Math.max(DEFAULT_END_HOUR, ...periods.map(({ end }) => Math.ceil(getMinuteOfDay(end) / 60)));
  const getPercent = (minuteOfDay: number): number => (100 * (minuteOfDay / 60 - startHour)) / (endHour - startHour);

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.axis}>
        {[startHour, endHour].map((hour) => (
          <Text key={hour} variant="mono" color="textMuted">
            {formatHour(hour)}
          </Text>
        ))}
      </View>
      {WEEKDAY_NAMES.map((name, index) => {
        const isToday = time.day === index + 1;
        return (
          <View key={name} style={styles.column}>
            <View style={styles.track}>
              {periods
                .filter(({ days }) => days.includes(index + 1))
                .map(({ start, end }) => {
                  const top = getPercent(getMinuteOfDay(start));
                  const height = getPercent(getMinuteOfDay(end)) - top;
                  return <View key={start} style={[styles.block, { top: `${top}%`, height: `${height}%` }]} />;
                })}
              {isToday && <View style={[styles.nowLine, { top: `${getPercent(time.minuteOfDay)}%` }]} />}
            </View>
            <Text variant="mono" color={isToday ? 'accent' : 'textMuted'} isCentered>
              {name[0]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const TRACK_HEIGHT = 84;

const useStyles = defineStyles((colors) => ({
  chart: { flexDirection: 'row', gap: 6 },
  axis: { height: TRACK_HEIGHT, justifyContent: 'space-between', marginRight: space.xs },
  column: { flex: 1, gap: space.xs },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.tile / 2,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  block: { position: 'absolute', left: 0, right: 0, minHeight: 2, borderRadius: 3, backgroundColor: colors.accent },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.text },
}));
