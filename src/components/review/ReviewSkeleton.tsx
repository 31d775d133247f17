import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/study/SkeletonRows';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/lib/theme';

export function ReviewSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton style={tw`pt-3`}>
        <SkeletonBlock style={tw`h-43 rounded-hero`} />
        <SkeletonBlock style={tw`mb-2 mt-3.5 w-1/3`} />
        <SkeletonRows />
      </Skeleton>
    </ScreenScrollView>
  );
}
