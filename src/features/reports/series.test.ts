import fc from 'fast-check';

import { createReport, EMPTY_STAT } from '@test/historyFactories';

import { getAxisMax, listIntervals, sumStats } from './series';

test('adds up the totals and keeps the extremes', () => {
  const { dailyStats } = createReport('2027-01-04', [
    { distanceKm: 10, driveMin: 20, maxSpeed: 90, alarmCount: 1, minBattery: 40, tripCount: 2 },
    { distanceKm: 5, driveMin: 10, maxSpeed: 50, alarmCount: 2, minBattery: null, tripCount: 1 },
  ]);

  expect(sumStats(dailyStats)).toEqual({
    distanceKm: 15,
    driveMin: 30,
    maxSpeed: 90,
    alarmCount: 3,
    minBattery: 40,
    tripCount: 3,
  });
});

test('keeps both occurrences of the hour that daylight saving time repeats', () => {
  const hourlyStats = ['00', '01', '02'].map((hour) => ({ ...EMPTY_STAT, start: `2027-10-31T${hour}:00:00Z` }));

  const intervals = listIntervals({ dailyStats: [], hourlyStats }, 'Europe/Berlin', 0);

  expect(intervals.map(({ name }) => name)).toEqual(['02:00', '02:00', '03:00']);
});

test('has an axis that holds any value from 1 and has an integer half', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 100_000 }), (tenths) => {
      const axisMax = getAxisMax(tenths / 10);
      return axisMax >= tenths / 10 && Number.isInteger(axisMax / 2);
    }),
  );
});
