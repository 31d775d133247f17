import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { useEntrance } from '@/components/ui/useEntrance';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

const SLIDE = FadeInRight.duration(DURATIONS_MS.transition);

/** The entrance of a question, which fills a Screen's content area. */
export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <Animated.View entering={useEntrance(SLIDE)} style={tw`flex-1`}>
      {children}
    </Animated.View>
  );
}
