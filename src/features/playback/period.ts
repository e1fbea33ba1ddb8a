import { tz } from '@date-fns/tz';
import { format, isMatch, parseISO } from 'date-fns';

import { shiftDate, toDateString } from '@/lib/dates';

const RETENTION_DAY_COUNT = 180;
const MAX_PERIOD_MS = 24 * 3_600_000;

/** A date and two `HH:mm` times in the device's time zone. An end that is not after the start is on the next day. */
export interface PeriodSelection {
  date: string;
  startTime: string;
  endTime: string;
}

export interface Period {
  from: string;
  to: string;
  /** Whether the selection is longer than 24 h, which happens when daylight saving time ends. */
  isShortened: boolean;
}

export const WHOLE_DAY = { startTime: '00:00', endTime: '23:59' } as const;

export function isWholeDay({ startTime, endTime }: PeriodSelection): boolean {
  return startTime === WHOLE_DAY.startTime && endTime === WHOLE_DAY.endTime;
}

export function endsOnNextDay({ startTime, endTime }: PeriodSelection): boolean {
  return endTime <= startTime && endTime !== WHOLE_DAY.endTime;
}

export function getOldestDate(today: string): string {
  return shiftDate(today, -RETENTION_DAY_COUNT);
}

/** Returns `date` if it is a date that has playback, and `today` otherwise. */
export function getInitialDate(date: string | undefined, today: string): string {
  const isValid = date?.length === today.length && isMatch(date, 'yyyy-MM-dd');
  return isValid && date >= getOldestDate(today) && date <= today ? date : today;
}

export function resolvePeriod(selection: PeriodSelection, timeZone: string): Period {
  const { date, startTime, endTime } = selection;
  const parseTimeMs = (day: string, time: string): number => parseISO(`${day}T${time}`, { in: tz(timeZone) }).getTime();
  const fromMs = parseTimeMs(date, startTime);
  // 23:59 stands for the end of the day.
  const selectedEndMs =
    endTime === WHOLE_DAY.endTime
      ? parseTimeMs(shiftDate(date, 1), WHOLE_DAY.startTime)
      : parseTimeMs(endsOnNextDay(selection) ? shiftDate(date, 1) : date, endTime);
  // A start in the hour that daylight saving time skips can resolve to a time after the end.
  const toMs = Math.max(fromMs, Math.min(selectedEndMs, fromMs + MAX_PERIOD_MS));
  return { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString(), isShortened: toMs < selectedEndMs };
}

/** Returns the part of `selection` that its shortened period leaves out. */
export function getLastHour(selection: PeriodSelection, timeZone: string): PeriodSelection {
  const { to } = resolvePeriod(selection, timeZone);
  const startTime = format(to, 'HH:mm', { in: tz(timeZone) });
  return { date: toDateString(to, timeZone), startTime, endTime: selection.endTime };
}
