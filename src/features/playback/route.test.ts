import fc from 'fast-check';

import { COMMUTE, createTimeline } from '@test/historyFactories';

import { buildPlaybackRoute, buildSpeedProfile, sampleRoute } from './route';

const route = buildPlaybackRoute(COMMUTE)!;
const toUnixTime = (time: string) => Date.parse(`2027-01-10T${time}Z`) / 1000;

test('has no route for a timeline without a trip', () => {
  expect(buildPlaybackRoute(createTimeline([{ kind: 'stop', durationS: 3600 }]))).toBeNull();
});

test('plays 15 min of trips in 90 s, and a stop of an hour in 0.4 s', () => {
  expect(route.durationMs).toBe(90_400);
});

test('interpolates between two fixes', () => {
  expect(sampleRoute(route, 1500)).toMatchObject({
    coordinate: { lat: expect.closeTo(50.0015, 7), lon: 10 },
    timeS: toUnixTime('07:00:15'),
    pointCount: 2,
  });
});

test('shows the arrival time and no speed during a stop', () => {
  expect(sampleRoute(route, 60_200)).toMatchObject({ entryIndex: 1, timeS: toUnixTime('07:10:00'), speedKmh: 0 });
});

test('shows the departure time during a stop at the start of the period', () => {
  const timeline = createTimeline([
    { kind: 'stop', durationS: 3600 },
    { kind: 'trip', durationS: 60 },
  ]);

  expect(sampleRoute(buildPlaybackRoute(timeline)!, 0).timeS).toBe(toUnixTime('08:00:00'));
});

test('ends on the last fix', () => {
  expect(sampleRoute(route, route.durationMs).coordinate.lat).toBeCloseTo(50.09, 7);
});

test('crosses the antimeridian the short way', () => {
  const timeline = createTimeline([{ kind: 'trip', durationS: 10 }]);
  timeline.route.lonsE6 = [179_990_000, -179_990_000];

  expect(sampleRoute(buildPlaybackRoute(timeline)!, 750).coordinate.lon).toBeCloseTo(-179.995, 7);
});

test('gives a trip without reported speeds its average speed', () => {
  const timeline = createTimeline([{ kind: 'trip', durationS: 100, maxSpeed: 0 }]);

  expect(sampleRoute(buildPlaybackRoute(timeline)!, 5000).speedKmh).toBe(36);
});

test('has a gap in the speed profile at a stop', () => {
  expect(buildSpeedProfile(route).slice(158, 161)).toEqual([1, 0, 1]);
});

test('never goes back in time as the offset grows', () => {
  const offsets = fc.integer({ min: 0, max: route.durationMs });

  fc.assert(
    fc.property(offsets, offsets, (first, second) => {
      const earlier = sampleRoute(route, Math.min(first, second));
      expect(sampleRoute(route, Math.max(first, second)).timeS).toBeGreaterThanOrEqual(earlier.timeS);
    }),
  );
});
