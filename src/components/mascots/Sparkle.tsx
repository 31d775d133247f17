import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

interface SparkleProps {
  x: number;
  y: number;
  radius: number;
  color: ColorToken;
}

/** A four-pointed star inside an Svg. */
export function Sparkle({ x, y, radius, color }: SparkleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d="M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10z"
      fill={colors[color]}
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
    />
  );
}
