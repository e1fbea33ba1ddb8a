import { createTimeline } from '@test/historyFactories';

import { getGpxFileName } from './queries';
import { describeEntries, getDurationQuantity } from './wording';

test.each([
  ['Home', 'Park', 'Home to Park'],
  ['Home', 'Home', 'Walk from Home and back'],
  ['Home', null, 'Walk from Home'],
  [null, 'Park', 'Walk to Park'],
  [null, null, 'Walk 1'],
])("names a pet's trip from %s to %s", (startPlaceName, endPlaceName, expected) => {
  const { entries } = createTimeline([{ kind: 'trip', durationS: 60, startPlaceName, endPlaceName }]);

  expect(describeEntries(entries, 'pet', 'metric')[0].title).toBe(expected);
});

test.each([
  [47, { value: '47', unit: 'min' }],
  [59.7, { value: '1:00', unit: 'h' }],
  [312, { value: '5:12', unit: 'h' }],
])('formats %d min', (durationMin, expected) => {
  expect(getDurationQuantity(durationMin)).toEqual(expected);
});

test.each([
  ['../Rex: <1>', 'Rex 1 2027-01-10.gpx'],
  ['Мила', 'Мила 2027-01-10.gpx'],
  ['???', 'Route 2027-01-10.gpx'],
])('derives a valid file name from %s', (name, expected) => {
  expect(getGpxFileName(name, '2027-01-10')).toBe(expected);
});
