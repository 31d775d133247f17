import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroGradient } from '@/components/ui/HeroGradient';
import { useTheme } from '@/lib/theme';

/** The full-width gradient at the top of a screen. It extends under the status bar. */
export function HeroHeader({
  children,
  style,
}: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View>
      {/* Fills the area that iOS reveals when the scroll view bounces. */}
      <View style={tw`absolute inset-x-0 -top-200 h-200 bg-heroStart`} />
      <HeroGradient
        style={[
          tw`overflow-hidden rounded-b-sheet px-5 pb-5`,
          { paddingTop: insets.top + 8 },
          style,
        ]}
      >
        {children}
      </HeroGradient>
    </View>
  );
}
