import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

/** True in the content of a Screen that has a footer. */
export const AboveFooterContext = createContext(false);

/** The bottom padding that clears the home indicator, unless a tab bar or a footer already does. */
export function useBottomInset(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isAboveFooter = useContext(AboveFooterContext);
  const insets = useSafeAreaInsets();
  return Math.max(isAboveTabBar || isAboveFooter ? 0 : insets.bottom, MIN_BOTTOM_PADDING);
}
