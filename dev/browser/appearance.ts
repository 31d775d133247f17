import { Appearance } from 'react-native';

/** react-native-web lacks `setColorScheme`. The CSS property themes the browser's own controls. */
export function polyfillSetColorScheme(): void {
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
}
