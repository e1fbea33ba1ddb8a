import * as Location from 'expo-location';

import { phoneLocation } from './phoneLocation';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 51, longitude: 11 } }),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

test('uses a recent position without waiting for a fix', async () => {
  const position = { coords: { latitude: 50, longitude: 10 } };
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(position as never);

  expect(await phoneLocation.getCoordinate()).toEqual({ lat: 50, lon: 10 });
});

test('asks for a fix when there is no recent position', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);

  expect(await phoneLocation.getCoordinate()).toEqual({ lat: 51, lon: 11 });
});

test('removes a watch that was unsubscribed before it started', async () => {
  jest.useFakeTimers();
  const remove = jest.fn();
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });

  phoneLocation.watchCoordinate(jest.fn())();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [0, 0],
  [-1, 87],
])('reports trueHeading=%d as %d', (trueHeading, expectedHeadingDeg) => {
  const listener = jest.fn();
  phoneLocation.watchHeading(listener);

  jest.mocked(Location.watchHeadingAsync).mock.lastCall?.[0]({ trueHeading, magHeading: 87, accuracy: 3 });

  expect(listener).toHaveBeenCalledWith(expectedHeadingDeg);
});
