import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/lib/themeTokens';

const { ink, coral, green, greenShade, white, wood } = ILLUSTRATION_COLORS;

const FACES = {
  smile: { hasOpenEyes: true, hasOpenMouth: false, lines: 'M-5 1q5 5 10 0' },
  open: { hasOpenEyes: true, hasOpenMouth: true, lines: null },
  joy: { hasOpenEyes: false, hasOpenMouth: true, lines: 'M-16-9q5-8 10 0M6-9q5-8 10 0' },
  sleep: {
    hasOpenEyes: false,
    hasOpenMouth: false,
    lines: 'M-16-11q5 6 10 0M6-11q5 6 10 0M-3 2q3 3 6 0',
  },
  worried: {
    hasOpenEyes: true,
    hasOpenMouth: false,
    lines: 'M-5 5q5-5 10 0M-16-22l8-3M16-22l-8-3',
  },
};

export type MascotFace = keyof typeof FACES;
export type MascotColor = 'white' | 'mint' | 'gold';

export interface MascotFigureProps {
  color: MascotColor;
  face: MascotFace;
  hasPencil?: boolean;
  /** Clockwise, in degrees. */
  rotation?: number;
  x?: number;
  y?: number;
  scale?: number;
}

/** A mascot inside an Svg: 60 by 88 units, centered on (`x`, `y`). */
export function MascotFigure({
  color,
  face,
  hasPencil = false,
  rotation = 0,
  x = 0,
  y = 0,
  scale = 1,
}: MascotFigureProps): ReactElement {
  const { hasOpenEyes, hasOpenMouth, lines } = FACES[face];
  const shade = ILLUSTRATION_COLORS[`${color}Shade`];
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      <Rect x={-30} y={-44} width={60} height={88} rx={30} fill={shade} />
      <Rect x={-30} y={-44} width={60} height={81} rx={30} fill={ILLUSTRATION_COLORS[color]} />
      <Ellipse cx={-19} cy={1} rx={5} ry={3.2} fill={coral} opacity={0.6} />
      <Ellipse cx={19} cy={1} rx={5} ry={3.2} fill={coral} opacity={0.6} />
      <G stroke={ink} strokeLinecap="round" strokeLinejoin="round">
        {hasOpenEyes && <Path d="M-10.5-13.5v5M10.5-13.5v5" strokeWidth={7} />}
        {hasOpenMouth && <Path d="M-7 0h14a7 8 0 0 1-14 0z" fill={ink} strokeWidth={1.5} />}
        {lines && <Path d={lines} fill="none" strokeWidth={3} />}
      </G>
      {hasPencil && <Pencil handColor={shade} />}
    </G>
  );
}

function Pencil({ handColor }: { handColor: string }): ReactElement {
  return (
    <G transform="translate(38 4) rotate(16)">
      <Rect x={-6} y={-46} width={12} height={12} rx={4} fill={coral} />
      <Rect x={-6} y={-38} width={12} height={58} fill={green} />
      <Rect x={1} y={-38} width={5} height={58} fill={greenShade} />
      <Rect x={-6} y={-39} width={12} height={5} fill={white} />
      <Path d="M-6 20h12L0 36z" fill={wood} />
      <Path d="M-2.4 29.6h4.8L0 36z" fill={ink} />
      <Circle cx={-5} cy={4} r={7} fill={handColor} />
    </G>
  );
}
