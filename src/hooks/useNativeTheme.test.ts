import { renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { useNativeTheme } from '@/hooks/useNativeTheme';
import { usePreferencesStore } from '@/store/preferences';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  usePreferencesStore.setState({ theme });

  renderHook(useNativeTheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
