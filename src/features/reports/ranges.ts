import {
  addDays,
  addMonths,
  addWeeks,
  endOfISOWeek,
  format,
  isSameMonth,
  isSameYear,
  parseISO,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

import type { Schemas } from '@/api/types';
import { toDateString } from '@/lib/dates';

export type ReportRange = Schemas['ReportRange'];

const RANGES = {
  day: { getStart: startOfDay, add: addDays, names: ['Today', 'Yesterday'] },
  week: { getStart: startOfISOWeek, add: addWeeks, names: ['This week', 'Last week'] },
  month: { getStart: startOfMonth, add: addMonths, names: ['This month', 'Last month'] },
} as const;

/** Returns the first date of the period that is `periodCount` periods after the one that contains `date`. */
export function getPeriodStart(range: ReportRange, date: string, periodCount = 0): string {
  const { getStart, add } = RANGES[range];
  return toDateString(add(getStart(parseISO(date)), periodCount));
}

function formatDates(range: ReportRange, start: Date, today: Date): string {
  if (range === 'month') return format(start, 'MMMM yyyy');
  const end = range === 'week' ? endOfISOWeek(start) : start;
  const year = isSameYear(end, today) ? '' : ' yyyy';
  if (range === 'day') return format(start, `EEEE d MMMM${year}`);
  if (isSameMonth(start, end)) return `${format(start, 'd')}–${format(end, `d MMMM${year}`)}`;
  return `${format(start, 'd MMM')} – ${format(end, `d MMM${year}`)}`;
}

/** Formats as "Last week · 4–10 January". */
export function formatPeriod(range: ReportRange, startDate: string, today: string): string {
  const name = RANGES[range].names.find((_, age) => getPeriodStart(range, today, -age) === startDate);
  const dates = formatDates(range, parseISO(startDate), parseISO(today));
  return name ? `${name} · ${dates}` : dates;
}
