import type { Alarm } from '@/api/types';
import { createAlarm, NO_FIX } from '@test/alarmFactories';

import { describeAlarm, describeAlarmLocation } from './wording';

const TS = '2027-01-12T08:15:00Z';
const NOW = Date.parse(TS);
const STALE_FIX = { fixAt: '2027-01-11T14:05:00Z', fixFreshness: 'stale' } as const;

test.each<[Partial<Alarm>, string]>([
  [{ type: 'fenceIn', placeName: 'Home' }, 'Family car entered Home.'],
  [{ type: 'fenceIn', placeName: 'Home', deviceType: 'watch' }, 'Mila arrived at Home.'],
  [{ type: 'fenceIn', placeName: 'Garden', deviceType: 'pet' }, 'Pixel is back inside Garden.'],
  [{ type: 'fenceOut', placeName: 'Garden', deviceType: 'pet' }, 'Pixel got out of Garden.'],
  [{ type: 'fenceOut' }, 'Family car left a fence.'],
  [{ type: 'overspeed', speedKmh: 134 }, 'Family car was over your speed limit at 134 km/h.'],
  [{ type: 'powerCut' }, 'The tracker in Family car lost power and switched to its own battery.'],
  [{ type: 'lowBattery', deviceType: 'pet' }, "Pixel's collar is low on battery. Charge it soon."],
  [{ type: 'sos', deviceType: 'watch' }, 'Mila pressed SOS on the watch.'],
  [{ type: 'schoolLate', deviceType: 'watch' }, 'Mila had not arrived 15 minutes after school started.'],
  [
    { type: 'deviceOffline', deviceType: 'watch', lastSeenAt: '2027-01-12T07:45:00Z' },
    "Mila's watch stopped reporting. The last contact was 07:45.",
  ],
])('words %j as "%s"', (fields, expected) => {
  expect(describeAlarm(createAlarm({ ts: TS, ...fields }), 'metric', NOW).message).toBe(expected);
});

test("gives the speed in the user's units", () => {
  expect(describeAlarm(createAlarm({ type: 'overspeed', speedKmh: 129 }), 'imperial', NOW).title).toBe(
    'Speeding at 80 mph',
  );
});

test('edge case: a watch that is silent at 08:15 has no signal and was last seen yesterday', () => {
  const alarm = createAlarm({ type: 'schoolLate', deviceType: 'watch', ts: TS, ...STALE_FIX });

  expect(describeAlarm(alarm, 'metric', NOW).message).toBe(
    "There is no signal from Mila's watch, so we can't confirm the arrival at school. It was last seen yesterday 14:05.",
  );
});

test.each<[Partial<Alarm>, string | null]>([
  [{}, 'On the map'],
  [{ placeName: 'Home' }, 'Near Home'],
  [{ type: 'fenceOut', placeName: 'Home' }, null],
  [{ type: 'schoolLate', placeName: 'School' }, 'On the map'],
  [STALE_FIX, 'Last seen yesterday 14:05'],
  [NO_FIX, 'No location'],
])('words the location of %j as %j', (fields, expected) => {
  expect(describeAlarmLocation(createAlarm({ ts: TS, ...fields }), NOW)).toBe(expected);
});
