import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/lib/theme';

export function ProgressSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton style={tw`pt-3`}>
        <Card style={tw`gap-4`}>
          <View style={tw`flex-row items-center gap-3`}>
            <SkeletonBlock style={tw`h-13 w-13 rounded-tile`} />
            <SkeletonBlock style={tw`h-6 w-2/5`} />
          </View>
          <SkeletonBlock style={tw`h-60 rounded-tile`} />
        </Card>
        <TileRow className="h-18 rounded-card" />
        <SkeletonBlock style={tw`mt-3 h-5 w-1/3`} />
        <TileRow className="h-14.5 rounded-tile" />
        <TileRow className="h-14.5 rounded-tile" />
      </Skeleton>
    </ScreenScrollView>
  );
}

function TileRow({ className }: { className: string }): ReactElement {
  const { tw } = useTheme();
  const tileStyle = tw`flex-1 ${className}`;
  return (
    <View style={tw`flex-row gap-2`}>
      <SkeletonBlock style={tileStyle} />
      <SkeletonBlock style={tileStyle} />
      <SkeletonBlock style={tileStyle} />
    </View>
  );
}
