import type { common as ja } from '@/locales/ja/common';
import type { Translation } from '@/locales/types';

export const common: Translation<typeof ja> = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Retry',
  undo: 'Undo',
  loading: 'Loading',
  locked: 'Locked',
  chapterNumber: 'Chapter %{order}',
  chapterTitle: 'Chapter %{order}: %{title}',
  questionCount: { one: '1 question', other: '%{count} questions' },
  dailyQuestion: 'Today’s question',
  score: 'Score',
  verdict: { correct: 'Correct', wrong: 'Incorrect', timeout: 'Time up' },
  errors: {
    offline: {
      title: 'Connection required',
      message: 'Santaku needs a connection to load questions. Check your Wi-Fi or mobile data.',
    },
    timeout: {
      title: 'Couldn’t load',
      message: 'The server is taking too long to respond. Wait a moment and try again.',
    },
    unknown: {
      title: 'Something went wrong',
      message: 'Wait a moment and try again.',
    },
  },
  unsentAnswers: {
    one: '1 answer is saved on this phone and will be sent when you reconnect.',
    other: '%{count} answers are saved on this phone and will be sent when you reconnect.',
  },
};
