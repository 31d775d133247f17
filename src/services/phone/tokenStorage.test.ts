import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const SESSION = { token: 'secret', user: { id: 'account', email: null } };

beforeEach(async () => {
  await secureTokenStorage.load();
  await secureTokenStorage.save(SESSION);
});

test('a saved session is loaded at the next launch', async () => {
  await expect(secureTokenStorage.load()).resolves.toEqual(SESSION);
});

test('a cleared session is not loaded', async () => {
  await secureTokenStorage.clear();

  await expect(secureTokenStorage.load()).resolves.toBeNull();
});

test('a session that the keychain kept across a reinstallation is discarded', async () => {
  await AsyncStorage.clear();

  await expect(secureTokenStorage.load()).resolves.toBeNull();
});
