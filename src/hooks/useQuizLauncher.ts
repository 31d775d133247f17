import { useNavigation } from '@react-navigation/native';

import type { Question } from '@/api/generated';
import type { ResumeTarget } from '@/domain/chapterRun';
import type { QuizOrigin } from '@/domain/quizSession';

import { useLoadQuestions, type QuestionSource } from './useLoadQuestions';
import { useStartQuiz } from './useStartQuiz';

export interface QuizLauncher {
  launchQuiz: (source: QuestionSource, origin: QuizOrigin) => void;
  /** Asks the rest of the chapter in order. */
  resumeChapter: (target: ResumeTarget) => void;
  pendingSource: QuestionSource | undefined;
  error: Error | null;
  /** True if the latest load returned no question, so that no run started. */
  isEmpty: boolean;
  reset: () => void;
}

/** Loads questions and then starts their run, unless the learner has left the screen meanwhile. */
export function useQuizLauncher(): QuizLauncher {
  const navigation = useNavigation();
  const startQuiz = useStartQuiz();
  const { mutate, reset, data, error, isPending, variables } = useLoadQuestions();

  function startIfFocused(questions: Question[], origin: QuizOrigin): void {
    if (questions.length > 0 && navigation.isFocused()) startQuiz(questions, origin);
  }

  return {
    launchQuiz: (source, origin) =>
      mutate(source, { onSuccess: (questions) => startIfFocused(questions, origin) }),
    resumeChapter: ({ chapter, resumeIndex }) =>
      mutate(
        { type: 'chapter', chapterId: chapter.id },
        {
          onSuccess: (questions) =>
            startIfFocused(questions.slice(resumeIndex), { type: 'chapter', mode: 'order' }),
        },
      ),
    pendingSource: isPending ? variables : undefined,
    error,
    isEmpty: data?.length === 0,
    reset,
  };
}
