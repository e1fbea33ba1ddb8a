import fc from 'fast-check';

import { shiftDate } from '@/lib/dates';

import { getInitialDate, getLastHour, resolvePeriod, WHOLE_DAY } from './period';

const BERLIN = 'Europe/Berlin';

test.each([
  ['a whole day', '2027-01-11', '00:00', '23:59', '2027-01-10T23:00', '2027-01-11T23:00'],
  ['a part of a day', '2027-01-11', '07:30', '09:00', '2027-01-11T06:30', '2027-01-11T08:00'],
  ['a night', '2027-01-11', '22:00', '06:00', '2027-01-11T21:00', '2027-01-12T05:00'],
  ['a day of 23 h', '2027-03-28', '00:00', '23:59', '2027-03-27T23:00', '2027-03-28T22:00'],
])("resolves %s in the device's time zone", (_, date, startTime, endTime, from, to) => {
  expect(resolvePeriod({ date, startTime, endTime }, BERLIN)).toEqual({
    from: `${from}:00.000Z`,
    to: `${to}:00.000Z`,
    isShortened: false,
  });
});

test('covers a day of 25 h with its first 24 h and its last hour', () => {
  const day = { date: '2027-10-31', ...WHOLE_DAY };

  expect([day, getLastHour(day, BERLIN)].map((selection) => resolvePeriod(selection, BERLIN))).toEqual([
    { from: '2027-10-30T22:00:00.000Z', to: '2027-10-31T22:00:00.000Z', isShortened: true },
    { from: '2027-10-31T22:00:00.000Z', to: '2027-10-31T23:00:00.000Z', isShortened: false },
  ]);
});

test('always resolves to between 0 and 24 h', () => {
  const dates = fc.tuple(fc.constantFrom('2027-03-27', '2027-10-30', '2027-04-03'), fc.nat(2));
  const times = fc.constantFrom('00:00', '01:59', '02:30', '03:00', '12:00', '23:30', '23:59');
  const zones = fc.constantFrom(BERLIN, 'America/Santiago', 'Australia/Lord_Howe');

  fc.assert(
    fc.property(dates, times, times, zones, ([date, dayCount], startTime, endTime, timeZone) => {
      const { from, to } = resolvePeriod({ date: shiftDate(date, dayCount), startTime, endTime }, timeZone);
      const hourCount = (Date.parse(to) - Date.parse(from)) / 3_600_000;
      return hourCount >= 0 && hourCount <= 24;
    }),
  );
});

test.each([undefined, 'tomorrow', '2027-01-12', '2026-12-32', '2020-01-01', '2027-1-1'])(
  'opens on today for the date parameter %s',
  (date) => {
    expect(getInitialDate(date, '2027-01-11')).toBe('2027-01-11');
  },
);
