import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Settings } from '@/api/generated';

type PreferencesState = Pick<Settings, 'language' | 'theme'>;

/** Stored on the device, so that the screens before sign-in use them too. */
export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ language: 'system', theme: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPreferences(preferences: Partial<PreferencesState>): void {
  usePreferencesStore.setState(preferences);
}
