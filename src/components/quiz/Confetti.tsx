import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme';
import { DURATIONS_MS, ILLUSTRATION_COLORS } from '@/lib/themeTokens';

const { gold, mint, coral, white } = ILLUSTRATION_COLORS;
const STAGGER_MS = 45;

/** Positions are percentages of the parent, clear of the ring in its center. */
const PIECES = [
  { left: 3, top: 26, rotation: 25, color: gold },
  { left: 75, top: 2, rotation: 20, color: coral },
  { left: 21, top: 8, rotation: 50, color: white },
  { left: 91, top: 4, rotation: 70, color: mint },
  { left: 16, top: 52, rotation: -30, color: mint },
  { left: 83, top: 28, rotation: -20, color: gold },
  { left: 4, top: 74, rotation: 55, color: coral },
  { left: 95, top: 44, rotation: 35, color: white },
  { left: 9, top: 0, rotation: -50, color: coral },
  { left: 80, top: 64, rotation: -60, color: mint },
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
