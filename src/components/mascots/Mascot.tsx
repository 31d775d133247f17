import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { MascotFigure, type MascotFigureProps } from '@/components/mascots/MascotFigure';
import { Sparkle } from '@/components/mascots/Sparkle';

const VIEW_BOX_HEIGHT = 92;

interface MascotProps extends Omit<MascotFigureProps, 'x' | 'y' | 'scale'> {
  height: number;
  hasSparkles?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Mascot({
  height,
  hasSparkles = false,
  style,
  ...figureProps
}: MascotProps): ReactElement {
  const leftExtent = hasSparkles ? 58 : 34;
  const rightExtent = hasSparkles || figureProps.hasPencil ? 64 : 34;
  const viewBoxWidth = leftExtent + rightExtent;
  return (
    <View aria-hidden style={style}>
      <Svg
        width={(height * viewBoxWidth) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`${-leftExtent} ${-VIEW_BOX_HEIGHT / 2} ${viewBoxWidth} ${VIEW_BOX_HEIGHT}`}
      >
        <MascotFigure {...figureProps} />
        {hasSparkles && <Sparkle x={-47} y={-24} radius={9} color="primary" />}
        {hasSparkles && <Sparkle x={43} y={-39} radius={6.5} color="primary" />}
      </Svg>
    </View>
  );
}
