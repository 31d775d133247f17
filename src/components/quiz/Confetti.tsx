import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme';
import { DURATIONS_MS, ILLUSTRATION_COLORS } from '@/lib/themeTokens';

const { gold, mint, coral, white } = ILLUSTRATION_COLORS;
const STAGGER_MS = 45;

/** Positions are percentages of the parent, clear of the ring in its center. */
const PIECES = [
  { left: 3, top: 22, rotation: 25, color: gold },
  { left: 73, top: 4, rotation: 20, color: coral },
  { left: 21, top: 12, rotation: 50, color: white },
  { left: 88, top: 7, rotation: 70, color: mint },
  { left: 15, top: 42, rotation: -30, color: mint },
  { left: 81, top: 16, rotation: -20, color: gold },
  { left: 3, top: 62, rotation: 55, color: coral },
  { left: 94, top: 30, rotation: 35, color: white },
  { left: 9, top: 2, rotation: -50, color: coral },
  { left: 83, top: 48, rotation: -60, color: mint },
];

export function Confetti(): ReactElement | null {
  const { tw } = useTheme();
  if (useReducedMotion()) return null;
  return (
    <View testID="confetti" style={tw`pointer-events-none absolute inset-0`}>
      {PIECES.map(({ left, top, rotation, color }, index) => (
        <Animated.View
          key={index}
          entering={FadeInUp.duration(DURATIONS_MS.ringFill).delay(index * STAGGER_MS)}
          style={[tw`absolute`, { left: `${left}%`, top: `${top}%` }]}
        >
          <View
            style={[
              tw`h-3.5 w-2 rounded-full`,
              { backgroundColor: color, transform: [{ rotate: `${rotation}deg` }] },
            ]}
          />
        </Animated.View>
      ))}
    </View>
  );
}
