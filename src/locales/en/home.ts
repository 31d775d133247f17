import type { home as ja } from '@/locales/ja/home';
import type { Translation } from '@/locales/types';

export const home: Translation<typeof ja> = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  dayUnit: { one: 'day', other: 'days' },
  daily: {
    solve: 'Solve it',
    carriedOver: 'From %{date}',
    explanationLink: 'Explanation',
    missingTitle: 'No daily question yet',
    missingMessage: 'Work on a chapter until it arrives.',
  },
  resume: {
    continueLabel: 'Continue',
    startLabel: 'Up next',
    repeatLabel: 'All answered',
    remaining: '%{count} left · about %{minutes} min',
    continueAction: 'Resume from question %{number}',
    startAction: 'Start from question 1',
    repeatAction: 'Go through it again',
    position: '%{count} of %{total} done',
  },
  practice: { total: '%{count} so far', unsolved: '%{count} to solve', empty: 'One a day' },
  mixedDrill: { title: 'Mixed drill', subtitle: '20 questions, chapter hidden' },
  chapters: {
    title: 'Study by topic',
    summary: '%{chapterCount} chapters · %{questionCount} questions',
  },
  upsell: {
    title: { one: 'Unlock 1 more chapter', other: 'Unlock %{count} more chapters' },
    trial: 'Try everything free for 3 days',
    subscription: 'With past questions and Review',
  },
};
