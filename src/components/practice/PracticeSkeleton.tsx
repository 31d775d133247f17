import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/study/SkeletonRows';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/lib/theme';

export function PracticeSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton>
        <SkeletonBlock style={tw`my-0.5 h-3.5 w-3/4`} />
        <SkeletonBlock style={tw`h-30 rounded-hero`} />
        <SkeletonBlock style={tw`mt-3 h-5 w-1/3`} />
        <SkeletonRows leadingClassName="h-13 w-11 rounded-tile" />
      </Skeleton>
    </ScreenScrollView>
  );
}
