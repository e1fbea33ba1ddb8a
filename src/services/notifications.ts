import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from './types';

const ALARM_CHANNEL_ID = 'alarms';

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function createAlarmChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: 'Alarms',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  async show({ id, title, body, href }) {
    await createAlarmChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger: Platform.OS === 'android' ? { channelId: ALARM_CHANNEL_ID } : null,
    });
  },
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  onOpen(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      // Otherwise the next subscriber would open the same route again.
      ExpoNotifications.clearLastNotificationResponse();
      listener(href);
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
