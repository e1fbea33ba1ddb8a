import { createSchoolGuard } from '@test/fenceFactories';

import type { SchoolGuard } from './queries';
import { getUpcomingHoliday, summarizeSchoolDay } from './schoolDay';

const DATE = '2027-01-11';

function toBerlinTime(clockTime: string): string {
  return `${DATE}T${clockTime}:00+01:00`;
}

function summarizeAt(clockTime: string, today: Partial<SchoolGuard['today']>) {
  const guard = createSchoolGuard({}, { date: DATE, ...today });
  return summarizeSchoolDay(guard, 'Europe/Berlin', Date.parse(toBerlinTime(clockTime)));
}

test.each<[string, string, Partial<SchoolGuard['today']>]>([
  ['School starts at 08:00', '07:00', {}],
  ['On the way to school', '07:40', { leftHomeAt: toBerlinTime('07:35') }],
  ['At school since 07:52', '09:00', { arrivedAt: toBerlinTime('07:52') }],
  ['Not seen at school', '08:20', { isLate: true, leftHomeAt: toBerlinTime('07:35') }],
  ['At school since 08:30', '09:00', { isLate: true, arrivedAt: toBerlinTime('08:30') }],
  ['Left school at 15:05', '15:10', { arrivedAt: toBerlinTime('07:52'), leftSchoolAt: toBerlinTime('15:05') }],
  ['Back home at 15:30', '18:00', { leftSchoolAt: toBerlinTime('15:05'), returnedHomeAt: toBerlinTime('15:30') }],
  ['No arrival seen today', '12:00', {}],
  ['No school today', '09:00', { kind: 'dayOff' }],
  ['Skipped today', '09:00', { kind: 'skipped' }],
  ['On holiday', '09:00', { kind: 'holiday' }],
  ['School guard is off', '09:00', { kind: 'disabled' }],
])('says "%s" at %s', (expectedTitle, clockTime, today) => {
  expect(summarizeAt(clockTime, today).title).toBe(expectedTitle);
});

test('points out a departure before the end of school', () => {
  expect(summarizeAt('12:00', { leftSchoolAt: toBerlinTime('11:40') }).message).toBe(
    'That is before school ends at 15:00.',
  );
});

test("does not show a saved earlier day's trip as today's", () => {
  expect(summarizeAt('09:00', { date: '2027-01-08', arrivedAt: '2027-01-08T06:52:00Z' }).title).toBe('No news today');
});

test('a holiday that is over is not upcoming', () => {
  const guard = createSchoolGuard({ holidayStart: '2027-01-01', holidayEnd: '2027-01-10' }, { date: DATE });

  expect(getUpcomingHoliday(guard)).toBeNull();
});
