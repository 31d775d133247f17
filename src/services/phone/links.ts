import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { LinkService } from '@/services/types';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const phoneLinks: LinkService = {
  openPage: async (url) => {
    await openBrowserAsync(url);
  },
  openSystemSettings: openSettings,
  openStoreSubscriptions: async () => {
    await openURL(STORE_SUBSCRIPTIONS_URL);
  },
};
