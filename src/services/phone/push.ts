import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, PushService } from '@/services/types';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'daily-question';
const PROMPT_MARKER_KEY = 'notification-permission-requested';

/** Android 13 shows the permission prompt and issues a token only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: '今日の1問 / Today’s question',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Android 13 reports "denied" and `canAskAgain` both before the first prompt and after it. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  const hasPrompted = (await AsyncStorage.getItem(PROMPT_MARKER_KEY)) !== null;
  return status === 'denied' && canAskAgain && !hasPrompted ? 'undetermined' : status;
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
    permissionStatus: getPermissionStatus,
    requestPermission: async () => {
      await createAndroidChannel();
      await AsyncStorage.setItem(PROMPT_MARKER_KEY, '1');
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
