import { formatDuration, formatMoment, formatTimeAgo, formatTimer, formatWeekdays } from './time';

const NOW = '2027-01-11T09:00:00Z';

test.each([
  ['2027-01-11T09:00:05Z', 'Just now'],
  ['2027-01-11T08:58:00Z', '2 min ago'],
  ['2027-01-11T06:00:00Z', '3 h ago'],
  ['2027-01-08T09:00:00Z', 'Fri 8 Jan'],
])('formats the age of %s as "%s"', (time, expected) => {
  expect(formatTimeAgo(time, NOW)).toBe(expected);
});

test('names the day of a moment before today', () => {
  expect(formatMoment('2027-01-10T07:52:00Z', NOW)).toBe('yesterday 07:52');
});

test.each([
  [45, '45 s'],
  [3599, '1 h'],
  [7500, '2 h 5 min'],
])('formats a duration of %d s as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('stops a timer at zero', () => {
  expect(formatTimer(-3)).toBe('0:00');
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[6, 7], 'Weekends'],
  [[5, 1], 'Mon, Fri'],
])('formats the weekdays %j as "%s"', (days, expected) => {
  expect(formatWeekdays(days)).toBe(expected);
});
