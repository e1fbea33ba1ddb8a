import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

let mockLastResponse: unknown = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const RESPONSE = { notification: { request: { content: { data: { href: '/alarms/1' } } } } };

test.each([
  ['ios', null],
  ['android', { channelId: 'alarms' }],
] as const)('shows a notification at once on %s', async (platform, trigger) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifications.show({ id: '1', title: 'SOS', body: 'Mila', href: '/alarms/1' });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: '1',
    content: { title: 'SOS', body: 'Mila', sound: true, data: { href: '/alarms/1' } },
    trigger,
  });
});

test('reports the route of a tapped notification', () => {
  const listener = jest.fn();
  notifications.onOpen(listener);

  jest.mocked(ExpoNotifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](RESPONSE as never);

  expect(listener).toHaveBeenCalledWith('/alarms/1');
});

test('reports the tap that launched the app once', () => {
  mockLastResponse = RESPONSE;
  const listener = jest.fn();

  notifications.onOpen(listener)();
  notifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([['/alarms/1']]);
});
