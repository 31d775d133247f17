import type { ReactElement, ReactNode } from 'react';
import Animated, {
  FadeIn,
  FadeInRight,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

const SLIDE = FadeInRight.duration(DURATIONS_MS.transition);
const FADE = FadeIn.duration(DURATIONS_MS.transition).reduceMotion(ReduceMotion.Never);

/** The entrance of a question, which fills a Screen's content area. */
export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <Animated.View entering={useReducedMotion() ? FADE : SLIDE} style={tw`flex-1`}>
      {children}
    </Animated.View>
  );
}
