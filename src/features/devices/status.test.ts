import type { Device } from '@/api/types';
import { createDevice, createPosition } from '@test/factories';

import { describeDevice } from './status';

const NOW = Date.parse('2027-01-11T09:00:00Z');
const FRESH = createPosition({ ts: '2027-01-11T08:59:50Z' });
const OLD = createPosition({ ts: '2027-01-11T07:55:00Z', status: 'moving', speedKmh: 48 });
const AT_SCHOOL = { name: 'School', enteredAt: '2027-01-11T07:52:00Z', leftAt: null };

test.each<[Partial<Device>, string]>([
  [{ lastPosition: null }, 'Connected · waiting for GPS'],
  [{ lastPosition: { ...FRESH, status: 'ignitionOff' } }, 'Parked'],
  [{ type: 'watch', lastPosition: FRESH, place: AT_SCHOOL }, 'At School since 07:52'],
  [{ type: 'pet', lastPosition: FRESH, place: { ...AT_SCHOOL, name: 'Garden' } }, 'Inside Garden'],
  [
    { type: 'watch', lastPosition: FRESH, place: { ...AT_SCHOOL, leftAt: '2027-01-11T08:36:00Z' } },
    'Not moving · left School 08:36',
  ],
  [
    { type: 'watch', lastPosition: OLD, gpsFixed: false, place: AT_SCHOOL },
    'No GPS signal · last seen at School, 07:55',
  ],
  [{ lastPosition: OLD }, 'Connected · last seen 07:55'],
  [{ lastPosition: FRESH, online: false }, 'Offline · last seen 08:59'],
])('describes device %#', (fields, expected) => {
  expect(describeDevice(createDevice(fields), 'metric', NOW)).toBe(expected);
});
