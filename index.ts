import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { NativeTimePicker } from '@/components/NativeTimePicker';
import { unavailableBilling } from '@/services/billing';
import { createAudioService } from '@/services/phone/audio';
import { createConnectivityService } from '@/services/phone/connectivity';
import { createIdentityService } from '@/services/phone/identity';
import { phoneLinks } from '@/services/phone/links';
import { createPushService } from '@/services/phone/push';
import { startCrashReporting } from '@/services/phone/sentry';
import { secureTokenStorage } from '@/services/phone/tokenStorage';
import type { Services } from '@/services/types';

const reportError = startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const baseUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!baseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}

const services: Services = {
  api: { baseUrl },
  audio: createAudioService(),
  billing: unavailableBilling,
  connectivity: createConnectivityService(baseUrl),
  identity: createIdentityService({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  links: phoneLinks,
  push: createPushService(),
  tokenStorage: secureTokenStorage,
  TimePicker: NativeTimePicker,
  reportError,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
