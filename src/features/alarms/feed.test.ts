import { createAlarm } from '@test/alarmFactories';

import { listAlarmTypes } from './alarmTypes';
import { formatUnreadCount, groupByDay } from './feed';

test('puts one heading before the alarms of each day', () => {
  const alarms = ['2027-01-11T08:00:00Z', '2027-01-11T00:00:00Z', '2027-01-10T23:59:00Z', '2026-01-10T12:00:00Z'].map(
    (ts, index) => createAlarm({ id: `alarm-${index}`, ts }),
  );

  expect(groupByDay(alarms, Date.parse('2027-01-11T09:00:00Z')).map(({ key }) => key)).toEqual([
    'Today',
    'alarm-0',
    'alarm-1',
    'Yesterday',
    'alarm-2',
    '10 Jan 2026',
    'alarm-3',
  ]);
});

test.each([
  [99, '99 unread'],
  [100, '99+ unread'],
])('formats an unread count of %i as "%s"', (count, expected) => {
  expect(formatUnreadCount(count)).toBe(expected);
});

test("lists only a collar's alarm types for a collar", () => {
  expect(listAlarmTypes(['pet'])).toEqual(['sos', 'fenceOut', 'fenceIn', 'lowBattery', 'deviceOffline']);
});
