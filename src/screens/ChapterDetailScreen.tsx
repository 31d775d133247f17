import type { ReactElement } from 'react';

import { isForbidden } from '@/api/errors';
import { ChapterContent } from '@/components/chapter/ChapterContent';
import { ChapterSkeleton } from '@/components/chapter/ChapterSkeleton';
import { StartControls } from '@/components/chapter/StartControls';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { applyToChapter } from '@/domain/pendingResults';
import { useChapter, useChapterQuestions } from '@/hooks/useChapters';
import { usePendingResults } from '@/hooks/usePendingResults';
import type { RootScreenProps } from '@/navigation/types';

export function ChapterDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ChapterDetail'>): ReactElement {
  const { chapterId } = route.params;
  const queries = [useChapter(chapterId), useChapterQuestions(chapterId)] as const;
  const [{ data: storedChapter }, { data: questions = [] }] = queries;
  const chapter = usePendingResults(storedChapter, applyToChapter);
  const hasFailed = queries.some((query) => query.isLoadingError || isForbidden(query.error));
  const canStart = !hasFailed && chapter !== undefined && questions.length > 0;
  const controls = canStart && (
    <StartControls questions={questions} resumeIndex={chapter.resumeIndex} />
  );
  // With large text, pinned controls would leave no room for the sections.
  const isLargeText = useIsLargeText();
  return (
    <Screen
      hasHero={!hasFailed}
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={!isLargeText && controls}
    >
      <QueryBoundary queries={queries} skeleton={<ChapterSkeleton chapterId={chapterId} />}>
        {() =>
          chapter && (
            <ChapterContent chapter={chapter} questions={questions}>
              {isLargeText && controls}
            </ChapterContent>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
