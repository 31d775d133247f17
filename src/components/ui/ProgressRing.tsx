import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/lib/theme';
import { DURATIONS_MS, type ColorToken } from '@/lib/themeTokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_TIMING: WithTimingConfig = { duration: DURATIONS_MS.ringFill };

interface ProgressRingProps {
  /** From 0 to 1. The ring animates to it from `initialFraction`, and then on every change. */
  fraction: number;
  initialFraction?: number;
  timing?: WithTimingConfig;
  size: number;
  strokeWidth: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  /** What a screen reader reads in place of `children`. */
  label: string;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  initialFraction = 0,
  timing = FILL_TIMING,
  size,
  strokeWidth,
  color = 'accent',
  trackColor = 'heroOverlay',
  label,
  children,
}: ProgressRingProps): ReactElement {
  const { tw, colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const drawnFraction = useSharedValue(initialFraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: drawnFraction.get() > 0 ? 1 : 0,
  }));

  useEffect(() => {
    drawnFraction.set(withTiming(fraction, timing));
  }, [drawnFraction, fraction, timing]);

  return (
    <View accessible role="group" aria-label={label} style={{ width: size, height: size }}>
      <View style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View aria-hidden style={tw`absolute inset-0 items-center justify-center`}>
        {children}
      </View>
    </View>
  );
}
