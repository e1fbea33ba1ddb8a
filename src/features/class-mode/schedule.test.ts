import fc from 'fast-check';

import { containsTime, findOverlap, getMinuteOfDay, getScheduleState, getWeekTime, type WeekTime } from './schedule';

const MORNING = { days: [1, 2, 3, 4, 5], start: '08:00', end: '12:00', enabled: true };

test.each([
  [1, '07:59', { kind: 'upcoming', start: '08:00', day: 1, dayOffset: 0 }],
  [1, '08:00', { kind: 'active', end: '12:00' }],
  [1, '12:00', { kind: 'upcoming', start: '08:00', day: 2, dayOffset: 1 }],
  [5, '13:00', { kind: 'upcoming', start: '08:00', day: 1, dayOffset: 3 }],
])('gives the state on day %i at %s', (day, time, expected) => {
  expect(getScheduleState([MORNING], { day, minuteOfDay: getMinuteOfDay(time) })).toEqual(expected);
});

test('ignores a disabled slot', () => {
  expect(getScheduleState([{ ...MORNING, enabled: false }], { day: 1, minuteOfDay: 540 })).toEqual({ kind: 'off' });
});

test('adjacent slots end together', () => {
  const slots = [MORNING, { ...MORNING, start: '12:00', end: '13:30' }];

  expect(getScheduleState(slots, { day: 1, minuteOfDay: 540 })).toEqual({ kind: 'active', end: '13:30' });
});

test.each([
  ['2027-03-26T07:00:00Z', 'Europe/Berlin', { day: 5, minuteOfDay: 480 }],
  ['2027-03-29T06:00:00Z', 'Europe/Berlin', { day: 1, minuteOfDay: 480 }],
  ['2027-01-11T03:30:00Z', 'America/Los_Angeles', { day: 7, minuteOfDay: 1170 }],
])('converts %s to the time in %s', (time, timeZone, expected) => {
  expect(getWeekTime(Date.parse(time), timeZone)).toEqual(expected);
});

const WEEK_HOURS: WeekTime[] = Array.from({ length: 7 * 24 }, (_, index) => ({
  day: Math.floor(index / 24) + 1,
  minuteOfDay: (index % 24) * 60,
}));

const slotArbitrary = fc
  .tuple(
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    fc.uniqueArray(fc.integer({ min: 0, max: 23 }), { minLength: 2, maxLength: 2 }),
  )
  .map(([days, hours]) => {
    const [start = '', end = ''] = hours.map((hour) => `${String(hour).padStart(2, '0')}:00`).sort();
    return { days, start, end, enabled: true };
  });

test('two slots overlap exactly when they share a time', () => {
  fc.assert(
    fc.property(slotArbitrary, slotArbitrary, (first, second) => {
      const hasSharedTime = WEEK_HOURS.some((time) => containsTime(first, time) && containsTime(second, time));

      expect(findOverlap(first, [second]) !== undefined).toBe(hasSharedTime);
    }),
  );
});

test('the upcoming start is the first later time that a slot contains', () => {
  fc.assert(
    fc.property(fc.array(slotArbitrary, { minLength: 1, maxLength: 4 }), fc.nat(7 * 24 - 1), (slots, index) => {
      const laterTimes = [...WEEK_HOURS.slice(index), ...WEEK_HOURS];
      const state = getScheduleState(slots, laterTimes[0]!);
      const actual =
        state.kind === 'upcoming' ? { day: state.day, minuteOfDay: getMinuteOfDay(state.start) } : laterTimes[0];

      expect(actual).toEqual(laterTimes.find((time) => slots.some((slot) => containsTime(slot, time))));
    }),
  );
});
