import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { Question } from '@/api/generated';
import { ResultHero } from '@/components/quiz/ResultHero';
import { ResultSummary } from '@/components/quiz/ResultSummary';
import { useInputLock } from '@/components/quiz/useInputLock';
import { WrongQuestionRow } from '@/components/quiz/WrongQuestionRow';
import { Button } from '@/components/ui/Button';
import { HeroScrollView } from '@/components/ui/HeroScrollView';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getWrongItems, type Answer, type Run } from '@/domain/quiz';
import { getScore } from '@/domain/score';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';

interface RunResultProps<ItemAnswer extends Answer> {
  title?: string;
  run: Run<Question, ItemAnswer>;
  /** Shown beside the heading of the wrong questions. */
  wrongQuestionsDetail?: string;
  exitLabel: string;
  onOpenQuestion: (question: Question, answer: ItemAnswer) => void;
  onRetry: (wrongQuestions: Question[]) => void;
  onExit: () => void;
  /** Rendered between the summary and the wrong questions. */
  children?: ReactNode;
}

export function RunResult<ItemAnswer extends Answer>({
  title,
  run,
  wrongQuestionsDetail,
  exitLabel,
  onOpenQuestion,
  onRetry,
  onExit,
  children,
}: RunResultProps<ItemAnswer>): ReactElement {
  const { t } = useTranslation();
  const isLocked = useInputLock();
  const wrongItems = getWrongItems(run);
  const isPerfect = wrongItems.length === 0;

  useEffect(() => playHaptic('success'), []);

  const footer = (
    <>
      {!isPerfect && (
        <Button
          icon="refresh"
          label={t('quiz.result.retry')}
          isLocked={isLocked}
          onPress={() => onRetry(wrongItems.map(({ item }) => item))}
        />
      )}
      <Button
        variant={isPerfect ? 'primary' : 'secondary'}
        label={exitLabel}
        isLocked={isLocked}
        onPress={onExit}
      />
    </>
  );

  return (
    <Screen hasHero footer={footer}>
      <HeroScrollView hero={<ResultHero title={title} score={getScore(run.answers)} />}>
        <ResultSummary answers={run.answers} />
        {children}
        {isPerfect ? (
          <Notice
            tone="primary"
            icon="sparkles"
            title={t('quiz.result.perfectTitle')}
            message={t('quiz.result.perfectMessage')}
          />
        ) : (
          <>
            <SectionHeader title={t('quiz.result.wrongQuestions')} detail={wrongQuestionsDetail} />
            <ListGroup>
              {wrongItems.map(({ item, answer }) => (
                <WrongQuestionRow
                  key={item.id}
                  question={item}
                  verdict={answer.verdict}
                  onPress={() => onOpenQuestion(item, answer)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </HeroScrollView>
    </Screen>
  );
}
