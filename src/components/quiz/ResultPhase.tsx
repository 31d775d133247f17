import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChapterBreakdown } from '@/components/quiz/ChapterBreakdown';
import { RunResult } from '@/components/quiz/RunResult';
import { getCurrentItem, getWrongItems } from '@/domain/quiz';
import { isDrill, type QuizSession } from '@/domain/quizSession';
import { useReviewSummary } from '@/hooks/useReview';
import { useTranslation } from '@/lib/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { startQuizSession } from '@/store/quizSession';

const EXIT_LABEL_KEYS = {
  chapter: 'quiz.result.backToChapter',
  review: 'quiz.result.backToReview',
  daily: 'quiz.result.done',
  mixedDrill: 'quiz.result.done',
  lowAccuracyDrill: 'quiz.result.done',
} as const;

interface ResultPhaseProps {
  session: QuizSession;
  chapterTitle?: string;
}

export function ResultPhase({
  session: { origin, run },
  chapterTitle,
}: ResultPhaseProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Quiz'>['navigation']>();
  const storedIds = new Set(useReviewSummary().map(({ questionId }) => questionId));
  const storedCount = getWrongItems(run).filter(({ item }) => storedIds.has(item.id)).length;
  const hasAddedToReview = storedCount > 0 && origin.type !== 'review';

  function exitRun(): void {
    const { chapterId } = getCurrentItem(run);
    // A chapter run can also start from Home, in which case `popTo` opens the chapter.
    if (origin.type === 'chapter' && chapterId) navigation.popTo('ChapterDetail', { chapterId });
    else navigation.goBack();
  }

  return (
    <RunResult
      title={
        origin.type === 'chapter' || origin.type === 'daily'
          ? chapterTitle
          : t(`quiz.result.titles.${origin.type}`)
      }
      run={run}
      wrongQuestionsDetail={
        hasAddedToReview ? t('quiz.result.addedToReview', { count: storedCount }) : undefined
      }
      exitLabel={t(EXIT_LABEL_KEYS[origin.type])}
      onOpenQuestion={(question, { chosenIndex }) =>
        navigation.navigate('QuestionExplanation', { question, chosenIndex })
      }
      onRetry={(wrongQuestions) => startQuizSession(wrongQuestions, origin, { isRetry: true })}
      onExit={exitRun}
    >
      {isDrill(origin) && <ChapterBreakdown run={run} />}
    </RunResult>
  );
}
