import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/lib/theme';

const TILE_WIDTHS = [88, 48, 72, 60, 96, 52, 80];

export function BuilderSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`grow px-5 pb-24 pt-3`}>
      <SkeletonBlock style={tw`h-6 w-52`} />
      <SkeletonBlock style={tw`h-28 rounded-card`} />
      <View style={tw`mt-auto flex-row flex-wrap justify-center gap-3`}>
        {TILE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} style={[tw`h-11.5 rounded-tile`, { width }]} />
        ))}
      </View>
    </Skeleton>
  );
}
