import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Question } from '@/api/generated';
import type { QuizOrigin } from '@/domain/quizSession';
import { useQuizSessionStore } from '@/store/quizSession';

/** `questions` must not be empty, and is asked in the order given. */
type StartQuiz = (questions: readonly Question[], origin: QuizOrigin) => void;

export function useStartQuiz(): StartQuiz {
  const navigation = useNavigation();
  const startSession = useQuizSessionStore((state) => state.startSession);
  return useCallback(
    (questions, origin) => {
      startSession(questions, origin);
      // There is one session, so `pop` returns to an open Quiz route instead of adding a second.
      navigation.navigate('Quiz', undefined, { pop: true });
    },
    [navigation, startSession],
  );
}
