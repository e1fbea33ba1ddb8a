import { offsetCoordinate } from '@/lib/geo';
import { createPosition } from '@test/factories';

import { describeDirection } from './direction';

const PHONE = { lat: 50, lon: 10 };

test.each([
  [800, 0, '800 m', 'north of you'],
  [-300, -300, '424 m', 'southwest of you'],
  [0, 2500, '2.5 km', 'east of you'],
])('describes a pet %d m north and %d m east', (northM, eastM, distanceText, directionText) => {
  const position = createPosition(offsetCoordinate(PHONE, northM, eastM));

  expect(describeDirection(PHONE, position, 'metric')).toMatchObject({ distanceText, directionText });
});

test('uses imperial units', () => {
  const position = createPosition(offsetCoordinate(PHONE, 100, 0));

  expect(describeDirection(PHONE, position, 'imperial').distanceText).toBe('328 ft');
});

test('gives no bearing within the accuracy of the fix', () => {
  const position = createPosition({ ...offsetCoordinate(PHONE, 40, 0), accuracyM: 60 });

  expect(describeDirection(PHONE, position, 'metric')).toMatchObject({ distanceText: 'Within 60 m', bearingDeg: null });
});
