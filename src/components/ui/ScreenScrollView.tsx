import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/components/ui/useBottomInset';
import { useTheme } from '@/lib/theme';

/** A Screen's scrolling content, with the screen padding and the card gap. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      scrollEventThrottle={16}
      contentContainerStyle={[
        tw`grow gap-3 px-5`,
        { paddingBottom: bottomInset },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
