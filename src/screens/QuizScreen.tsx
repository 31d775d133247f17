import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ExplanationPhase } from '@/components/quiz/ExplanationPhase';
import { QuestionPhase } from '@/components/quiz/QuestionPhase';
import { QuitSheet } from '@/components/quiz/QuitSheet';
import { QuizHeader } from '@/components/quiz/QuizHeader';
import { ResultPhase } from '@/components/quiz/ResultPhase';
import { useQuitConfirmation } from '@/components/quiz/useQuitConfirmation';
import { getCurrentItem } from '@/domain/quiz';
import { isDrill, isSessionFinished, type QuizSession } from '@/domain/quizSession';
import { useChapterSummary } from '@/hooks/useChapters';
import { usePreloadAudio } from '@/hooks/useSentenceAudio';
import { formatChapterTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import {
  advanceRun,
  clearQuizSession,
  submitAnswer,
  useQuizSessionStore,
} from '@/store/quizSession';

export function QuizScreen(): ReactElement | null {
  const session = useQuizSessionStore((state) => state.session);
  useEffect(() => clearQuizSession, []);
  return session && <Quiz key={session.id} session={session} />;
}

function Quiz({ session }: { session: QuizSession }): ReactElement {
  const { origin, run } = session;
  const translator = useTranslation();
  const navigation = useNavigation();
  const isFinished = isSessionFinished(session);
  const quitConfirmation = useQuitConfirmation(!isFinished);
  const question = getCurrentItem(run);
  const chapter = useChapterSummary(question.chapterId);
  const chapterTitle = chapter && formatChapterTitle(chapter, translator);
  // The first unanswered question: this one until it is answered, and then the next.
  usePreloadAudio(run.items[run.answers.length]?.audioUrl);

  if (run.phase === 'result') return <ResultPhase session={session} chapterTitle={chapterTitle} />;

  const answer = run.answers[run.index];
  const header = <QuizHeader session={session} onClose={navigation.goBack} />;
  return (
    <>
      {answer ? (
        <ExplanationPhase
          header={header}
          question={question}
          answer={answer}
          chapterTitle={isDrill(origin) ? chapterTitle : undefined}
          isReviewRun={origin.type === 'review'}
          onNext={isFinished ? navigation.goBack : () => advanceRun(run.index)}
        />
      ) : (
        <QuestionPhase
          key={run.index}
          header={header}
          question={question}
          chapterTitle={isDrill(origin) ? undefined : chapterTitle}
          onAnswer={(choiceAnswer) => submitAnswer(run.index, choiceAnswer)}
        />
      )}
      <QuitSheet confirmation={quitConfirmation} savedAnswerCount={run.answers.length} />
    </>
  );
}
