import { useNavigation } from '@react-navigation/native';
import { useReducer, type ReactElement } from 'react';

import type { Question } from '@/api/generated';
import { QuitSheet } from '@/components/quiz/QuitSheet';
import { RunHeader } from '@/components/quiz/RunHeader';
import { RunProgress } from '@/components/quiz/RunProgress';
import { RunResult } from '@/components/quiz/RunResult';
import { useQuitConfirmation } from '@/components/quiz/useQuitConfirmation';
import { createRun, getCurrentItem, reduceRun } from '@/domain/quiz';
import type { BuilderAnswer } from '@/domain/sentenceBuilder';
import { useTranslation } from '@/lib/i18n';

import { SentenceTask } from './SentenceTask';

interface BuilderRunProps {
  questions: Question[];
  onRetry: (wrongQuestions: Question[]) => void;
}

/** The answers stay in this component: the builder records no attempts. */
export function BuilderRun({ questions, onRetry }: BuilderRunProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [run, dispatch] = useReducer(
    reduceRun<Question, BuilderAnswer>,
    questions,
    createRun<Question, BuilderAnswer>,
  );
  const quitConfirmation = useQuitConfirmation(run.phase !== 'result');
  const { index } = run;

  if (run.phase === 'result') {
    return (
      <RunResult
        title={t('builder.title')}
        run={run}
        exitLabel={t('quiz.result.backToChapter')}
        onOpenQuestion={(question) => navigation.navigate('QuestionExplanation', { question })}
        onRetry={onRetry}
        onExit={navigation.goBack}
      />
    );
  }
  return (
    <>
      <SentenceTask
        key={index}
        header={
          <RunHeader onClose={navigation.goBack}>
            <RunProgress run={run} />
          </RunHeader>
        }
        question={getCurrentItem(run)}
        answer={run.answers[index]}
        onAnswer={(answer) => dispatch({ type: 'answer', index, answer })}
        onNext={() => dispatch({ type: 'next', index })}
      />
      <QuitSheet confirmation={quitConfirmation} savedAnswerCount={0} />
    </>
  );
}
