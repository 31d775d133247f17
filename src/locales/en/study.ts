import type { study as ja } from '@/locales/ja/study';
import type { Translation } from '@/locales/types';

export const study: Translation<typeof ja> = {
  tabs: { Home: 'Home', Review: 'Review', Progress: 'Progress', Settings: 'Settings' },
  practiceCollection: 'Practice collection',
  storedCount: '%{count} saved',
  questionUnit: '',
  correct: 'Correct',
  correctOfAnswered: '%{correctCount} of %{answeredCount} correct',
  notStarted: 'Not started',
  mastered: 'Mastered',
  solved: 'Solved',
  unsolved: 'Not solved',
  streak: '%{count}-day streak',
  startChapter: 'Start chapter %{order}',
  continueChapter: 'Continue chapter %{order}',
  noQuestions: 'There are no questions to ask right now',
};
