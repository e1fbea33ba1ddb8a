import { Camera } from 'expo-camera';
import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { permissions } from './permissions';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test.each([
  [{ granted: true, status: 'granted', canAskAgain: false }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('maps %j to %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await permissions.camera.getStatus()).toBe(expectedStatus);
});

test('creates the Android channel before the notification prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.notifications.request();

  expect(jest.mocked(setNotificationChannelAsync).mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(requestPermissionsAsync).mock.invocationCallOrder[0]!,
  );
});
