import { TZDate } from '@date-fns/tz';
import { getISODay } from 'date-fns';

import { WEEKDAY_NAMES } from '@/lib/time';

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** `start` and `end` are `HH:mm`, and `end` is exclusive. Day 1 is Monday. */
export interface Period {
  days: number[];
  start: string;
  end: string;
}

export interface WeekTime {
  day: number;
  minuteOfDay: number;
}

export type ScheduleState =
  | { kind: 'active'; end: string }
  | { kind: 'upcoming'; start: string; day: number; dayOffset: number }
  | { kind: 'off' };

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function getWeekTime(now: number, timeZone: string): WeekTime {
  const localTime = new TZDate(now, timeZone);
  return { day: getISODay(localTime), minuteOfDay: localTime.getHours() * 60 + localTime.getMinutes() };
}

export function findOverlap(period: Period, others: readonly Period[]): Period | undefined {
  return others.find(
    ({ days, start, end }) => days.some((day) => period.days.includes(day)) && start < period.end && period.start < end,
  );
}

export function containsTime({ days, start, end }: Period, { day, minuteOfDay }: WeekTime): boolean {
  return days.includes(day) && getMinuteOfDay(start) <= minuteOfDay && minuteOfDay < getMinuteOfDay(end);
}

export function getScheduleState(slots: readonly (Period & { enabled: boolean })[], time: WeekTime): ScheduleState {
  const periods = slots.filter(({ enabled }) => enabled);
  const activePeriod = periods.find((period) => containsTime(period, time));
  if (activePeriod) return { kind: 'active', end: getContiguousEnd(periods, time.day, activePeriod.end) };

  const getDelayMin = (day: number, start: string): number =>
    ((day - time.day) * MINUTES_PER_DAY + getMinuteOfDay(start) - time.minuteOfDay + MINUTES_PER_WEEK) %
    MINUTES_PER_WEEK;
  const [next] = periods
    .flatMap(({ days, start }) => days.map((day) => ({ day, start, delayMin: getDelayMin(day, start) })))
    .sort((first, second) => first.delayMin - second.delayMin);
  if (!next) return { kind: 'off' };
  const dayOffset = Math.floor((time.minuteOfDay + next.delayMin) / MINUTES_PER_DAY);
  return { kind: 'upcoming', start: next.start, day: next.day, dayOffset };
}

/** Follows the periods that start at the minute at which the previous one ends. */
function getContiguousEnd(periods: readonly Period[], day: number, end: string): string {
  const successor = periods.find(({ days, start }) => days.includes(day) && start === end);
  return successor ? getContiguousEnd(periods, day, successor.end) : end;
}

export function formatUpcomingDay({ day, dayOffset }: { day: number; dayOffset: number }): string {
  const weekday = WEEKDAY_NAMES[day - 1] ?? '';
  return ['today', 'tomorrow'][dayOffset] ?? (dayOffset === 7 ? `next ${weekday}` : weekday);
}
