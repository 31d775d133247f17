import type { Session } from '@/api/generated';
import type { ConnectivityService, LinkService, TokenStorage } from '@/services/types';

import { SESSION_KEY } from './storageKeys';

export const browserTokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as Session | null,
  save: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};

export const browserConnectivity: ConnectivityService = {
  checkIsOnline: async () => navigator.onLine,
  subscribe: (listener) => {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

export const browserLinks: LinkService = {
  openPage: async (url) => {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  openStoreSubscriptions: async () => window.alert('On a phone, this opens the store.'),
};
