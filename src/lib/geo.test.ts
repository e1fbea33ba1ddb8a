import fc from 'fast-check';

import { computeBearingDeg, computeDistanceM, offsetCoordinate } from './geo';

test('measures across the antimeridian', () => {
  expect(computeDistanceM({ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 })).toBeCloseTo(2129, 0);
});

test('gives a bearing of 270° to a point due west', () => {
  expect(computeBearingDeg({ lat: 0, lon: 10 }, { lat: 0, lon: 9 })).toBeCloseTo(270);
});

test('an offset coordinate is at the distance of its offset', () => {
  const origin = fc.record({ lat: fc.integer({ min: -70, max: 70 }), lon: fc.integer({ min: -180, max: 180 }) });
  const offsetM = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(origin, offsetM, offsetM, (start, northM, eastM) => {
      const distanceM = computeDistanceM(start, offsetCoordinate(start, northM, eastM));
      expect(Math.abs(distanceM - Math.hypot(northM, eastM))).toBeLessThan(2);
    }),
  );
});
