import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/lib/themeTokens';

const { forest, cream, gold } = ILLUSTRATION_COLORS;

export function Mark({ size = 40 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={forest} />
      <G fill="none" stroke={cream} strokeWidth={5}>
        <Rect x={14.5} y={40.5} width={16} height={33} rx={8} />
        <Rect x={39.5} y={32.5} width={16} height={33} rx={8} />
      </G>
      <Rect x={62} y={20} width={22} height={40} rx={11} fill={gold} />
    </Svg>
  );
}
