import { formatQuantity, getCompassPoint, getLengthQuantity, getSpeedQuantity } from './units';

test('converts a speed to miles per hour', () => {
  expect(formatQuantity(getSpeedQuantity(100, 'imperial'))).toBe('62 mph');
});

test.each([
  [999, 'metric', '999 m'],
  [1500, 'metric', '1.5 km'],
  [100, 'imperial', '328 ft'],
  [1609, 'imperial', '1 mi'],
] as const)('formats %d m in %s units as "%s"', (lengthM, units, expected) => {
  expect(formatQuantity(getLengthQuantity(lengthM, units))).toBe(expected);
});

test('wraps the compass at north', () => {
  expect(getCompassPoint(359)).toBe('N');
});
