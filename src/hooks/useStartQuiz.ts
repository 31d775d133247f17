import { useNavigation } from '@react-navigation/native';

import type { Question } from '@/api/generated';
import type { QuizOrigin } from '@/domain/quizSession';
import { startQuizSession } from '@/store/quizSession';

/** `questions` must not be empty, and is asked in the order given. */
type StartQuiz = (questions: readonly Question[], origin: QuizOrigin) => void;

export function useStartQuiz(): StartQuiz {
  const navigation = useNavigation();
  return (questions, origin) => {
    startQuizSession(questions, origin);
    // There is one session, so `pop` returns to an open Quiz route instead of adding a second.
    navigation.navigate('Quiz', undefined, { pop: true });
  };
}
