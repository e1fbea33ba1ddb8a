import type { Alarm } from '@/api/types';
import { matchesFilter, type AlarmFilter } from '@/features/alarms/feed';

import { createDevice } from './factories';
import { mockRoute } from './mockApi';

/** The device is the one that `createDevice` gives for `deviceType`. */
export function createAlarm(fields: Partial<Alarm> = {}): Alarm {
  const { deviceType = 'vehicle', ts = new Date().toISOString() } = fields;
  const device = createDevice({ type: deviceType });
  return {
    id: 'alarm-1',
    deviceId: device.id,
    deviceName: device.name,
    deviceType,
    type: 'vibration',
    ts,
    lat: 50.0072,
    lon: 10,
    fixAt: ts,
    fixFreshness: 'current',
    lastSeenAt: ts,
    placeName: null,
    speedKmh: null,
    read: false,
    ...fields,
  };
}

export const NO_FIX = { lat: null, lon: null, fixAt: null, fixFreshness: 'absent' } as const;

/** Serves `initialAlarms`, newest first, from the alarm routes, and keeps their read state. */
export function mockAlarmRoutes(initialAlarms: Alarm[] = []) {
  let alarms: Alarm[] = [];
  const markRead = (isAffected: (alarm: Alarm) => boolean): void => {
    alarms = alarms.map((alarm) => (isAffected(alarm) ? { ...alarm, read: true } : alarm));
  };

  function addAlarm(alarm: Alarm): Alarm {
    const findAlarm = () => alarms.find(({ id }) => id === alarm.id);
    alarms = [alarm, ...alarms];
    mockRoute('get', `/alarms/${alarm.id}`, findAlarm);
    mockRoute('patch', `/alarms/${alarm.id}`, () => {
      markRead(({ id }) => id === alarm.id);
      return findAlarm();
    });
    return alarm;
  }

  [...initialAlarms].reverse().forEach(addAlarm);
  mockRoute('get', '/alarms', ({ query }) => ({
    items: alarms.filter((alarm) => matchesFilter(alarm, query)),
    nextCursor: null,
  }));
  mockRoute('post', '/alarms/mark-read', ({ body }) => markRead((alarm) => matchesFilter(alarm, body as AlarmFilter)));
  const getUnread = mockRoute('get', '/alarms/unread', () => {
    const unreadAlarms = alarms.filter(({ read }) => !read);
    const countsByDevice: Record<string, number> = {};
    unreadAlarms.forEach(({ deviceId }) => (countsByDevice[deviceId] = (countsByDevice[deviceId] ?? 0) + 1));
    const latestSos = unreadAlarms.find(({ type }) => type === 'sos') ?? null;
    return { totalCount: unreadAlarms.length, countsByDevice, latestSos };
  });

  return { addAlarm, getUnread, listUnreadIds: () => alarms.filter(({ read }) => !read).map(({ id }) => id) };
}
