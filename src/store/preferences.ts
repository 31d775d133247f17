import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type LanguagePreference = 'system' | 'ja' | 'en';
export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  language: LanguagePreference;
  theme: ThemePreference;
  setLanguage: (language: LanguagePreference) => void;
  setTheme: (theme: ThemePreference) => void;
}

/** Stored on the device, so that the screens before sign-in use them too. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      language: 'system',
      theme: 'system',
      setLanguage: (language) => set({ language }),
      setTheme: (theme) => set({ theme }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
