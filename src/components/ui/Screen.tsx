import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveFooterContext, useBottomInset } from '@/components/ui/useBottomInset';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

interface ScreenProps {
  /** Pinned below the status bar. */
  header?: ReactNode;
  headerColor?: ColorToken;
  /** Pinned above the home indicator. */
  footer?: ReactNode;
  /** The content starts with a HeroHeader, which extends under a light status bar. */
  hasHero?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  headerColor = 'background',
  footer,
  hasHero = false,
  children,
}: ScreenProps): ReactElement {
  const { tw, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={tw`flex-1 bg-background`}>
      <StatusBar style={hasHero || scheme === 'dark' ? 'light' : 'dark'} />
      {!hasHero && (
        <View style={[tw`bg-${headerColor}`, { paddingTop: insets.top }]}>{header}</View>
      )}
      <AboveFooterContext value={Boolean(footer)}>
        <View style={tw`flex-1`}>{children}</View>
      </AboveFooterContext>
      {footer && (
        <View
          style={[
            tw`gap-2.5 border-t border-border bg-surface px-5 pt-3`,
            { paddingBottom: bottomInset },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
