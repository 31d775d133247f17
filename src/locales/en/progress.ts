import type { progress as ja } from '@/locales/ja/progress';
import type { Translation } from '@/locales/types';

export const progress: Translation<typeof ja> = {
  streak: {
    unit: { one: 'day in a row', other: 'days in a row' },
    record: 'Your best streak yet',
    best: { one: 'Your best is 1 day', other: 'Your best is %{count} days' },
    atRisk: 'Answer today to keep it going',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    today: 'Today',
    studied: 'Studied',
  },
  totals: { answered: 'Answered', mastered: 'Mastered' },
  mastery: {
    title: 'Mastery map',
    detail: 'Mastered at 90%',
    correctOfTotal: '%{correctCount} of %{questionCount} correct',
  },
  lowAccuracy: {
    title: 'Weakest sections',
    drill: 'Drill 10 questions',
    emptyTitle: 'No weak spots so far',
    emptyMessage: 'Your lowest-scoring sections will show here.',
  },
  empty: {
    title: 'It starts with one question',
    message: 'Answer it, and your streak, mastery map and weakest sections will build up here.',
  },
};
