import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { Session } from '@/api/generated';
import type { TokenStorage } from '@/services/types';

const SESSION_KEY = 'session.v1';
/** The iOS keychain survives reinstallation and AsyncStorage does not. */
const INSTALLATION_MARKER_KEY = 'installation';

export const secureTokenStorage: TokenStorage = {
  load: async () => {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(SESSION_KEY);
      await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, '1');
    }
    const json = await SecureStore.getItemAsync(SESSION_KEY);
    return json === null ? null : (JSON.parse(json) as Session);
  },
  save: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
