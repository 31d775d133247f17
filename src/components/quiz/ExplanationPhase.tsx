import type { ReactElement, ReactNode } from 'react';

import type { Question } from '@/api/generated';
import { ExplanationView } from '@/components/quiz/ExplanationView';
import { NextButton } from '@/components/quiz/NextButton';
import { ReviewControls } from '@/components/quiz/ReviewControls';
import type { ChoiceAnswer } from '@/domain/quizSession';
import { formatSeconds } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';

interface ExplanationPhaseProps {
  header: ReactNode;
  question: Question;
  answer: ChoiceAnswer;
  chapterTitle?: string;
  isReviewRun: boolean;
  onNext: () => void;
}

export function ExplanationPhase({
  answer: { verdict, chosenIndex, msTaken },
  isReviewRun,
  onNext,
  ...viewProps
}: ExplanationPhaseProps): ReactElement {
  const { t } = useTranslation();
  const seconds = verdict === 'timeout' ? msTaken / 1000 : formatSeconds(msTaken);
  return (
    <ExplanationView
      {...viewProps}
      chosenIndex={chosenIndex}
      verdictDetail={t(`quiz.verdictDetail.${verdict}`, { seconds })}
      reviewControls={
        <ReviewControls
          questionId={viewProps.question.id}
          isCorrect={verdict === 'correct'}
          isReviewRun={isReviewRun}
        />
      }
      nextButton={<NextButton onPress={onNext} />}
    />
  );
}
