import type { practice as ja } from '@/locales/ja/practice';
import type { Translation } from '@/locales/types';

export const practice: Translation<typeof ja> = {
  introduction: 'Each morning’s question is added here.',
  today: 'Today',
  pastCount: { one: '1 past question', other: '%{count} past questions' },
  solvedWith: 'Solved · %{verdict}',
  unlock: 'Unlock past questions',
  firstDay: {
    title: 'Your collection grows every day',
    message: 'Questions that you miss stay here too.',
  },
  emptyTitle: 'No questions yet',
};
