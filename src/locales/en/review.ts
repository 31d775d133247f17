import type { review as ja } from '@/locales/ja/review';
import type { Translation } from '@/locales/types';

export const review: Translation<typeof ja> = {
  dueToday: 'Due today',
  dueTomorrow: 'Tomorrow',
  dueInDays: 'In %{count} days',
  nothingDue: 'Nothing due today',
  storedTotal: 'of %{count} saved',
  summary: '%{dueCount} due today, %{storedCount} saved',
  solveAll: 'Solve all',
  random: 'Random',
  solveChapter: 'Solve chapter',
  solveDaily: 'Solve these',
  dailyGroup: 'Daily questions',
  reasons: { wrong: 'Wrong', lucky: 'Lucky' },
  delete: 'Delete',
  deleted: 'Deleted from Review',
  empty: {
    title: 'Nothing to review',
    message: 'Questions that you get wrong, or right by luck, collect here.',
  },
  locked: {
    title: { one: '1 question saved', other: '%{count} questions saved' },
    emptyTitle: 'Drill only your weak spots',
    message: 'With Premium, re-solve the questions that you got wrong or right by luck.',
    unlock: 'Unlock Review',
  },
};
