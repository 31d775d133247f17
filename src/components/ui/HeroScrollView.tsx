import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useScrollThreshold } from '@/components/ui/useScrollThreshold';
import { useTheme } from '@/lib/theme';

interface HeroScrollViewProps {
  /** A HeroHeader, which scrolls with the content. */
  hero: ReactNode;
  children: ReactNode;
}

export function HeroScrollView({ hero, children }: HeroScrollViewProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { isPastThreshold, onScroll } = useScrollThreshold(8);
  return (
    <>
      <ScreenScrollView onScroll={onScroll}>
        <View style={tw`-mx-5 mb-2`}>{hero}</View>
        {children}
      </ScreenScrollView>
      {/* Keeps the light status bar legible after the hero has scrolled away. */}
      {isPastThreshold && (
        <View style={[tw`absolute inset-x-0 top-0 bg-heroStart`, { height: insets.top }]} />
      )}
    </>
  );
}
