import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { NativeTimePicker } from '@/components/NativeTimePicker';
import { createAudioService } from '@/services/phone/audio';
import { createConnectivityService } from '@/services/phone/connectivity';
import { phoneLinks } from '@/services/phone/links';
import { secureTokenStorage } from '@/services/phone/tokenStorage';
import type { Services } from '@/services/types';

import { polyfillSetColorScheme } from './browser/appearance';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { preventScrollOnInputFocus } from './browser/inputFocus';
import { browserConnectivity, browserLinks, browserTokenStorage } from './browser/services';
import { API_URL_KEY } from './browser/storageKeys';
import { polyfillFocusedInput } from './browser/textInputState';
import { DevApp } from './DevApp';
import { createFakes } from './fakes';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that serves the bundle. */
function getApiBaseUrl(): string {
  const host = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${host ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const baseUrl = (isBrowser && localStorage.getItem(API_URL_KEY)) || getApiBaseUrl();
const fakes = createFakes();
globalThis.santakuFakes = fakes;
void fakes.push.loadPermission();

const services: Services = {
  ...fakes,
  api: { baseUrl },
  audio: createAudioService(),
  connectivity: isBrowser ? browserConnectivity : createConnectivityService(baseUrl),
  links: isBrowser ? browserLinks : phoneLinks,
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
  TimePicker: isBrowser ? BrowserTimePicker : NativeTimePicker,
  reportError: console.error,
};

if (isBrowser) {
  polyfillFocusedInput();
  polyfillSetColorScheme();
  preventScrollOnInputFocus();
}
void preventAutoHideAsync();
registerRootComponent(() => createElement(DevApp, { services, fakes }));
