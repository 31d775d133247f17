import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '@/lib/theme';
import { usePreferencesStore } from '@/store/preferences';

/** Applies the theme to what the platform draws: dialogs, menus, scroll bars and the root view. */
export function useNativeTheme(): void {
  const preference = usePreferencesStore((state) => state.theme);
  const { background } = useTheme().colors;

  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
