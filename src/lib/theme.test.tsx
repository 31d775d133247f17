import { act, render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { useColorScheme, View } from 'react-native';

import { useTheme } from '@/lib/theme';
import { COLORS } from '@/lib/themeTokens';
import { setPreferences } from '@/store/preferences';

const MemoizedSurface = memo(function Surface() {
  return <View testID="surface" style={useTheme().tw`bg-surface`} />;
});

beforeEach(() => {
  setPreferences({ theme: 'system' });
  useColorScheme.mockReturnValue('dark');
});

test('follows the device scheme by default', () => {
  render(<MemoizedSurface />);

  expect(screen.getByTestId('surface')).toHaveStyle({ backgroundColor: COLORS.dark.surface });
});

test('a changed preference restyles a memoized component', () => {
  render(<MemoizedSurface />);

  act(() => {
    setPreferences({ theme: 'light' });
  });

  expect(screen.getByTestId('surface')).toHaveStyle({ backgroundColor: COLORS.light.surface });
});
