import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { MascotFigure } from '@/components/mascots/MascotFigure';
import { Sparkle } from '@/components/mascots/Sparkle';

interface MascotTrioProps {
  width: number;
  hasPencil?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The three mascots on a hero, cropped at the bottom so that they rise from an edge. */
export function MascotTrio({ width, hasPencil = false, style }: MascotTrioProps): ReactElement {
  const viewBox = hasPencil ? { width: 304, height: 108 } : { width: 256, height: 120 };
  return (
    <View aria-hidden style={style}>
      <Svg
        width={width}
        height={(width * viewBox.height) / viewBox.width}
        viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
      >
        <Sparkle x={12} y={42} radius={10} color="accent" />
        <Sparkle x={94} y={12} radius={7} color="onHero" />
        <MascotFigure color="white" face="smile" x={54} y={88} scale={1.05} rotation={-7} />
        <MascotFigure color="mint" face="smile" x={126} y={77} scale={1.15} />
        <MascotFigure
          color="gold"
          face={hasPencil ? 'open' : 'joy'}
          hasPencil={hasPencil}
          x={208}
          y={65}
          scale={1.32}
          rotation={6}
        />
        {hasPencil && <Sparkle x={294} y={86} radius={7} color="onHero" />}
      </Svg>
    </View>
  );
}
