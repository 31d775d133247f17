import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

/** A tab's title, as the first item of its scrolling content. */
export function LargeTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText role="heading" variant="title1" style={tw`pb-1 pt-4`}>
      {title}
    </AppText>
  );
}

interface CollapsedTitleBarProps {
  title: string;
  isVisible: boolean;
}

/** Replaces a LargeTitle that has scrolled away. Render it after the scroll view. */
export function CollapsedTitleBar({ title, isVisible }: CollapsedTitleBarProps): ReactElement {
  const { tw } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: DURATIONS_MS.selection }),
  }));
  return (
    <Animated.View
      aria-hidden

      style={[
        tw`absolute inset-x-0 top-0 min-h-11 items-center justify-center border-b border-border bg-background`,
        !isVisible && tw`pointer-events-none`,
        fadeStyle,
      ]}
    >
      <AppText variant="headline">{title}</AppText>
    </Animated.View>
  );
}
