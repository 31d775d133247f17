import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { MascotFigure } from '@/components/mascots/MascotFigure';
import { Sparkle } from '@/components/mascots/Sparkle';
import { useIllustrationSize } from '@/components/mascots/useIllustrationSize';
import { useTheme } from '@/lib/theme';

/** The three mascots with nothing to do, for an empty state. */
export function RestingIllustration(): ReactElement {
  const { colors } = useTheme();
  const size = useIllustrationSize();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 220 220">
      <Circle cx={110} cy={110} r={110} fill={colors.primarySubtle} />
      <Ellipse cx={110} cy={184} rx={76} ry={8} fill={colors.scrim} opacity={0.08} />
      <MascotFigure color="white" face="sleep" x={46} y={141} scale={0.92} rotation={-8} />
      <MascotFigure color="mint" face="sleep" x={178} y={141} scale={0.92} rotation={8} />
      <MascotFigure color="gold" face="joy" x={110} y={126} scale={1.32} />
      <Sparkle x={47} y={52} radius={11} color="accent" />
      <Sparkle x={161} y={30} radius={6} color="accent" />
      <Sparkle x={181} y={57} radius={8} color="primary" />
    </Svg>
  );
}
