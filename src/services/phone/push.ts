import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '@/services/types';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'daily-question';

/** Android 13 shows the permission prompt and issues a token only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: '今日の1問 / Today’s question',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    register: async () => {
      await createAndroidChannel();
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    unregister: Notifications.unregisterForNotificationsAsync,
    onOpen: (handler) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const questionId = response?.notification.request.content.data?.questionId;
        if (typeof questionId === 'string') {
          Notifications.clearLastNotificationResponse();
          handler(questionId);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
