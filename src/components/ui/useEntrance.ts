import { FadeIn, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/lib/themeTokens';

const FADE = FadeIn.duration(DURATIONS_MS.transition).reduceMotion(ReduceMotion.Never);

/** Returns `slide` for an `entering` prop, or a fade under Reduce Motion. */
export function useEntrance<Slide>(slide: Slide): Slide | typeof FADE {
  return useReducedMotion() ? FADE : slide;
}
