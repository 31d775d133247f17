import { useColorScheme } from 'react-native';
import { create, type TailwindFn } from 'twrnc';

import { COLORS, RADII, type Colors, type ColorScheme } from '@/lib/themeTokens';
import { usePreferencesStore } from '@/store/preferences';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Resolves token classes such as `bg-surface` and `rounded-card` for this scheme. */
  tw: TailwindFn;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  const borderRadius = Object.fromEntries(
    Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
  );
  return { scheme, colors, tw: create({ theme: { colors, extend: { borderRadius } } }) };
}

// One twrnc instance per scheme: `tw` changes identity with the scheme, so memoized components
// and styles update without remounting the tree.
const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export function useTheme(): Theme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[preference === 'system' ? systemScheme : preference];
}
