import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, differenceInSeconds, format, isSameYear, parse, parseISO } from 'date-fns';
import { getCalendars } from 'expo-localization';

type Time = Date | string | number;

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;

export function getPhoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Formats "America/New_York" as "New York, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

const USES_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock ?? true;

/** Formats in the phone's clock format, and in its zone unless `timeZone` is given. */
export function formatClockTime(time: Time, options: { withSeconds?: boolean; timeZone?: string } = {}): string {
  const seconds = options.withSeconds ? ':ss' : '';
  const pattern = USES_24_HOUR_CLOCK ? `HH:mm${seconds}` : `h:mm${seconds} a`;
  return format(time, pattern, { in: options.timeZone ? tz(options.timeZone) : undefined });
}

/** Formats the `HH:mm` value of a schedule in the phone's clock format. */
export function formatScheduleTime(value: string): string {
  // The reference date has no daylight saving change, which would shift a time in the skipped hour.
  return formatClockTime(parse(value, 'HH:mm', new Date(2000, 0, 1)));
}

export function formatScheduleRange({ start, end }: { start: string; end: string }): string {
  return `${formatScheduleTime(start)}–${formatScheduleTime(end)}`;
}

/** Formats an ISO date, or an ISO time in the phone's zone, as "8 Jan". */
export function formatShortDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM');
}

export function formatDay(time: Time, now: Time): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, isSameYear(time, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats for the middle of a sentence: "07:52", "yesterday 07:52" or "Fri 8 Jan 07:52". */
export function formatMoment(time: Time, now: Time): string {
  const day = formatDay(time, now);
  if (day === 'Today') return formatClockTime(time);
  return `${day === 'Yesterday' ? 'yesterday' : day} ${formatClockTime(time)}`;
}

export function formatTimeAgo(time: Time, now: Time, options: { withSeconds?: boolean } = {}): string {
  const ageS = Math.max(0, differenceInSeconds(now, time));
  if (ageS < 60) return options.withSeconds ? `${ageS} s ago` : 'Just now';
  if (ageS < 3600) return `${Math.floor(ageS / 60)} min ago`;
  if (ageS < 86_400) return `${Math.floor(ageS / 3600)} h ago`;
  return formatDay(time, now);
}

/** Formats as "45 s", "14 min" or "2 h 5 min". */
export function formatDuration(durationS: number): string {
  if (durationS < 60) return `${Math.round(durationS)} s`;
  const minuteCount = Math.round(durationS / 60);
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** Formats as "1:42". */
export function formatTimer(durationS: number): string {
  const secondCount = Math.max(0, Math.round(durationS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** `days` holds 1 (Monday) to 7. */
export function formatWeekdays(days: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => days.includes(index + 1)).map((name) => name.slice(0, 3));
  const list = names.join(', ');
  if (names.length === 7) return 'Every day';
  if (list === 'Mon, Tue, Wed, Thu, Fri') return 'Mon–Fri';
  return list === 'Sat, Sun' ? 'Weekends' : list;
}
