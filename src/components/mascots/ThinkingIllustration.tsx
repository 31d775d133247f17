import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { MascotFigure, type MascotColor, type MascotFace } from '@/components/mascots/MascotFigure';
import { useIllustrationSize } from '@/components/mascots/useIllustrationSize';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/lib/theme';

interface ThinkingIllustrationProps {
  color: MascotColor;
  face?: MascotFace;
  icon: IconName;
}

/** A mascot with `icon` in a thought bubble, for an error or a locked state. */
export function ThinkingIllustration({
  color,
  face = 'worried',
  icon,
}: ThinkingIllustrationProps): ReactElement {
  const { tw, colors } = useTheme();
  const size = useIllustrationSize();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 220 220">
        <Circle cx={110} cy={110} r={110} fill={colors.surfaceMuted} />
        <Ellipse cx={74} cy={185} rx={34} ry={6} fill={colors.scrim} opacity={0.08} />
        <MascotFigure color={color} face={face} x={70} y={126} scale={1.32} rotation={-4} />
        <Circle cx={130} cy={135} r={7} fill={colors.surface} />
      </Svg>
      <View
        style={tw`absolute right-[1%] top-[17%] h-2/5 w-2/5 items-center justify-center rounded-full bg-surface`}
      >
        <Icon name={icon} size={size * 0.24} color="textSecondary" />
      </View>
    </View>
  );
}
