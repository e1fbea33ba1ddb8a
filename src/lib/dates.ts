import { tz } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';

import { useNow } from './useNow';

const DATE_PATTERN = 'yyyy-MM-dd';

/** Returns the calendar date of `time` in `timeZone`, or in the phone's zone. */
export function toDateString(time: Date | string | number, timeZone?: string): string {
  return format(time, DATE_PATTERN, { in: timeZone ? tz(timeZone) : undefined });
}

export function shiftDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Returns the current date in `timeZone`, and follows its midnight. */
export function useToday(timeZone: string): string {
  return toDateString(useNow(60_000), timeZone);
}
