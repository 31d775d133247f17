import type { ReactElement } from 'react';

import { ExplanationView } from '@/components/quiz/ExplanationView';
import { ReviewControls } from '@/components/quiz/ReviewControls';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n';
import type { RootScreenProps } from '@/navigation/types';

export function QuestionExplanationScreen({
  navigation,
  route,
}: RootScreenProps<'QuestionExplanation'>): ReactElement {
  const { t } = useTranslation();
  const { question, chosenIndex } = route.params;
  return (
    <ExplanationView
      header={<ScreenHeader title={t('quiz.explanation.title')} onBack={navigation.goBack} />}
      question={question}
      chosenIndex={chosenIndex}
      isPastAnswer
      reviewControls={
        chosenIndex !== undefined && (
          <ReviewControls
            questionId={question.id}
            isCorrect={chosenIndex === question.correctIndex}
          />
        )
      }
    />
  );
}
