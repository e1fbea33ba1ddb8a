import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

import type { IconName } from '@/components/Icon';
import { toDateString } from '@/lib/dates';
import { formatClockTime, formatScheduleRange, formatScheduleTime, formatShortDate, formatWeekdays } from '@/lib/time';
import type { ColorName } from '@/theme';

import type { SchoolGuard } from './queries';

interface SchoolDaySummary {
  icon: IconName;
  color: ColorName;
  title: string;
  /** `title` in about 15 characters. */
  shortTitle: string;
  message: string;
}

/** Returns the holiday of `guard`, unless it is over. */
export function getUpcomingHoliday({
  holidayStart,
  holidayEnd,
  today,
}: SchoolGuard): { start: string; end: string } | null {
  return holidayStart && holidayEnd && holidayEnd >= today.date ? { start: holidayStart, end: holidayEnd } : null;
}

export function describeHoliday({ start, end }: { start: string; end: string }): string {
  return start === end ? formatShortDate(start) : `${formatShortDate(start)} – ${formatShortDate(end)}`;
}

export function describeSchoolHours({ days, start, end }: SchoolGuard): string {
  return `${formatWeekdays(days)} · ${formatScheduleRange({ start, end })}`;
}

function createSummary(
  icon: IconName,
  color: ColorName,
  title: string,
  message: string,
  shortTitle = title,
): SchoolDaySummary {
  return { icon, color, title, shortTitle, message };
}

function summarizeTrip({ today, start, end }: SchoolGuard, timeZone: string, now: number): SchoolDaySummary {
  const formatTime = (time: string): string => formatClockTime(time, { timeZone });
  const clockTime = format(now, 'HH:mm', { in: tz(timeZone) });
  const [startText, endText] = [formatScheduleTime(start), formatScheduleTime(end)];

  if (today.returnedHomeAt) {
    return createSummary(
      'home',
      'success',
      `Back home at ${formatTime(today.returnedHomeAt)}`,
      'The school day is over.',
      'Back home',
    );
  }
  if (today.leftSchoolAt) {
    const isEarly = format(today.leftSchoolAt, 'HH:mm', { in: tz(timeZone) }) < end;
    const message = isEarly ? `That is before school ends at ${endText}.` : 'Not back home yet.';
    return createSummary(
      'walk',
      isEarly ? 'warning' : 'accent',
      `Left school at ${formatTime(today.leftSchoolAt)}`,
      message,
      'Left school',
    );
  }
  if (today.arrivedAt) {
    const message = `School ${clockTime < end ? 'ends' : 'ended'} at ${endText}.`;
    return createSummary('school', 'success', `At school since ${formatTime(today.arrivedAt)}`, message, 'At school');
  }
  const startMessage = `School ${clockTime < start ? 'starts' : 'started'} at ${startText}.`;
  if (today.isLate) return createSummary('alert-circle', 'danger', 'Not seen at school', startMessage, 'Not arrived');
  if (today.leftHomeAt && clockTime < end)
    return createSummary('walk', 'accent', 'On the way to school', startMessage, 'On the way');
  if (clockTime >= start)
    return createSummary('time', 'textMuted', 'No arrival seen today', startMessage, 'No arrival seen');
  const alarmNote = "You get an alarm if there's no arrival 15 minutes after that.";
  return createSummary('time', 'accent', `School starts at ${startText}`, alarmNote, `Starts at ${startText}`);
}

export function summarizeSchoolDay(guard: SchoolGuard, timeZone: string, now: number): SchoolDaySummary {
  if (guard.today.kind === 'disabled') {
    return createSummary('pause', 'textMuted', 'School guard is off', 'You get no school alarms.', 'Off');
  }
  if (guard.today.date < toDateString(now, timeZone)) {
    return createSummary('time', 'textMuted', 'No news today', "Today's trip loads when you're online.", 'On');
  }
  switch (guard.today.kind) {
    case 'holiday':
      return createSummary(
        'sunny',
        'warning',
        'On holiday',
        `No school alarms through ${formatShortDate(guard.holidayEnd ?? guard.today.date)}.`,
      );
    case 'dayOff':
      return createSummary('sunny', 'textMuted', 'No school today', 'Alarms resume on the next school day.');
    case 'skipped':
      return createSummary('play-skip-forward', 'textMuted', 'Skipped today', 'Alarms resume on the next school day.');
    case 'schoolDay':
      return summarizeTrip(guard, timeZone, now);
  }
}
