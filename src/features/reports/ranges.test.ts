import { formatPeriod, getPeriodStart } from './ranges';

test.each([
  ['day', '2027-01-01', -1, '2026-12-31'],
  ['week', '2027-01-10', 0, '2027-01-04'],
  ['week', '2027-01-10', -1, '2026-12-28'],
  ['month', '2027-03-31', -1, '2027-02-01'],
] as const)('moves the %s of %s by %i', (range, date, periodCount, expected) => {
  expect(getPeriodStart(range, date, periodCount)).toBe(expected);
});

test.each([
  ['day', '2027-01-11', 'Today · Monday 11 January'],
  ['day', '2026-12-24', 'Thursday 24 December 2026'],
  ['week', '2027-01-04', 'Last week · 4–10 January'],
  ['week', '2026-12-28', '28 Dec – 3 Jan'],
  ['month', '2026-11-01', 'November 2026'],
] as const)('names the %s from %s', (range, startDate, expected) => {
  expect(formatPeriod(range, startDate, '2027-01-11')).toBe(expected);
});
