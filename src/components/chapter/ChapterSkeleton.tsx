import type { ReactElement } from 'react';

import { ChapterHero } from '@/components/chapter/ChapterHero';
import { Card } from '@/components/ui/Card';
import { HeroScrollView } from '@/components/ui/HeroScrollView';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useChapterSummary } from '@/hooks/useChapters';
import { useTheme } from '@/lib/theme';

const TITLE_WIDTHS = ['w-1/2', 'w-1/3', 'w-3/5'];

/** The hero is real, because the chapter list already has its data. */
export function ChapterSkeleton({ chapterId }: { chapterId: string }): ReactElement {
  const { tw } = useTheme();
  const chapter = useChapterSummary(chapterId);
  return (
    <HeroScrollView hero={<ChapterHero chapter={chapter} />}>
      <Skeleton>
        {TITLE_WIDTHS.map((titleWidth) => (
          <Card key={titleWidth} style={tw`gap-3`}>
            <SkeletonBlock style={tw`${titleWidth}`} />
            <SkeletonBlock style={tw`h-8`} />
          </Card>
        ))}
        <SkeletonBlock style={tw`h-17 rounded-card`} />
      </Skeleton>
    </HeroScrollView>
  );
}
