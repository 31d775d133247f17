import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HomeHeader } from '@/components/home/HomeHeader';
import { SkeletonRows } from '@/components/study/SkeletonRows';
import { Card } from '@/components/ui/Card';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function HomeSkeleton(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <HomeHeader trailing={<SkeletonBlock style={tw`h-11 w-19`} />} />
      <Skeleton>
        <Card style={tw`gap-3.5 rounded-hero p-5`}>
          <SkeletonBlock style={tw`mb-1 h-7 w-26`} />
          <SkeletonBlock style={tw`h-5.5 w-11/12`} />
          <SkeletonBlock style={tw`h-5.5 w-2/3`} />
          <SkeletonBlock style={tw`h-3 w-1/2`} />
          <SkeletonBlock style={tw`mt-1 h-13.5`} />
        </Card>
        <View style={tw`flex-row gap-2.5`}>
          <ShortcutSkeleton />
          <ShortcutSkeleton />
        </View>
        <View style={tw`flex-row`}>
          <ShortcutSkeleton />
        </View>
        <SectionHeader title={t('home.chapters.title')} />
        <SkeletonRows leadingClassName="h-10.5 w-8" />
      </Skeleton>
    </ScreenScrollView>
  );
}

function ShortcutSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`h-17 flex-1 flex-row items-center gap-2.5 p-3`}>
      <SkeletonBlock style={tw`h-10 w-10 rounded-xl`} />
      <View style={tw`flex-1 gap-2`}>
        <SkeletonBlock style={tw`h-3.5 w-1/2`} />
        <SkeletonBlock style={tw`h-2.5 w-4/5`} />
      </View>
    </Card>
  );
}
