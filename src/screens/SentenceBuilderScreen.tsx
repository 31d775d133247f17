import { useState, type ReactElement } from 'react';

import type { Question } from '@/api/generated';
import { BuilderRun } from '@/components/builder/BuilderRun';
import { BuilderSkeleton } from '@/components/builder/BuilderSkeleton';
import { RestingIllustration } from '@/components/mascots/RestingIllustration';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { selectRunQuestions } from '@/domain/sentenceBuilder';
import { useChapterQuestions } from '@/hooks/useChapters';
import { useTranslation } from '@/lib/i18n';
import type { RootScreenProps } from '@/navigation/types';

export function SentenceBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'SentenceBuilder'>): ReactElement {
  const { t } = useTranslation();
  const questionsQuery = useChapterQuestions(route.params.chapterId);
  // A run keeps its own questions, so that a refetch or an expiry cannot interrupt it.
  const [run, setRun] = useState<{ id: number; questions: Question[] } | null>(null);

  if (run) {
    return (
      <BuilderRun
        key={run.id}
        questions={run.questions}
        onRetry={(questions) => setRun({ id: run.id + 1, questions })}
      />
    );
  }
  if (questionsQuery.data?.length) {
    setRun({ id: 0, questions: selectRunQuestions(questionsQuery.data) });
  }
  return (
    <Screen header={<ScreenHeader title={t('builder.title')} onBack={navigation.goBack} />}>
      <QueryBoundary queries={[questionsQuery]} skeleton={<BuilderSkeleton />}>
        {() => (
          <EmptyState
            illustration={<RestingIllustration />}
            title={t('builder.empty.title')}
            message={t('builder.empty.message')}
          >
            <Button label={t('quiz.result.backToChapter')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
